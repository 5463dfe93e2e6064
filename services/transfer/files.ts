import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ChosenFile, OutgoingFile } from './chosenFile';

/** iOS's share sheet can save to Files, but Android's often has nowhere to save. */
export const NEEDS_FOLDER_CHOICE = Platform.OS === 'android';

const outbox = () => new Directory(Paths.cache, 'backups');

/** The copy stays until the next launch: on Android, the receiving app may read it after the sheet has closed. */
export async function shareFile({ name, contents, mimeType, uti }: OutgoingFile): Promise<void> {
  outbox().create({ idempotent: true });
  const file = new File(outbox(), name);
  file.write(contents);
  await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
}

/** False if the user cancels. Android gives the file another name if the folder already has this one. */
export async function saveToFolder({ name, contents, mimeType }: OutgoingFile): Promise<boolean> {
  let folder: Directory;
  try {
    folder = await Directory.pickDirectoryAsync();
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return false;
    throw error;
  }
  folder.createFile(name, mimeType).write(contents);
  return true;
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
