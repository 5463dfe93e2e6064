import { msg, t } from '@lingui/core/macro';

import type { TableName } from '@/domain/log/records';
import type { Rule } from '@/services/storage/fields';
import type { EditRefusal } from '@/services/store/edit';
import type { FileRefusal, Place } from '@/services/transfer/refusal';
import type { Locale } from '@/utils/locale';
import { clip, sentences } from '@/utils/text';
import { translated } from '@/utils/translated';

import { RECORD_LABELS } from './labels';

// Why a file or an edit was refused. A backup's fields are named as the file spells them.

const quoted = (value: unknown) => clip(JSON.stringify(value), 50);

function placeText({ record, field }: Place): string {
  if (!record) return field!;
  const [kind, number] = [RECORD_LABELS[record.table], record.number];
  const name = record.id === undefined ? `${kind} ${number}` : t`${kind} ${number} (id ${{ id: quoted(record.id) }})`;
  return field ? `${name}: ${field}` : name;
}

function ruleText(field: string, rule: Rule): string {
  switch (rule.code) {
    case 'notNegative':
      return t`${field} must be a number of 0 or more in quotes, with at most 40 digits before a point and 6 after it, such as "41.37".`;
    case 'positive':
      return t`${field} must be a number above 0 in quotes, with at most 40 digits before a point and 6 after it, such as "41.37".`;
    case 'text':
      return t`${field} must be text.`;
    case 'flag':
      return t`${field} must be true or false.`;
    case 'id':
      return t`${field} must be text that is not empty.`;
    case 'day':
      return t`${field} must be a date such as "2026-03-31".`;
    case 'moment':
      return t`${field} must be a date and time such as "2026-03-31T08:00:00Z".`;
    case 'bothPrices':
      return t`${field} must be null exactly when pricePerUnit is.`;
    case 'someInterval':
      return t`${field} must be set when there is no intervalDistance, and together with firstDueDate when isFixedDate is true.`;
    case 'list':
      return t`${field} must be a list.`;
    case 'record':
      return t`${field} must be a record.`;
    case 'oneOf':
      return t`${field} must be one of ${{ options: rule.options.join(', ') }}.`;
    case 'count':
      return t`${field} must be a whole number above 0 and at most ${{ most: rule.most }}.`;
  }
}

function wrongValueText(field: string, rule: Rule, value: unknown): string {
  if (value === undefined) return t`${field} is missing.`;
  const isShort = value === null || typeof value !== 'object';
  return sentences(ruleText(field, rule), isShort && t`It is ${{ value: quoted(value) }}.`);
}

function missingOwnerText(field: string, table: TableName, id: string): string {
  return table === 'vehicles'
    ? t`${field} points at vehicle ${id}, which is missing from the file.`
    : t`${field} points at reminder ${id}, which is missing from the file.`;
}

const NOT_IMPORTABLE = translated({
  zip: msg`This is a ZIP with no CSV file or workbook in it.`,
  oldWorkbook: msg`This is an older or password-protected Excel workbook.`,
  pdf: msg`This is a PDF.`,
  photo: msg`This is a photo or a video.`,
  database: msg`This is a database.`,
  archive: msg`This is a compressed file that is not a ZIP.`,
  openDocument: msg`This is an OpenDocument file.`,
  numbers: msg`This is a Numbers or Pages file.`,
  word: msg`This is a Word document.`,
});

const NOT_A_BACKUP = translated({
  zip: msg`This is a workbook or a ZIP, not a Fuel Log backup. Unpack a backup first, or use “Import a file” for a spreadsheet.`,
  oldWorkbook: msg`This is an older or password-protected Excel workbook, not a Fuel Log backup.`,
  pdf: msg`This is a PDF, not a Fuel Log backup.`,
  photo: msg`This is a photo or a video, not a Fuel Log backup.`,
  database: msg`This is a database, not a Fuel Log backup.`,
  archive: msg`This is a compressed file that is not a ZIP, not a Fuel Log backup.`,
});

const PLAIN_REFUSALS = translated({
  noFillUps: msg`No fill-ups were found. A table needs a row for each, with a date, an odometer reading or a trip, and a volume.`,
  isBackup: msg`This is a Fuel Log backup. Use “Restore backup” to open it.`,
  damagedZip: msg`This workbook or ZIP is cut short, damaged or locked with a password. Save it again.`,
  damagedWorkbook: msg`This workbook can’t be read. Save it again, or as “CSV UTF-8”.`,
  isTable: msg`This looks like a spreadsheet, not a Fuel Log backup. Use “Import a file” to add its fill-ups.`,
  notUtf8: msg`This file isn’t UTF-8 text, so it is not a Fuel Log backup, or it was damaged or cut short.`,
  cutShort: msg`This backup is cut short or damaged: it is not complete JSON. Copy the file again from where it was saved.`,
});

export function fileRefusalText(refusal: FileRefusal, locale: Locale): string {
  const saveAs = t`Save or export the table as an .xlsx workbook or as “CSV UTF-8”.`;
  switch (refusal.code) {
    case 'backupTooLarge':
      return t`This file is over ${{ megabytes: refusal.megabytes }} MB, the limit for a backup.`;
    case 'importTooLarge':
      return t`This file is over ${{ megabytes: refusal.megabytes }} MB, the limit for an import.`;
    case 'unpacksTooLarge':
      return t`Unpacked, this file is over ${{ megabytes: refusal.megabytes }} MB, the limit for an import.`;
    case 'tooManyRows':
      return t`This file has over ${{ limit: locale.integer(refusal.most) }} rows, the limit for an import. Split it, and import each part.`;
    case 'tooManyTables':
      return t`This file has over ${{ limit: locale.integer(refusal.most) }} tables, the limit for an import.`;
    case 'notImportable':
      return sentences(NOT_IMPORTABLE[refusal.kind], saveAs);
    case 'notText':
      return sentences(t`This file isn’t text that can be read.`, saveAs);
    case 'notVolume':
      return t`This vehicle’s fuel is measured in ${{ unit: refusal.unit }}. Fuel Log works in litres and gallons only.`;
    case 'notBackup':
      return refusal.kind ? NOT_A_BACKUP[refusal.kind] : t`This file is not a Fuel Log backup.`;
    case 'newerBackup':
      return t`This backup is from a newer Fuel Log (format ${{ version: refusal.version }}). Update the app, then restore it.`;
    case 'wrongValue':
      return wrongValueText(placeText(refusal.place), refusal.rule, refusal.value);
    case 'missingOwner':
      return missingOwnerText(placeText(refusal.place), refusal.table, quoted(refusal.id));
    case 'repeatedId':
      return t`${{ record: placeText(refusal.place) }} repeats an earlier record’s id.`;
    default:
      return PLAIN_REFUSALS[refusal.code];
  }
}

export function editRefusalText(refusal: EditRefusal): string {
  switch (refusal.code) {
    case 'undoLapsed':
      return t`That can no longer be undone: the log has changed since.`;
    case 'logTooLarge':
      return t`That would take your log past ${{ megabytes: refusal.megabytes }} MB, the most that a backup can hold.`;
    case 'invalid':
      return ruleText(`${RECORD_LABELS[refusal.table]}: ${refusal.field}`, refusal.rule);
  }
}
