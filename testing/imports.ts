import { NO_RECORDS, type Records } from '@/services/domain/records';
import type { ChosenFile } from '@/services/transfer/chosenFile';
import { openFile } from '@/services/transfer/import/openFile';
import { previewImport, type Answers } from '@/services/transfer/import/preview';
import { readImportText } from '@/services/transfer/import/readText';

import { english } from './locales';

export function chosen(contents: string | Uint8Array, name = 'log.csv'): ChosenFile {
  const bytes = typeof contents === 'string' ? Buffer.from(contents) : contents;
  return { name, size: bytes.length, bytes: async () => bytes };
}

let imports = 0;

/** Takes a file as far as the preview. Units that it leaves open are km and litres, unless answered. */
export async function previewOf(
  contents: string | Uint8Array,
  answers: Answers = {},
  { records = NO_RECORDS as Records, locale = english, name = 'log.csv', progress = async () => undefined } = {},
) {
  const file = await openFile(name, await readImportText(chosen(contents, name)), progress);
  const identity = { id: `import-${++imports}`, createdAt: '2027-01-01T00:00:00.000Z' };
  const context = { records, locale, today: '2030-01-01', identity };
  const preview = await previewImport(file, { distanceUnit: 'km', volumeUnit: 'L', ...answers }, context, progress);
  return { source: file.source, ...preview };
}

/** The fill-ups that a file would add, each as "date odometer volume total" and any marks. */
export async function rowsOf(...args: Parameters<typeof previewOf>) {
  const { additions } = await previewOf(...args);
  return additions?.fillUps.map(({ date, odometer, volume, totalCost, isPartial, missedBefore }) =>
    [date, odometer, volume, totalCost, isPartial && 'partial', missedBefore && 'missed'].filter(Boolean).join(' '),
  );
}
