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

import { columnName, MEANING_LABELS, samplesOf } from './columnText';

const TITLES: Record<Topic, string> = {
  distance: 'Which column is the odometer or the trip?',
  purchase: 'Which columns are the fuel and the money?',
  partial: 'Which fill-ups are partial?',
};

const WITH_NO_COLUMN: Record<Topic, string> = {
  distance: 'None: import with no readings',
  purchase: 'None',
  partial: 'None: all are full',
};

function describe({ columns, partialValues }: Reading, topic: Topic, table: Table): string {
  const used = (Object.entries(columns) as [Meaning, number | undefined][]).filter(
    (entry): entry is [Meaning, number] => entry[1] !== undefined,
  );
  if (used.length === 0) return WITH_NO_COLUMN[topic];
  const values = partialValues?.map((value) => (value ? `“${clip(value, 20)}”` : 'blank')).join(' or ');
  if (values) return `Where “${columnName(table, used[0]![1])}” is ${values}`;
  const lines = used.map(
    ([meaning, index]) =>
      `${MEANING_LABELS[meaning]} is “${columnName(table, index)}”: ${samplesOf(table, index).slice(0, 2).join(' · ')}`,
  );
  return [...lines, ...(topic === 'purchase' && used.length === 1 ? ['No prices'] : [])].join('\n');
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
        {readings.length === 1 ? 'No odometer or trip was found. Choose its column below, or:' : TITLES[topic]}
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
      {!chosen && <Detail tone="muted">If none is right, set the columns below.</Detail>}
    </Panel>
  ));
}

const styles = StyleSheet.create({ choice: { paddingVertical: space.xs } });
