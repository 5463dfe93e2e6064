import { msg, t } from '@lingui/core/macro';

import type { ImportWords, Original } from '@/services/transfer/import/words';
import { translated } from '@/utils/translated';

const CELLS: Record<Original['of'], (cell: string) => string> = {
  date: (cell) => t`date ${cell}`,
  odometer: (cell) => t`odometer ${cell}`,
  trip: (cell) => t`trip ${cell}`,
  volume: (cell) => t`volume ${cell}`,
  price: (cell) => t`price ${cell}`,
};

/** Names such as E10 and AdBlue are the same everywhere. */
const FUELS: Partial<Record<string, string>> = translated({
  Petrol: msg({ message: 'Gasoline', context: 'fuel' }),
  Regular: msg({ message: 'Regular', context: 'fuel' }),
  Diesel: msg({ message: 'Diesel', context: 'fuel' }),
  'Premium diesel': msg({ message: 'Premium diesel', context: 'fuel' }),
  Ethanol: msg({ message: 'Ethanol', context: 'fuel' }),
  Electricity: msg({ message: 'Electricity', context: 'fuel' }),
});

function codedFuel(name: string): string {
  const octane = /^Octane (.+)/.exec(name)?.[1];
  return octane ? t`Octane ${octane}` : (FUELS[name] ?? name);
}

export const importWords = (): ImportWords => ({
  unnamedVehicle: t`My vehicle`,
  untitledExpense: t`Expense`,
  noteOf: (originals) =>
    t({
      message: `In the file: ${{ cells: originals.map(({ of, cell }) => CELLS[of](cell)).join(', ') }}`,
      comment: 'Added to a note. Followed by cells such as "odometer 20000".',
    }),
  codedFuel,
});
