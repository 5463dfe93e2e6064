import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { layout } from '@/components/base/layout';
import { Panel } from '@/components/base/Panel';
import { Touchable } from '@/components/base/Touchable';
import type { Topic } from '@/services/transfer/import/answers';
import type { ColumnQuestion } from '@/services/transfer/import/columns/proposeColumns';
import { keyOf } from '@/services/transfer/import/meanings';
import type { Table } from '@/services/transfer/import/tables/table';
import { space } from '@/theme';
import { COLUMN_QUESTIONS, describeLayout } from '@/wording/import/columns';

interface Props {
  table: Table;
  questions: readonly ColumnQuestion[];
  onChoose(topic: Topic, key: string): void;
}

/** Where a table's values allow more than one layout. */
export function ColumnQuestions({ table, questions, onChoose }: Props) {
  return questions.map(({ topic, layouts, chosen }) => (
    <Panel key={topic} testID="import-question">
      <AppText weight="semibold" tone={chosen ? 'text' : 'caution'}>
        {layouts.length === 1
          ? t`No odometer or trip was found. Choose its column below, or:`
          : COLUMN_QUESTIONS[topic]}
      </AppText>
      <View role="radiogroup" aria-label={COLUMN_QUESTIONS[topic]} style={layout.lines}>
        {layouts.map((one) => {
          const [key, text, isChosen] = [keyOf(one), describeLayout(one, topic, table), one === chosen];
          return (
            <Touchable
              key={key}
              role="radio"
              label={text}
              aria-checked={isChosen}
              onPress={() => onChoose(topic, key)}
              style={[layout.row, styles.choice]}
            >
              <Icon name={isChosen ? 'radio-button-on' : 'radio-button-off'} tone={isChosen ? 'accent' : 'muted'} />
              <AppText size="sm" weight={isChosen ? 'semibold' : 'regular'} style={layout.fill}>
                {text}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {!chosen && <Detail tone="muted">{t`If none is right, set the columns below.`}</Detail>}
    </Panel>
  ));
}

const styles = StyleSheet.create({ choice: { paddingVertical: space.xs } });
