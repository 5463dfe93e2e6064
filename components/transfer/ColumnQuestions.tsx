import { msg, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { layout } from '@/components/base/layout';
import { Panel } from '@/components/base/Panel';
import { Touchable } from '@/components/base/Touchable';
import { keyOf, type Meaning, type Reading } from '@/services/transfer/import/columns/meanings';
import type { ColumnQuestion, Topic } from '@/services/transfer/import/columns/proposeColumns';
import type { Table } from '@/services/transfer/import/logFile';
import { space } from '@/theme';
import { clip } from '@/utils/text';
import { translated } from '@/utils/translated';

import { columnName, MEANING_LABELS, samplesOf } from './columnText';

const TITLES: Record<Topic, string> = translated({
  distance: msg`Which column is the odometer or the trip?`,
  purchase: msg`Which columns are the fuel and the money?`,
  partial: msg`Which fill-ups are partial?`,
});

const WITH_NO_COLUMN: Record<Topic, string> = translated({
  distance: msg`None: import with no readings`,
  purchase: msg`None`,
  partial: msg`None: all are full`,
});

function describe({ columns, partialValues }: Reading, topic: Topic, table: Table): string {
  const used = (Object.entries(columns) as [Meaning, number | undefined][]).filter(
    (entry): entry is [Meaning, number] => entry[1] !== undefined,
  );
  if (used.length === 0) return WITH_NO_COLUMN[topic];
  const values = partialValues?.map((value) => (value ? t`“${{ text: clip(value, 20) }}”` : t`blank`));
  if (values?.length) {
    const value = values.reduce((first, second) => t`${first} or ${second}`);
    return t`Where “${{ column: columnName(table, used[0]![1]) }}” is ${value}`;
  }
  const lines = used.map(
    ([meaning, index]) =>
      t`${{ meaning: MEANING_LABELS[meaning] }} is “${{ column: columnName(table, index) }}”: ${{ samples: samplesOf(table, index).slice(0, 2).join('\u00A0·\u00A0') }}`,
  );
  return [...lines, ...(topic === 'purchase' && used.length === 1 ? [t`No prices`] : [])].join('\n');
}

interface Props {
  table: Table;
  questions: readonly ColumnQuestion[];
  onChoose(topic: Topic, key: string): void;
}

/** Where a table's values allow more than one reading. */
export function ColumnQuestions({ table, questions, onChoose }: Props) {
  return questions.map(({ topic, readings, chosen }) => (
    <Panel key={topic} testID="import-question">
      <AppText weight="semibold" tone={chosen ? 'text' : 'caution'}>
        {readings.length === 1 ? t`No odometer or trip was found. Choose its column below, or:` : TITLES[topic]}
      </AppText>
      <View role="radiogroup" aria-label={TITLES[topic]} style={layout.lines}>
        {readings.map((reading) => {
          const [key, text, isChosen] = [keyOf(reading), describe(reading, topic, table), reading === chosen];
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
