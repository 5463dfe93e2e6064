export interface Row {
  /** Where it starts in the file, counting from 1. */
  readonly line: number;
  readonly cells: readonly string[];
  /** The file stops in the middle of it. */
  readonly isCutOff?: boolean;
}

export interface Table {
  readonly header: readonly string[];
  readonly rows: readonly Row[];
}

const NO_TABLE: Table = { header: [], rows: [] };

/** The table whose header is the first row that has all of these cells. */
export function tableWith(rows: readonly Row[], ...names: RegExp[]): Table {
  const at = rows.findIndex(({ cells }) => names.every((name) => cells.some((cell) => name.test(cell))));
  return at < 0 ? NO_TABLE : { header: rows[at]!.cells, rows: rows.slice(at + 1) };
}

export function hasHeader(rows: readonly Row[], ...names: RegExp[]): boolean {
  return tableWith(rows, ...names) !== NO_TABLE;
}

/** The table under a one-cell title, up to the next such title. */
export function section(rows: readonly Row[], title: RegExp, anyTitle: RegExp): Table {
  const isTitle = ({ cells }: Row, text: RegExp) => text.test(cells[0]!) && cells.slice(1).every((cell) => cell === '');
  const at = rows.findIndex((row) => isTitle(row, title));
  const rest = at < 0 ? [] : rows.slice(at + 1);
  const end = rest.findIndex((row) => isTitle(row, anyTitle));
  const [header, ...body] = end < 0 ? rest : rest.slice(0, end);
  return header ? { header: header.cells, rows: body } : NO_TABLE;
}

export type Column = ((cells?: readonly string[]) => string) & { readonly index: number };

export const indexesOf = (columns: Record<string, Column>) => Object.values(columns).map(({ index }) => index);

/** Gives readers for a table's columns, found by header or by position. One that is not there reads as blank. */
export function columnsOf<Name extends string>(
  { header }: Pick<Table, 'header'>,
  wanted: Record<Name, RegExp | number>,
): Record<Name, Column> {
  const readers = Object.entries<RegExp | number>(wanted).map(([name, where]) => {
    const index = typeof where === 'number' ? where : header.findIndex((cell) => where.test(cell));
    // Hermes is slow to look up an index of -1.
    const read = index < 0 ? () => '' : (cells?: readonly string[]) => cells?.[index] ?? '';
    return [name, Object.assign(read, { index })];
  });
  return Object.fromEntries(readers) as Record<Name, Column>;
}
