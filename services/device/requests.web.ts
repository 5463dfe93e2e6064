import type { Request } from './requests';

/** The address of the shortcut in public/manifest.json. */
const SHORTCUT = '?fill-up';

let isByShortcut = location.search === SHORTCUT;
if (isByShortcut) history.replaceState(null, '', location.pathname);

export function onRequest(listener: (request: Request) => void): () => void {
  if (isByShortcut) listener({ kind: 'fillUp' });
  isByShortcut = false;
  return () => undefined;
}
