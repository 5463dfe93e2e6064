import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, TurboModuleRegistry } from 'react-native';

import type { ChosenFile, OutgoingFile } from './chosenFile';

/** iOS's share sheet can save to Files, but Android's often has nowhere to save. Expo Go lacks the module for its dialog. */
export const hasSaveDialog = () => Platform.OS === 'android' && TurboModuleRegistry.get('RNDocumentPicker') !== null;

const LINE_END = 10;

const outbox = () => new Directory(Paths.cache, 'backups');

/** In a folder of its own, since an earlier file of that name may still be in use. */
function inOutbox({ name, contents }: OutgoingFile): File {
  const folder = new Directory(outbox(), randomUUID());
  folder.create({ intermediates: true });
  const file = new File(folder, name);
  file.write(contents);
  return file;
}

/** The copy stays until the next launch: on Android, the receiving app may read it after the sheet has closed. */
export async function shareFile(file: OutgoingFile): Promise<void> {
  await shareAsync(inOutbox(file).uri, { mimeType: file.mimeType, UTI: file.uti, dialogTitle: file.name });
}

/**
 * The dialog's library writes over a file without shortening it, so the end of a longer one would stay. It is covered with
 * line ends, which every reader ignores. Expo's one way to shorten a document never closes its file descriptor.
 */
async function blankOldTail(saved: File, copy: File): Promise<void> {
  if (saved.size <= copy.size) return;
  const bytes = new Uint8Array(saved.size).fill(LINE_END);
  bytes.set(await copy.bytes());
  saved.write(bytes);
}

/** By the system's create-document dialog, which gives access to that one file and no lasting permission. False if the user cancels. */
export async function saveWithDialog(file: OutgoingFile): Promise<boolean> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws as it loads if its native module is missing
  const picker: typeof import('@react-native-documents/picker') = require('@react-native-documents/picker');
  const copy = inOutbox(file);
  try {
    const [saved] = await picker.saveDocuments({
      sourceUris: [copy.uri],
      fileName: file.name,
      mimeType: file.mimeType,
    });
    if (saved.error) throw new Error(saved.error);
    await blankOldTail(new File(saved.uri), copy);
    return true;
  } catch (error) {
    if (picker.isErrorWithCode(error) && error.code === picker.errorCodes.OPERATION_CANCELED) return false;
    throw error;
  } finally {
    copy.delete();
  }
}

export async function removeSharedCopies(): Promise<void> {
  if (outbox().exists) outbox().delete();
}

/** For a file that the system has handed over. Android hands over the user's own, and iOS a temporary copy. */
export async function withFileAt<Result>(
  file: File,
  read: (file: ChosenFile) => Promise<Result>,
  name = file.name,
): Promise<Result> {
  let bytes: Promise<Uint8Array> | undefined;
  try {
    return await read({ name, size: file.size, bytes: () => (bytes ??= file.bytes()) });
  } finally {
    if (Platform.OS === 'ios') file.delete();
  }
}

/** Opens the system's picker and gives the file to `read`. Null if the user cancels. */
export async function withChosenFile<Result>(read: (file: ChosenFile) => Promise<Result>): Promise<Result | null> {
  // Any type, because mail and storage apps label JSON and CSV in many ways.
  const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false })).assets?.[0];
  return asset ? withFileAt(new File(asset.uri), read, asset.name) : null;
}
