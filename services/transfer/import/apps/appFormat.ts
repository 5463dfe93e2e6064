import { isFuelName } from '@/services/transfer/import/cells/headerWords';
import { joinNotes, type Entry, type LogFile } from '@/services/transfer/import/logFile';
import { columnsOf, type Row, type Table } from '@/services/transfer/import/tables/table';

/** How to know an app's export, and how to read it. */
export interface AppFormat {
  readonly name: string;
  recognise(head: readonly Row[]): boolean;
  /** Mends what is not CSV in its files. */
  prepare?(text: string): string;
  describe(rows: readonly Row[]): LogFile;
}

/** The rows of a table of services, with its columns found by header or by position. */
export function servicesIn(
  table: Table,
  wanted: Record<'title' | 'date' | 'odometer' | 'cost' | 'note' | 'vehicle', RegExp | number>,
) {
  const column = columnsOf(table, wanted);
  return table.rows.map(({ line, cells }) => ({
    line,
    entry: {
      expense: column.title(cells),
      date: column.date(cells),
      odometer: column.odometer(cells),
      volume: '',
      total: column.cost(cells),
      note: column.note(cells),
      vehicle: column.vehicle(cells),
    },
  }));
}

/** A fuel among a row's tags becomes its fuel, and the others join its note. */
export function withTags(note: string, cell: string, named = ''): Pick<Entry, 'note' | 'fuel'> {
  const tags = cell.split(/[ ,]+/);
  const fuel = named || tags.find(isFuelName);
  return { fuel, note: joinNotes(note, tags.filter((tag) => tag !== fuel).join(' ')) };
}
