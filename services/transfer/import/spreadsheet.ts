import { distanceUnitIn, isFlag, isSet, labelIn, plain, saysPartial, volumeUnitsIn } from './cells';
import { headingOf, sampleOf, shareOf } from './columnProfile';
import { ROW_KINDS } from './headerWords';
import { columnsOf, NOT_FUEL, requireVolume, type LogFile, type Table } from './logFile';

export const MEANINGS = [
  'date',
  'odometer',
  'trip',
  'volume',
  'total',
  'unitPrice',
  'hundredthsPrice',
  'full',
  'partial',
  'missed',
  'vehicle',
  'note',
] as const;

export type Meaning = (typeof MEANINGS)[number];

/** Which column holds what. */
export type Columns = { readonly [Name in Meaning]?: number };

/** Meanings of which a table can use only one. */
const RIVALS: readonly (readonly Meaning[])[] = [
  ['odometer', 'trip'],
  ['unitPrice', 'hundredthsPrice'],
  ['full', 'partial'],
];

/** Gives a column a meaning, or none, and takes that meaning from any other column. */
export function withMeaning(columns: Columns, index: number, meaning: Meaning | null): Columns {
  const displaced = RIVALS.find((rivals) => meaning && rivals.includes(meaning)) ?? [meaning];
  const kept = Object.entries(columns).filter(([name, at]) => at !== index && !displaced.includes(name as Meaning));
  return Object.fromEntries(meaning ? [...kept, [meaning, index]] : kept);
}

/** What a table must be told before it can be read. */
export function missingMeanings(columns: Columns): Meaning[] {
  const distance = columns.trip === undefined ? (['odometer'] as const) : [];
  return (['date', ...distance, 'volume'] as const).filter((meaning) => columns[meaning] === undefined);
}

const unusedIn = ({ header }: Table, columns: Columns) =>
  [...header.keys()].filter((index) => !Object.values(columns).includes(index));

/** Columns that are not used, where leaving them out could give wrong figures. */
export function remarksOnUnused(table: Table, columns: Columns): string[] {
  const { header } = table;
  const unused = unusedIn(table, columns);
  const isYesOrNo = (cells: string[]) => cells.every(isFlag) && cells.some(isSet) && !cells.every(isSet);
  const hasFlag = columns.full !== undefined || columns.partial !== undefined;
  const flag = hasFlag ? undefined : unused.find((index) => isYesOrNo(sampleOf(table, index)));
  const hasTwin = unused.some((index) => header[index] && header[index] === header[columns.volume!]);
  return [
    flag !== undefined &&
      `Every fill-up is taken as full. If column ${flag + 1} (“${header[flag]}”) marks full or partial ones, give it that meaning.`,
    hasTwin && 'A second table lies beside this one. To bring it too, import the file again and choose its columns.',
  ].filter((remark) => remark !== false);
}

/** The column that says of most rows that they are fuel, in a sheet that keeps other expenses too. */
function kindColumn(table: Table, columns: Columns): number {
  const saysFuel = (index: number) => shareOf(sampleOf(table, index).map((cell) => ROW_KINDS.fuel.test(plain(cell))));
  return unusedIn(table, columns).find((index) => saysFuel(index) >= 0.4) ?? -1;
}

/** Any table that no app's description fits, read by the meanings that its columns have been given. */
export function describeSpreadsheet(table: Table, columns: Columns): LogFile {
  const column = columnsOf(
    table,
    Object.fromEntries(MEANINGS.map((meaning) => [meaning, columns[meaning] ?? -1])) as Record<Meaning, number>,
  );
  const { header } = table;
  const { kind } = columnsOf(table, { kind: kindColumn(table, columns) });
  const volumeHeading = headingOf(table, columns.volume);
  requireVolume(volumeHeading);
  // Where litres and gallons share a column, the driver is asked which gallon, and the litres stay litres.
  const [headerUnit] = volumeUnitsIn(column.volume(header)) ?? [];
  function volumeUnitOf(cell: string) {
    const label = labelIn(cell);
    return ((label && volumeUnitsIn(label)?.[0]) || headerUnit) === 'L' ? 'L' : undefined;
  }
  // Beside "P", an "F" is full and not false.
  const hasLetters = sampleOf(table, columns.full ?? -1).some((cell) => /^p$/i.test(cell));
  const byHeader = (cells: readonly string[]) =>
    columns.full === undefined ? isSet(column.partial(cells)) : !hasLetters && !isSet(column.full(cells));
  return {
    rows: table.rows,
    distanceUnit: distanceUnitIn(headingOf(table, columns.odometer ?? columns.trip)),
    volumeUnits: volumeUnitsIn(volumeHeading),
    countsBack: columns.odometer === undefined,
    pricesInHundredths: columns.hundredthsPrice !== undefined,
    entriesOf: (cells) => [
      {
        vehicle: column.vehicle(cells),
        date: column.date(cells),
        odometer: column.odometer(cells),
        trip: column.trip(cells),
        volume: column.volume(cells),
        volumeUnit: volumeUnitOf(column.volume(cells)),
        total: column.total(cells),
        unitPrice: column.unitPrice(cells) + column.hundredthsPrice(cells),
        currency: /[£€]/.exec(column.total(cells) + column.unitPrice(cells) + column.total(header))?.[0],
        isPartial: saysPartial(column.full(cells) + column.partial(cells)) ?? byHeader(cells),
        missedBefore: isSet(column.missed(cells)),
        note: column.note(cells),
        notFuel: ROW_KINDS.other.test(plain(kind(cells))) ? NOT_FUEL.expense : undefined,
      },
    ],
  };
}
