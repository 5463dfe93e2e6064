/** A file that the user chose. Nothing is read until `bytes` is called. */
export interface ChosenFile {
  readonly name: string;
  readonly size: number;
  bytes(): Promise<Uint8Array>;
}

/** Its message tells the user why a file was refused. */
export class FileRefusedError extends Error {}

export interface OutgoingFile {
  readonly name: string;
  readonly contents: string | Uint8Array;
  readonly mimeType: string;
  /** iOS's name for the type. */
  readonly uti: string;
}

export function refuseIfLarger(file: ChosenFile, megabytes: number, what: string): void {
  if (file.size > megabytes * 1_000_000) {
    throw new FileRefusedError(`This file is over ${megabytes} MB, the limit for ${what}.`);
  }
}

const SIGNATURES = {
  zip: /^PK[\x03\x05]/,
  oldWorkbook: /^\xD0\xCF\x11\xE0/,
  pdf: /^%PDF/,
  photo: /^(\xFF\xD8\xFF|\x89PNG|GIF8|RIFF[^]{4}WEBP|[^]{4}ftyp)/,
  database: /^SQLite format/,
  archive: /^(\x1F\x8B|Rar!|7z\xBC\xAF)/,
};

export type FileKind = keyof typeof SIGNATURES;

/** What a file's first bytes say that it is. A workbook is a ZIP. */
export function kindOf(bytes: Uint8Array): FileKind | undefined {
  const start = String.fromCharCode(...bytes.subarray(0, 16));
  return (Object.keys(SIGNATURES) as FileKind[]).find((kind) => SIGNATURES[kind].test(start));
}

export const KIND_NAMES: Record<FileKind, string> = {
  zip: 'a workbook or a ZIP',
  oldWorkbook: 'an older or password-protected Excel workbook',
  pdf: 'a PDF',
  photo: 'a photo or a video',
  database: 'a database',
  archive: 'a compressed file that is not a ZIP',
};
