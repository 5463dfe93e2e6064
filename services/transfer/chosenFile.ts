import { FileRefusedError, type FileKind } from './refusal';

/** A file that the user chose. Nothing is read until `bytes` is called. */
export interface ChosenFile {
  readonly name: string;
  readonly size: number;
  bytes(): Promise<Uint8Array>;
}

/** Gets a file and gives it to `read`. Null if the user cancels. */
export type FileSource = <Result>(read: (file: ChosenFile) => Promise<Result>) => Promise<Result | null>;

export interface OutgoingFile {
  readonly name: string;
  readonly contents: string | Uint8Array;
  readonly mimeType: string;
  /** iOS's name for the type. */
  readonly uti: string;
}

export function refuseIfLarger(file: ChosenFile, megabytes: number, code: 'backupTooLarge' | 'importTooLarge'): void {
  if (file.size > megabytes * 1_000_000) throw new FileRefusedError({ code, megabytes });
}

const SIGNATURES: Record<FileKind, RegExp> = {
  zip: /^PK[\x03\x05]/,
  oldWorkbook: /^\xD0\xCF\x11\xE0/,
  pdf: /^%PDF/,
  photo: /^(\xFF\xD8\xFF|\x89PNG|GIF8|RIFF[^]{4}WEBP|[^]{4}ftyp)/,
  database: /^SQLite format/,
  archive: /^(\x1F\x8B|Rar!|7z\xBC\xAF)/,
};

export function kindOf(bytes: Uint8Array): FileKind | undefined {
  const start = String.fromCharCode(...bytes.subarray(0, 16));
  return (Object.keys(SIGNATURES) as FileKind[]).find((kind) => SIGNATURES[kind].test(start));
}
