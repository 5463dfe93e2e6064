import { msg, t } from '@lingui/core/macro';

import type { Topic } from '@/services/transfer/import/answers';
import { flagValueOf } from '@/services/transfer/import/columns/flags';
import { sampleOf } from '@/services/transfer/import/columns/profile';
import type { Layout, Meaning } from '@/services/transfer/import/meanings';
import type { Table } from '@/services/transfer/import/tables/table';
import { clip } from '@/utils/text';
import { translated } from '@/utils/translated';

export const MEANING_LABELS: Record<Meaning, string> = translated({
  date: msg`Date`,
  odometer: msg`Odometer`,
  trip: msg`Trip distance`,
  volume: msg`Volume`,
  secondVolume: msg`Volume, where the other is blank`,
  total: msg`Total cost`,
  secondTotal: msg`Total, where the other is blank`,
  unitPrice: msg`Price per unit`,
  hundredthsPrice: msg`Pence or cents per unit`,
  full: msg`Filled to the top`,
  partial: msg`Partial`,
  missed: msg`Missed a fill-up`,
  vehicle: msg`Vehicle`,
  fuel: msg({ message: 'Fuel', context: 'which kind, such as diesel' }),
  station: msg({ message: 'Station', comment: 'Where the fuel was bought.' }),
  note: msg`Note`,
});

export function columnName({ header }: Table, index: number): string {
  return clip(header[index] ?? '', 40) || t`Column ${{ number: index + 1 }}`;
}

export function samplesOf(table: Table, index: number): string[] {
  return sampleOf(table, index)
    .filter(Boolean)
    .slice(0, 3)
    .map((cell) => clip(cell, 20));
}

export const COLUMN_QUESTIONS: Record<Topic, string> = translated({
  distance: msg`Which column is the odometer or the trip?`,
  purchase: msg`Which columns are the fuel and the money?`,
  partial: msg`Which fill-ups are partial?`,
});

const WITH_NO_COLUMN: Record<Topic, string> = translated({
  distance: msg`None: import with no readings`,
  purchase: msg`None`,
  partial: msg`None: all are full`,
});

export function describeLayout({ columns, partialValues }: Layout, topic: Topic, table: Table): string {
  const used = (Object.entries(columns) as [Meaning, number | undefined][]).filter(
    (entry): entry is [Meaning, number] => entry[1] !== undefined,
  );
  if (used.length === 0) return WITH_NO_COLUMN[topic];
  const asWritten = (value: string) =>
    sampleOf(table, used[0]![1]).find((cell) => flagValueOf(cell) === value) ?? value;
  const values = partialValues?.map((value) => (value ? t`“${{ text: clip(asWritten(value), 20) }}”` : t`blank`));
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

export const WHY_OFF = translated({
  notFuel: msg`Nothing shows that it is about fuel`,
  noDistance: msg`It has no odometer or trip`,
  monthly: msg`It looks like monthly totals`,
});
