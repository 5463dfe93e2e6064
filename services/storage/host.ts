/** A phone's storage is ready as it is. The browser's twin of this module has work to do. */
export async function prepareToOpen(): Promise<void> {}

export const OPEN_FAILURE_ADVICE = 'Nothing has been deleted. Check that the phone has free space, then retry.';
