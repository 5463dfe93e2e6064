import { msg, t } from '@lingui/core/macro';

import type { Meaning } from '@/services/transfer/import/columns/meanings';
import type { Table } from '@/services/transfer/import/logFile';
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
  note: msg`Note`,
});

export function columnName({ header }: Table, index: number): string {
  return clip(header[index] ?? '', 40) || t`Column ${{ number: index + 1 }}`;
}

export function samplesOf({ rows }: Table, index: number): string[] {
  return rows
    .slice(0, 50)
    .flatMap(({ cells }) => clip(cells[index] ?? '', 20) || [])
    .slice(0, 3);
}
