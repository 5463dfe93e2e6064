import { currencyOf } from '@/domain/log/currencies';
import { namesOtherTank } from '@/domain/log/otherTanks';
import type { Answers } from '@/services/transfer/import/answers';
import { isBlank, isSet } from '@/services/transfer/import/cells/cells';
import { parseKnownDate } from '@/services/transfer/import/cells/dates';
import type { ImportContext } from '@/services/transfer/import/context';
import { joinNotes, type LogFile } from '@/services/transfer/import/logFile';
import { missingMeanings, type Columns } from '@/services/transfer/import/meanings';
import type { Part } from '@/services/transfer/import/tables/readParts';
import type { Table } from '@/services/transfer/import/tables/table';

import { holdsWords, profilesOf, sampleOf, type Profile } from './profile';
import { proposeColumns, type ColumnQuestion } from './proposeColumns';
import { describeServices, describeSpreadsheet } from './spreadsheet';

export interface ColumnsStep {
  /** Whether the part is to be imported. */
  readonly isWanted: boolean;
  /** Why it starts switched off, if it does. */
  readonly whyOff: 'notFuel' | 'noDistance' | 'monthly' | null;
  readonly holdsOnlyServices: boolean;
  /** Null for an app's export, or a table of services. */
  readonly columns: Columns | null;
  readonly questions: readonly ColumnQuestion[];
  /** The other columns that hold something: those of words, which join the note, and the rest. */
  readonly noted: readonly number[];
  readonly unused: readonly number[];
  /** Null if it is not wanted, or lacks a column that it needs. */
  readonly logFile: LogFile | null;
}

function withOtherColumns(logFile: LogFile | null): Pick<ColumnsStep, 'logFile' | 'noted' | 'unused'> {
  if (!logFile) return { logFile, noted: [], unused: [] };
  const { table, used, entriesOf } = logFile;
  const others = profilesOf(table).filter(({ index, filled }) => !used.includes(index) && filled.some(isSet));
  // What is the same in every row, such as the make, says nothing of a fill-up.
  const isConstant = ({ distinct, filled, cells }: Profile) =>
    distinct === 1 && filled.length === cells.length && cells.length > 1;
  const noted = others
    .filter((column) => holdsWords(column) && !isConstant(column) && !column.suggests('identifier'))
    .map(({ index }) => index);
  const wordsIn = (cells: readonly string[]) =>
    noted.map((index) => !isBlank(cells[index]) && [table.header[index], cells[index]].filter(Boolean).join(': '));
  const withWords = (cells: readonly string[]) =>
    entriesOf(cells).map((entry) => ({
      ...entry,
      fuel: entry.fuel || noted.map((index) => cells[index]).find(namesOtherTank),
      note: joinNotes(entry.note ?? '', ...wordsIn(cells)),
    }));
  return {
    logFile: noted.length > 0 ? { ...logFile, entriesOf: withWords } : logFile,
    noted,
    unused: others.map(({ index }) => index).filter((index) => !noted.includes(index)),
  };
}

/** A table with a row for the first of each month sums up another. */
function isMonthly(table: Table, dateColumn = -1): boolean {
  const dates = sampleOf(table, dateColumn).flatMap((cell) => parseKnownDate(cell) ?? []);
  return dates.length > 1 && dates.every((days) => Object.values(days).some((day) => day?.endsWith('-01')));
}

/** Says what each column holds. An app's export needs no working out. */
export function readColumns(
  part: Part,
  answers: Answers,
  { locale, today, isOnlyPart }: Pick<ImportContext, 'locale' | 'today' | 'isOnlyPart'>,
): ColumnsStep {
  function asItIs(logFile: LogFile, holdsOnlyServices: boolean): ColumnsStep {
    const isWanted = answers.isWanted ?? true;
    return {
      isWanted,
      whyOff: null,
      holdsOnlyServices,
      columns: null,
      questions: [],
      ...withOtherColumns(isWanted ? logFile : null),
    };
  }
  if (part.source !== null) return asItIs(part.logFile, false);
  const { table } = part;
  const hasHundredths = !!currencyOf(locale.currency.symbol, locale.currency).hundredthsSign;
  const proposal = proposeColumns(table, {
    today,
    hasHundredths,
    choices: answers.choices ?? {},
    given: answers.columns,
  });
  const { columns, isFuel } = proposal;
  const services = !answers.columns && describeServices(table, part.name, columns);
  if (services) return asItIs(services, true);

  const isReadable = missingMeanings(columns).length === 0;
  const questions = isReadable ? proposal.questions : [];
  const hasNoDistance = questions.some(({ topic, layouts }) => topic === 'distance' && layouts.length === 1);
  const amongOthers = hasNoDistance ? 'noDistance' : isMonthly(table, columns.date) ? 'monthly' : null;
  // A file's only table, if it cannot be read, waits for the driver to name its columns.
  const whyOff =
    answers.columns || (isOnlyPart && !isReadable)
      ? null
      : !isFuel || !isReadable
        ? 'notFuel'
        : isOnlyPart
          ? null
          : amongOthers;
  const isWanted = answers.isWanted ?? !whyOff;
  const logFile = isWanted && isReadable ? describeSpreadsheet(table, proposal) : null;
  return { isWanted, whyOff, holdsOnlyServices: false, columns, questions, ...withOtherColumns(logFile) };
}
