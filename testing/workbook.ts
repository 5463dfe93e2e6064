import { strToU8, zipSync } from 'fflate';

export interface Sheet {
  name: string;
  rows: readonly (readonly string[])[];
  isHidden?: boolean;
  /** The place of one more cell, such as Z1048576. */
  stray?: string;
}

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** An ISO date becomes a date cell, a number the value of a formula, and one after £ a number in that format. */
function cellOf(text: string, at: string): string {
  if (/^\d{4}-\d\d-\d\d$/.test(text)) return `<c r="${at}" s="1"><v>${Date.parse(text) / 86_400_000 + 25_569}</v></c>`;
  if (/^£[\d.]+$/.test(text)) return `<c r="${at}" s="2"><v>${text.slice(1)}</v></c>`;
  if (/^[\d.]+$/.test(text)) return `<c r="${at}"><f>${text}</f><v>${text}</v></c>`;
  return text && `<c r="${at}" t="inlineStr"><is><t>${text.replace(/&/g, '&amp;').replace(/</g, '&lt;')}</t></is></c>`;
}

function sheetXml({ rows, stray }: Sheet): string {
  const cells = (row: readonly string[], line: number) =>
    row.map((text, i) => cellOf(text, `${String.fromCharCode(65 + i)}${line}`)).join('');
  const last = stray ? `<row r="${stray.replace(/\D/g, '')}">${cellOf('x', stray)}</row>` : '';
  return `<worksheet ${MAIN}><sheetData>${rows.map((row, i) => `<row r="${i + 1}">${cells(row, i + 1)}</row>`).join('')}${last}</sheetData></worksheet>`;
}

/** An .xlsx file of up to 26 columns. */
export function workbookOf(sheets: readonly Sheet[]): Uint8Array {
  const listed = sheets.map(
    ({ name, isHidden }, i) =>
      `<sheet name="${name}" sheetId="${i + 1}"${isHidden ? ' state="hidden"' : ''} r:id="s${i}"/>`,
  );
  const relations = sheets.map(
    (_, i) => `<Relationship Id="s${i}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${i}.xml"/>`,
  );
  const files = {
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>${listed.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relations.join('')}</Relationships>`,
    'xl/styles.xml': `<styleSheet ${MAIN}><numFmts><numFmt numFmtId="164" formatCode="[$£-809]#,##0.00"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(sheets.map((sheet, i) => [`xl/worksheets/sheet${i}.xml`, sheetXml(sheet)])),
  };
  return zipSync(Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)])));
}

/** Of a CSV file that has no quotes. */
export const cellsOf = (csv: string) =>
  csv
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
