import type { Meaning } from '@/services/transfer/import/columns/meanings';
import type { Table } from '@/services/transfer/import/logFile';
import { clip } from '@/utils/text';

export const MEANING_LABELS: Record<Meaning, string> = {
  date: 'Date',
  odometer: 'Odometer',
  trip: 'Trip distance',
  volume: 'Volume',
  secondVolume: 'Volume, where the other is blank',
  total: 'Total cost',
  secondTotal: 'Total, where the other is blank',
  unitPrice: 'Price per unit',
  hundredthsPrice: 'Pence or cents per unit',
  full: 'Filled to the top',
  partial: 'Partial',
  missed: 'Missed a fill-up',
  vehicle: 'Vehicle',
  note: 'Note',
};

export function columnName({ header }: Table, index: number): string {
  return clip(header[index] ?? '', 40) || `Column ${index + 1}`;
}

export function samplesOf({ rows }: Table, index: number): string[] {
  return rows
    .slice(0, 50)
    .flatMap(({ cells }) => clip(cells[index] ?? '', 20) || [])
    .slice(0, 3);
}
