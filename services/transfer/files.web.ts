import { getDocumentAsync } from 'expo-document-picker';

import type { ChosenFile, OutgoingFile } from './chosenFile';

export const hasSaveDialog = () => false;

/** A download. */
export async function shareFile({ name, contents, mimeType }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents as BlobPart], { type: mimeType }));
  link.download = name;
  link.click();
  // The download starts after this returns, so the address has to outlive it.
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

export async function saveWithDialog(file: OutgoingFile): Promise<boolean> {
  await shareFile(file);
  return true;
}

/** A download leaves no copy with the app. */
export async function removeSharedCopies(): Promise<void> {}

export async function withChosenFile<Result>(read: (file: ChosenFile) => Promise<Result>): Promise<Result | null> {
  const asset = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0];
  if (!asset?.file) return null;
  const { file, uri } = asset;
  URL.revokeObjectURL(uri);
  return read({ name: file.name, size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) });
}
