import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, TurboModuleRegistry } from 'react-native';

import type { ChosenFile, OutgoingFile } from './chosenFile';

/** iOS's share sheet can save to Files, but Android's often has nowhere to save. Expo Go lacks the module for its dialog. */
export const hasSaveDialog = () => Platform.OS === 'android' && TurboModuleRegistry.get('RNDocumentPicker') !== null;

const outbox = () => new Directory(Paths.cache, 'backups');

function inOutbox({ name, contents }: OutgoingFile): File {
  outbox().create({ idempotent: true });
  const file = new File(outbox(), name);
  file.write(contents);
  return file;
}

/** The copy stays until the next launch: on Android, the receiving app may read it after the sheet has closed. */
export async function shareFile(file: OutgoingFile): Promise<void> {
  await shareAsync(inOutbox(file).uri, { mimeType: file.mimeType, UTI: file.uti, dialogTitle: file.name });
}

/** The dialog's library writes over a file without shortening it, so the end of a longer one would stay. */
async function dropOldTail(saved: File, copy: File): Promise<void> {
  if (saved.size <= copy.size) return;
  const bytes = await copy.bytes();
  const handle = saved.open(FileMode.Truncate);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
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
    await dropOldTail(new File(saved.uri), copy);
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

/** Opens the system's picker and gives the file to `read`. Null if the user cancels. */
export async function withChosenFile<Result>(read: (file: ChosenFile) => Promise<Result>): Promise<Result | null> {
  // Any type, because mail and storage apps label JSON and CSV in many ways.
  const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  try {
    return await read({ name: asset.name, size: asset.size ?? file.size, bytes: () => file.bytes() });
  } finally {
    // iOS always hands over a temporary copy. Android hands over the user's own file.
    if (Platform.OS === 'ios') file.delete();
  }
}
