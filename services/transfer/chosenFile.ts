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

const ARCHIVE_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

/** A ZIP, which an Excel workbook also is, or one of Excel's older workbooks. */
export function refuseIfArchive(bytes: Uint8Array): void {
  if (!ARCHIVE_SIGNATURES.some((signature) => signature.every((byte, i) => bytes[i] === byte))) return;
  throw new FileRefusedError(
    'This is a workbook or a ZIP. For a workbook, open it in Excel, Numbers or Sheets and save or export it as CSV. For a ZIP, unpack it in your Files app. Then choose the CSV under “Import a file”.',
  );
}
