import { currencyOf } from '@/domain/log/currencies';
import type { Answers } from '@/services/transfer/import/answers';
import { parseKnownDate } from '@/services/transfer/import/cells/dates';
import type { ImportContext } from '@/services/transfer/import/context';
import type { LogFile } from '@/services/transfer/import/logFile';
import { missingMeanings, type Columns } from '@/services/transfer/import/meanings';
import type { Part } from '@/services/transfer/import/tables/readParts';
import type { Table } from '@/services/transfer/import/tables/table';

import { sampleOf } from './profile';
import { proposeColumns, type ColumnQuestion } from './proposeColumns';
import { describeSpreadsheet } from './spreadsheet';

export interface ColumnsStep {
  /** Whether the part is to be imported. */
  readonly isWanted: boolean;
  /** Null for an app's export. */
  readonly columns: Columns | null;
  readonly questions: readonly ColumnQuestion[];
  /** Null if it is not wanted, or lacks a column that it needs. */
  readonly logFile: LogFile | null;
}

/** A table with a row for the first of each month sums up another. */
function isMonthly(table: Table, dateColumn = -1): boolean {
  const dates = sampleOf(table, dateColumn).flatMap((cell) => parseKnownDate(cell) ?? []);
  return dates.length > 1 && dates.every((days) => Object.values(days).some((day) => day?.endsWith('-01')));
}

/** Says what each column holds. An app's export needs no working out. */
export function readColumns(part: Part, answers: Answers, { locale, today, isOnlyPart }: ImportContext): ColumnsStep {
  if (part.source !== null) {
    const isWanted = answers.isWanted ?? true;
    return { isWanted, columns: null, questions: [], logFile: isWanted ? part.logFile : null };
  }
  const { table } = part;
  const hasHundredths = !!currencyOf(locale.currency.symbol, locale.currency).hundredthsSign;
  const proposal = proposeColumns(table, {
    today,
    hasHundredths,
    choices: answers.choices ?? {},
    given: answers.columns,
  });
  const { columns } = proposal;
  const isReadable = missingMeanings(columns).length === 0;
  const questions = isReadable ? proposal.questions : [];
  // Among several, a table with no fuel or no distance is about something else.
  const isLog = isReadable && !questions.some(({ topic, layouts }) => topic === 'distance' && layouts.length === 1);
  const isWanted = answers.isWanted ?? (isOnlyPart || (isLog && !isMonthly(table, columns.date)));
  return {
    isWanted,
    columns,
    questions,
    logFile: isWanted && isReadable ? describeSpreadsheet(table, proposal) : null,
  };
}
