import { NO_RECORDS, type Records } from '@/domain/log/records';
import { joinLog } from '@/services/store/edits/everything';
import type { ChosenFile } from '@/services/transfer/chosenFile';
import type { Answers } from '@/services/transfer/import/answers';
import { readTexts } from '@/services/transfer/import/bytes/readTexts';
import { previewImport } from '@/services/transfer/import/importFile';
import { readParts } from '@/services/transfer/import/tables/readParts';
import { findingText, remarkText } from '@/wording/import/findings';
import { importWords } from '@/wording/import/storedWords';

import { english } from './locales';
import { worded } from './refusals';

export function chosen(contents: string | Uint8Array, name = 'log.csv'): ChosenFile {
  const bytes = typeof contents === 'string' ? Buffer.from(contents) : contents;
  return { name, size: bytes.length, bytes: async () => bytes };
}

let imports = 0;

/** Takes a file as far as the preview. Each part gets these answers, and units that it leaves open are km and litres. */
export async function previewOf(
  contents: string | Uint8Array,
  answers: Answers = {},
  { records = NO_RECORDS as Records, locale = english, name = 'log.csv', progress = async () => undefined } = {},
) {
  const file = await worded(
    readTexts(chosen(contents, name), locale.language).then((texts) => readParts(name, texts, progress)),
  );
  const identity = { id: `import-${++imports}`, createdAt: '2027-01-01T00:00:00.000Z' };
  const context = { records, locale, words: importWords(), today: '2030-01-01', identity };
  const given = file.map(() => ({ distanceUnit: 'km', volumeUnit: 'L', ...answers }) as Answers);
  const { parts, additions } = await worded(previewImport(file, given, context, progress));
  const vehicles = parts.flatMap((part) => part.vehicles);
  const listed = (list: 'leftOut' | 'mended') =>
    vehicles
      .flatMap(({ report }) => report?.[list] ?? [])
      .sort((a, b) => a.line - b.line)
      .map(({ findings, ...row }) => ({ ...row, reason: findings.map((one) => findingText(one, english)).join(' ') }));
  const asked = parts.flatMap(({ questions }) => questions.filter(({ chosen }) => !chosen));
  return {
    source: file[0]!.source,
    ...parts[0]!,
    parts,
    vehicles,
    additions,
    asked,
    remarks: parts[0]!.remarks.map(remarkText),
    leftOut: listed('leftOut'),
    mended: listed('mended'),
  };
}

/** The fill-ups that a file would add, each as "date odometer volume total" and any marks. */
export async function rowsOf(...args: Parameters<typeof previewOf>) {
  const { additions } = await previewOf(...args);
  return additions?.fillUps.map(({ date, odometer, volume, totalCost, isPartial, missedBefore }) =>
    [date, odometer, volume, totalCost, isPartial && 'partial', missedBefore && 'missed'].filter(Boolean).join(' '),
  );
}

const NONE = { fillUps: [], reminders: [], services: [] };
export const NOTHING = { vehicles: [], ...NONE, updated: NONE };

/** The edit that an import of these fill-ups makes. */
export const adding = (fillUps) => joinLog({ ...NOTHING, fillUps });
