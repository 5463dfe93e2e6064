/** The app's own files: earlier copies, damaged databases, and a recovered log on its way into the database. */
export const FOLDER_NAMES = ['copies', 'damaged', 'recovered'] as const;
export type FolderName = (typeof FOLDER_NAMES)[number];

export interface PrivateFolder {
  /** Of the files that are whole. */
  list(): Promise<string[]>;
  read(name: string): Promise<Uint8Array>;
  readText(name: string): Promise<string>;
  /** Under a name that is not taken. The file is listed only once it is whole. */
  write(name: string, contents: string | Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}
