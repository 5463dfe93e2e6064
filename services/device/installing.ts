/** How the app can be installed from where it runs: by the browser's own prompt, or by hand on an iPhone. */
export type WayToInstall = { kind: 'prompt'; prompt(): Promise<unknown> } | { kind: 'byHand' } | null;

// A native build is already on the phone.

export const wayToInstall = (): WayToInstall => null;

export const onWayToInstall = (_listener: () => void) => () => undefined as void;

export async function keepOffline(): Promise<void> {}
