import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';

import { FileRefusedError, refuseIfArchive, refuseIfLarger, type ChosenFile } from '../chosenFile';
import { SERVICE_HEADERS } from '../export/layout';

const MAX_MB = 20;

/** The text of a file that is offered for import. */
export async function readImportText(file: ChosenFile): Promise<string> {
  refuseIfLarger(file, MAX_MB, 'an import');
  const bytes = await file.bytes();
  refuseIfArchive(bytes);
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
  if (text.slice(0, 100).includes('\0')) {
    throw new FileRefusedError('This file isn’t text that can be read. Save or export the table as “CSV UTF-8”.');
  }
  return text;
}
