import { getDocumentAsync } from 'expo-document-picker';

import type { ChosenFile } from './format';

export async function handOutFile(name: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  link.download = name;
  link.click();
  // The download starts after this returns, so the address has to outlive it.
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

/** A download leaves no copy with the app. */
export function removeHandedOutFiles(): void {}

export async function withChosenFile<Result>(read: (file: ChosenFile) => Promise<Result>): Promise<Result | null> {
  const asset = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0];
  if (!asset?.file) return null;
  const { file, uri } = asset;
  URL.revokeObjectURL(uri);
  return read({ size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) });
}
