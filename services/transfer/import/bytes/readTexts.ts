import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { utf8toString } from '@exodus/bytes/utf8.js';

import { kindOf, refuseIfLarger, type ChosenFile } from '@/services/transfer/chosenFile';
import { FileRefusedError } from '@/services/transfer/refusal';

import { unpack } from './unpack';
import { isWorkbook, sheetsOf } from './workbook';

/** A CSV file, one of those in a ZIP, or a workbook's sheet written as one. */
export interface FileText {
  readonly name: string;
  readonly text: string;
}

const MAX_MB = 20;

function isUtf8(bytes: Uint8Array): boolean {
  try {
    utf8toString(bytes);
    return true;
  } catch (error) {
    if ((error as Error).name === 'TypeError') return false;
    throw error;
  }
}

function decode(bytes: Uint8Array, language: string): string {
  const codePage = language.startsWith('ja') ? 'shift_jis' : 'windows-1252';
  // A byte-order mark outranks the encoding that is named here.
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : codePage);
  if (/^\s*\{/.test(text) && /"app"\s*:\s*"fuel-log"/.test(text)) {
    throw new FileRefusedError({ code: 'isBackup' });
  }
  if (text.slice(0, 100).includes('\0')) throw new FileRefusedError({ code: 'notText' });
  return text;
}

function textsInZip(bytes: Uint8Array, language: string): FileText[] {
  const { files, names } = unpack(bytes, /\.(csv|tsv|txt|xml|rels|xlsx)$/i, MAX_MB);
  if (isWorkbook(files)) return sheetsOf(files);
  const own = Object.keys(files).filter((path) => !/(^|\/)(\._|~\$)/.test(path));
  const [tables, workbooks] = [
    own.filter((path) => /\.(csv|tsv|txt)$/i.test(path)),
    own.filter((path) => /\.xlsx$/i.test(path)),
  ];
  const texts = [
    ...tables.map((path) => ({ name: path.split('/').pop()!, text: decode(files[path]!, language) })),
    ...workbooks.flatMap((path) => sheetsOf(unpack(files[path]!, /\.(xml|rels)$/i, MAX_MB / workbooks.length).files)),
  ];
  if (texts.length > 0) return texts;
  const has = (name: RegExp) => names.some((path) => name.test(path));
  const kind = has(/^content\.xml$/) ? 'openDocument' : has(/\.iwa$/) ? 'numbers' : has(/^word\//) ? 'word' : 'zip';
  throw new FileRefusedError({ code: 'notImportable', kind });
}

/** The texts in a file that is offered for import. `language` is the device's, whose spreadsheets have a code page of their own. */
export async function readTexts(file: ChosenFile, language: string): Promise<FileText[]> {
  refuseIfLarger(file, MAX_MB, 'importTooLarge');
  const bytes = await file.bytes();
  const kind = kindOf(bytes);
  if (kind === 'zip') return textsInZip(bytes, language);
  if (kind) throw new FileRefusedError({ code: 'notImportable', kind });
  return [{ name: file.name, text: decode(bytes, language) }];
}
