import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ChosenFile } from './format';

const outbox = () => new Directory(Paths.cache, 'backups');

/** The copy stays until the next launch: on Android, the receiving app may read it after the sheet has closed. */
export async function handOutFile(name: string, text: string): Promise<void> {
  outbox().create({ idempotent: true });
  const file = new File(outbox(), name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json', dialogTitle: 'Save backup' });
}

export function removeHandedOutFiles(): void {
  const folder = outbox();
  try {
    if (folder.exists) folder.delete();
  } catch {
    // The next launch tries again, and this must not keep the driver from the log.
  }
}

/** Opens the system's picker and gives the file to `read`. Null if the user cancels. */
export async function withChosenFile<Result>(read: (file: ChosenFile) => Promise<Result>): Promise<Result | null> {
  // Any type, because mail and storage apps label JSON in many ways.
  const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  try {
    return await read({ size: asset.size ?? file.size, bytes: () => file.bytes() });
  } finally {
    // iOS always hands over a temporary copy. Android hands over the user's own file.
    if (Platform.OS === 'ios') file.delete();
  }
}
