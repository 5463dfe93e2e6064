import { AppText } from '@/components/base/AppText';
import { ChoiceChips } from '@/components/base/ChoiceChips';
import { Panel } from '@/components/base/Panel';
import { keyOf, type Meaning, type Reading } from '@/services/transfer/import/columns/meanings';
import type { ColumnQuestion, Topic } from '@/services/transfer/import/columns/proposeColumns';
import type { Table } from '@/services/transfer/import/logFile';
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
  return used
    .map(
      ([meaning, index]) =>
        `${MEANING_LABELS[meaning]} is “${columnName(table, index)}” (${samplesOf(table, index).join(' · ')})`,
    )
    .join('\n');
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
      <ChoiceChips
        label={TITLES[topic]}
        choices={readings.map((reading) => ({
          label: describe(reading, topic, table),
          isChosen: reading === chosen,
          onPress: () => onChoose(topic, keyOf(reading)),
        }))}
      />
    </Panel>
  ));
}
