import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';

import { FileRefusedError, KIND_NAMES, kindOf, refuseIfLarger, type ChosenFile } from '../../chosenFile';
import { SERVICE_HEADERS } from '../../export/layout';

import { unpack } from './unpack';
import { isWorkbook, sheetsOf } from './workbook';

/** A CSV file, one of those in a ZIP, or a workbook's sheet written as one. */
export interface FileText {
  readonly name: string;
  readonly text: string;
}

const MAX_MB = 20;
const SAVE_AS = 'Save or export the table as an .xlsx workbook or as “CSV UTF-8”.';

function decode(bytes: Uint8Array): string {
  // A byte-order mark outranks the encoding that is named here.
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  if (/^\s*\{/.test(text) && /"app"\s*:\s*"fuel-log"/.test(text)) {
    throw new FileRefusedError('This is a Fuel Log backup. Use “Restore backup” to open it.');
  }
  if (text.split('\n', 1)[0]!.includes(SERVICE_HEADERS.borrowed)) {
    throw new FileRefusedError(
      'This is a service history, which has no fill-ups. A backup carries services to another device.',
    );
  }
  if (text.slice(0, 100).includes('\0'))
    throw new FileRefusedError(`This file isn’t text that can be read. ${SAVE_AS}`);
  return text;
}

async function textsInZip(bytes: Uint8Array): Promise<FileText[]> {
  const { files, names } = unpack(bytes, /\.(csv|tsv|txt|xml|rels)$/i, MAX_MB);
  if (isWorkbook(files)) return sheetsOf(files);
  const tables = Object.keys(files).filter((path) => /\.(csv|tsv|txt)$/i.test(path) && !/(^|\/)\._/.test(path));
  if (tables.length > 0) return tables.map((path) => ({ name: path.split('/').pop()!, text: decode(files[path]!) }));
  const has = (name: RegExp) => names.some((path) => name.test(path));
  const what = has(/^content\.xml$/)
    ? 'an OpenDocument file'
    : has(/\.iwa$/)
      ? 'a Numbers or Pages file'
      : has(/^word\//)
        ? 'a Word document'
        : 'a ZIP with no CSV file in it';
  throw new FileRefusedError(`This is ${what}. ${SAVE_AS}`);
}

/** The texts in a file that is offered for import. */
export async function readTexts(file: ChosenFile): Promise<FileText[]> {
  refuseIfLarger(file, MAX_MB, 'an import');
  const bytes = await file.bytes();
  const kind = kindOf(bytes);
  if (kind === 'zip') return textsInZip(bytes);
  if (kind) throw new FileRefusedError(`This is ${KIND_NAMES[kind]}. ${SAVE_AS}`);
  return [{ name: file.name, text: decode(bytes) }];
}
