export const MEANINGS = [
  'date',
  'odometer',
  'trip',
  'volume',
  'secondVolume',
  'total',
  'secondTotal',
  'unitPrice',
  'hundredthsPrice',
  'full',
  'partial',
  'missed',
  'vehicle',
  'fuel',
  'station',
  'note',
] as const;

export type Meaning = (typeof MEANINGS)[number];

/** Which column holds what. */
export type Columns = { readonly [Name in Meaning]?: number };

/** Meanings of which a table can use only one. */
const RIVALS: readonly (readonly Meaning[])[] = [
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
  const has = (meaning: Meaning) => columns[meaning] !== undefined;
  const hasVolume = has('volume') || (has('total') && (has('unitPrice') || has('hundredthsPrice')));
  return [...(has('date') ? [] : ['date' as const]), ...(hasVolume ? [] : ['volume' as const])];
}

/** One way to read some of a table's columns. */
export interface Layout {
  readonly columns: Columns;
  /** Which values of its full or partial column mean partial, in lower case and without accents. */
  readonly partialValues?: readonly string[];
}

export const keyOf = (layout: Layout) => JSON.stringify(layout);

/** The layouts of one topic that the values allow. The likeliest is first. */
export interface Alternatives {
  readonly layouts: readonly Layout[];
  /** Whether the first can be taken without asking. */
  readonly isSure: boolean;
}
