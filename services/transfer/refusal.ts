import type { TableName } from '@/domain/log/records';
import type { Rule } from '@/services/storage/fields';

/** What a file's first bytes can say that it is. A workbook is a ZIP. */
export type FileKind = 'zip' | 'oldWorkbook' | 'pdf' | 'photo' | 'database' | 'archive';

/** Where in a backup a fault lies: in a record, in one of its fields, or in a field of the file itself. */
export interface Place {
  /** `number` counts from 1. */
  readonly record?: { readonly table: TableName; readonly number: number; readonly id: unknown };
  readonly field?: string;
}

/** Why a file cannot be restored or imported. */
export type FileRefusal =
  | { readonly code: 'backupTooLarge' | 'importTooLarge' | 'unpacksTooLarge'; readonly megabytes: number }
  | { readonly code: 'tooManyRows' | 'tooManyTables'; readonly most: number }
  | { readonly code: 'notImportable'; readonly kind: FileKind | 'openDocument' | 'numbers' | 'word' }
  | { readonly code: 'notVolume'; readonly unit: string }
  | { readonly code: 'noFillUps' | 'isBackup' | 'notText' | 'damagedZip' | 'damagedWorkbook' }
  | { readonly code: 'notBackup'; readonly kind?: FileKind }
  | { readonly code: 'isTable' | 'notUtf8' | 'cutShort' }
  | { readonly code: 'newerBackup'; readonly version: number }
  | { readonly code: 'wrongValue'; readonly place: Place; readonly rule: Rule; readonly value: unknown }
  | { readonly code: 'missingOwner'; readonly place: Place; readonly table: TableName; readonly id: unknown }
  | { readonly code: 'repeatedId'; readonly place: Place };

export class FileRefusedError extends Error {
  constructor(
    readonly refusal: FileRefusal,
    options?: ErrorOptions,
  ) {
    super(refusal.code, options);
  }
}
