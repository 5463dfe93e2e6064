import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { Unzipped } from 'fflate';
import Papa from 'papaparse';
import { Parser } from 'saxen';

import { dayFromNumber } from '@/domain/numbers/days';
import { ascending, groupBy } from '@/domain/numbers/order';
import { currencyIn, plainNumber } from '@/services/transfer/import/cells/cells';
import { EXCEL_EPOCH } from '@/services/transfer/import/cells/dates';
import { FileRefusedError } from '@/services/transfer/refusal';

// Only the cells that hold something are read, since a stray one can lie a million rows or thousands of columns away.

const CONTENTS = 'xl/workbook.xml';
const MOST_COLUMNS = 200;
/** Up to this many blank rows in a run are kept, so that a row's line is its number. */
const MOST_BLANK_ROWS = 1000;

export const isWorkbook = (files: Unzipped) => CONTENTS in files;

type Attributes = Record<string, string | undefined>;

/** Tells of each element as it opens, and of each text with the names of its element and of that one's parent. */
function walk(
  file: Uint8Array | undefined,
  onOpen: (name: string, attributes: (key: string) => string, parent: string) => void,
  onText?: (text: string, name: string, parent: string) => void,
): void {
  const parser = new Parser();
  const open = [''];
  parser.on('openTag', (tag, attributesOf, decode) => {
    let attributes: Attributes | undefined;
    const name = tag.slice(tag.indexOf(':') + 1);
    onOpen(name, (key) => decode((attributes ??= attributesOf())[key] ?? ''), open[open.length - 1]!);
    open.push(name);
  });
  parser.on('closeTag', () => void open.pop());
  parser.on('text', (text, decode) => onText?.(decode(text), open[open.length - 1]!, open[open.length - 2]!));
  if (file) parser.parse(utf8toStringLoose(file).replace(/^\uFEFF/, ''));
}

/** Japanese text also carries how it is pronounced. */
const isShownText = (name: string, parent: string) => name === 't' && parent !== 'rPh';

function sharedStrings(files: Unzipped): string[] {
  const strings: string[] = [];
  walk(
    files['xl/sharedStrings.xml'],
    (name) => name === 'si' && strings.push(''),
    (text, name, parent) => isShownText(name, parent) && (strings[strings.length - 1] += text),
  );
  return strings;
}

/** The formats for dates that need no definition. */
const BUILT_IN_DATES = /^(1[4-7]|22|2[7-9]|3[01]|3[4-6]|5[0-8])$/;

/** For each style, how it writes a number: as a date, with a currency, or plainly. */
function numberWriters(files: Unzipped, countsFrom1904: boolean): ((value: number) => string)[] {
  const [codes, used] = [new Map<string, string>(), [] as string[]];
  walk(files['xl/styles.xml'], (name, attribute, parent) => {
    if (name === 'numFmt' && parent === 'numFmts') codes.set(attribute('numFmtId'), attribute('formatCode'));
    if (name === 'xf' && parent === 'cellXfs') used.push(attribute('numFmtId'));
  });
  const asDate = (days: number) =>
    days >= 1 && days < 1e5 ? dayFromNumber(Math.floor(days + 1e-6) + EXCEL_EPOCH + (countsFrom1904 ? 1462 : 0)) : '';
  return used.map((id) => {
    const code = codes.get(id) ?? '';
    if (code ? /[dy]/i.test(code.replace(/"[^"]*"|\[[^\]]*\]|\\./g, '')) : BUILT_IN_DATES.test(id)) return asDate;
    const currency = currencyIn(code.replace(/\[\$|\\/g, ''));
    return (value) => (currency ? `${currency} ${plainNumber(value)}` : plainNumber(value));
  });
}

interface Cell {
  readonly row: number;
  readonly column: number;
  readonly type: string;
  readonly style: number;
  text: string;
}

const columnOf = (place: string) =>
  Array.from(place.replace(/\d+$/, '')).reduce((total, letter) => 26 * total + parseInt(letter, 36) - 9, 0);

function cellsIn(sheet: Uint8Array | undefined): Cell[] {
  const cells: Cell[] = [];
  let [row, cell] = [0, undefined as Cell | undefined];
  walk(
    sheet,
    (name, attribute) => {
      if (name === 'row') [row, cell] = [Number(attribute('r')) || row + 1, undefined];
      if (name !== 'c') return;
      const column = columnOf(attribute('r')) || (cell?.column ?? 0) + 1;
      cell = { row, column, type: attribute('t'), style: Number(attribute('s')), text: '' };
    },
    (text, name, parent) => {
      if (!cell || !(name === 'v' || isShownText(name, parent))) return;
      if (cell.text === '') cells.push(cell);
      cell.text += text;
    },
  );
  return cells;
}

/** As tab-separated text, without the columns that hold nothing. */
function asText(cells: readonly Cell[], textOf: (cell: Cell) => string): string {
  const columns = [...new Set(cells.map(({ column }) => column))].sort(ascending).slice(0, MOST_COLUMNS);
  const places = new Map(columns.map((column, i) => [column, i]));
  const rows: string[][] = [];
  let last = 0;
  for (const [row, own] of groupBy(cells, (cell) => cell.row)) {
    for (let blanks = Math.min(row - last - 1, MOST_BLANK_ROWS); blanks > 0; blanks--) rows.push([]);
    const texts = columns.map(() => '');
    for (const cell of own)
      if (places.has(cell.column)) texts[places.get(cell.column)!] = textOf(cell).replace(/(\s|_x000D_)+/g, ' ');
    rows.push(texts);
    last = row;
  }
  return `${Papa.unparse(rows, { delimiter: '\t', newline: '\n' })}\n`;
}

function readSheets(files: Unzipped): { name: string; text: string }[] {
  const [paths, sheets] = [new Map<string, string>(), [] as { name: string; id: string }[]];
  let countsFrom1904 = false;
  walk(files['xl/_rels/workbook.xml.rels'], (_name, attribute) =>
    paths.set(attribute('Id'), attribute('Target').replace(/^\/?(xl\/)?/, 'xl/')),
  );
  walk(files[CONTENTS], (name, attribute) => {
    if (name === 'workbookPr') countsFrom1904 = /1|true/.test(attribute('date1904'));
    if (name === 'sheet' && !/hidden/i.test(attribute('state')))
      sheets.push({ name: attribute('name'), id: attribute('r:id') });
  });
  const [strings, writers] = [sharedStrings(files), numberWriters(files, countsFrom1904)];
  function textOf({ type, style, text }: Cell): string {
    if (type === 's') return strings[Number(text)] ?? '';
    if (type === 'b') return String(text === '1');
    return type === '' || type === 'n' ? (writers[style] ?? plainNumber)(Number(text)) : text;
  }
  return sheets.map(({ name, id }) => ({ name, text: asText(cellsIn(files[paths.get(id) ?? '']), textOf) }));
}

/** Each visible sheet as text, with a line to a row. */
export function sheetsOf(files: Unzipped): { name: string; text: string }[] {
  try {
    return readSheets(files);
  } catch (cause) {
    throw new FileRefusedError({ code: 'damagedWorkbook' }, { cause });
  }
}
