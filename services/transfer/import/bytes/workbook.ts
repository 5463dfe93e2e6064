import { strFromU8, zipSync, type Unzipped } from 'fflate';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/universal';

import { plainNumber } from '@/services/transfer/import/cells/cells';
import { FileRefusedError } from '@/services/transfer/refusal';

const CONTENTS = 'xl/workbook.xml';

export const isWorkbook = (files: Unzipped) => CONTENTS in files;

/** The library reads every sheet, and does not say which are hidden. */
function hiddenFlags(files: Unzipped): boolean[] {
  const tags = strFromU8(files[CONTENTS]!).match(/<(\w+:)?sheet\s[^>]*>/g) ?? [];
  return tags.map((tag) => /\sstate=["'](very)?hidden/i.test(tag));
}

function textOf(cell: unknown): string {
  if (cell instanceof Date) return Number.isNaN(cell.getTime()) ? '' : cell.toISOString().slice(0, 10);
  return typeof cell === 'number' ? plainNumber(cell) : String(cell ?? '').replace(/[\r\n]+/g, ' ');
}

/** Each visible sheet as CSV, with a line to a row. */
export async function sheetsOf(files: Unzipped): Promise<{ name: string; text: string }[]> {
  // The library would start a Worker, which Hermes lacks, to unpack a large sheet. So it is given nothing to unpack.
  const stored = zipSync(files, { level: 0 }).buffer as ArrayBuffer;
  const sheets = await readExcelFile(stored).catch((cause: unknown) => {
    throw new FileRefusedError({ code: 'damagedWorkbook' }, { cause });
  });
  const isHidden = hiddenFlags(files);
  // A sheet that is only a chart has no data.
  return sheets
    .filter((_, i) => !isHidden[i])
    .map(({ sheet, data = [] }) => ({
      name: sheet,
      text: `${Papa.unparse(
        data.map((row) => row.map(textOf)),
        { delimiter: '\t', newline: '\n' },
      )}\n`,
    }));
}
