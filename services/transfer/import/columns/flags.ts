import { isBlank, isFlag, plain, saysPartial, saysYes } from '@/services/transfer/import/cells/cells';
import { known, typical } from '@/services/transfer/import/cells/statistics';
import type { Alternatives, Columns, Layout } from '@/services/transfer/import/meanings';
import type { Table } from '@/services/transfer/import/tables/table';

import type { Profile } from './profile';

// Which column marks partial fill-ups, and by which of its values.

const MOST_VALUES = 5;

export const flagValueOf = (cell = '') => (isBlank(cell) ? '' : plain(cell));

function valuesIn({ rows }: Table, index: number): string[] {
  return [...new Set([...new Set(rows.map(({ cells }) => cells[index]))].map(flagValueOf))];
}

const isMostlyFlags = ({ filled, isNumeric }: Profile) =>
  filled.filter(isFlag).length >= (isNumeric ? 0.9 : 0.6) * filled.length;

/** The columns whose headers or values say that they are flags. */
export function flagColumns(columns: readonly Profile[]): Columns {
  const flags = columns.filter((column) => isMostlyFlags(column) || (!column.isNumeric && column.distinct <= 3));
  const missed = flags.find((column) => column.suggests('missed') && isMostlyFlags(column));
  const others = flags.filter((column) => column !== missed && !column.suggests('other', 'note'));
  const partial = others.find((column) => column.suggests('partial'));
  const full = others.find(
    (column) => column.suggests('full') && (isMostlyFlags(column) || !column.suggests('model', 'date')),
  );
  const worded = others.find(({ filled }) => filled.every((cell) => saysPartial(cell) !== undefined));
  if (!partial && full) return { missed: missed?.index, full: full.index };
  return { missed: missed?.index, partial: (partial ?? worded)?.index };
}

/** Whether each value means partial: by its own word, or as a yes or no under the header. Undefined if that is not known. */
function meaningsOf(values: readonly string[], yesMeansPartial: boolean): Map<string, boolean | undefined> {
  const said = new Map(
    values.filter(Boolean).map((value) => {
      const isYes = saysYes(value);
      // Beside "P", an "F" is full and not false.
      const byHeader =
        value === 'f' && values.includes('p') ? false : isYes === undefined ? undefined : isYes === yesMeansPartial;
      return [value, saysPartial(value) ?? byHeader];
    }),
  );
  if (!values.includes('')) return said;
  // A column that is blank but for its exceptions.
  const [hasPartial, hasFull] = [true, false].map((isPartial) => [...said.values()].includes(isPartial));
  const isUnticked = yesMeansPartial && values.some((value) => saysYes(value) !== undefined);
  return said.set('', isUnticked || !hasFull ? false : hasPartial ? undefined : true);
}

/** `fuelPerDistance` is each sampled row's. A partial buys less than its distance used. */
export function partialLayouts(
  table: Table,
  profiles: readonly Profile[],
  columns: Columns,
  fuelPerDistance: readonly number[],
): Alternatives {
  function shortfall({ cells }: Profile, values: readonly string[]) {
    const [these, rest] = [true, false].map((isIn) =>
      known(fuelPerDistance.filter((_, row) => values.includes(flagValueOf(cells[row])) === isIn)),
    );
    return { share: typical(these!) / typical(rest!), rows: Math.min(these!.length, rest!.length) };
  }
  const eachValue = (meaning: string, index: number): Layout[] =>
    valuesIn(table, index)
      .slice(0, MOST_VALUES)
      .map((value) => ({ columns: { [meaning]: index }, partialValues: [value] }));
  const none: Layout = { columns: {}, partialValues: [] };

  const meaning = columns.full === undefined ? 'partial' : 'full';
  const index = columns[meaning];
  if (index !== undefined) {
    const said = meaningsOf(valuesIn(table, index), meaning === 'partial');
    const partialValues = [...said.keys()].filter((value) => said.get(value));
    const column = profiles.find((one) => one.index === index);
    const tanks = column && shortfall(column, partialValues);
    const isDoubted = !!tanks && tanks.rows >= 3 && tanks.share > 1.2;
    const isMostlyBlank = !!column && partialValues.includes('') && column.filled.length < column.cells.length / 4;
    const proposed = partialValues.length > 0 ? { columns: { [meaning]: index }, partialValues } : none;
    if (said.size === 1 && ![...said.values()].includes(undefined)) return { layouts: [proposed], isSure: true };
    const isSure =
      ![...said.values()].includes(undefined) && !isDoubted && !isMostlyBlank && partialValues.length < said.size;
    return { layouts: [proposed, ...eachValue(meaning, index), none], isSure };
  }

  // An unused column is asked about if the tanks point to one of its values, or if it is yes and no and they cannot tell.
  const used = Object.values(columns);
  const suspects = profiles.flatMap((column) => {
    if (used.includes(column.index) || column.suggests('other', 'note', 'missed')) return [];
    if (column.isNumeric && !isMostlyFlags(column)) return [];
    const values = valuesIn(table, column.index);
    if (values.length < 2 || values.length > 3) return [];
    const tanks = values.map((value) => shortfall(column, [value]));
    const isYesOrNo = column.filled.every(isFlag);
    const isShort = tanks.some(({ share, rows }) => share < 0.75 && rows >= (isYesOrNo ? 1 : 3));
    return isShort || (isYesOrNo && tanks.every(({ rows }) => rows < 2)) ? eachValue('partial', column.index) : [];
  });
  return { layouts: [none, ...suspects], isSure: suspects.length === 0 };
}
