let hasTried = false;

export async function prepareToOpen(): Promise<void> {
  if (hasTried) {
    // Once SQLite's worker has failed to lock its files, only a new page gives it another go.
    window.location.reload();
    await new Promise(() => undefined);
  }
  hasTried = true;
  // Otherwise a browser that runs short of space may clear the log. The app works whatever it answers.
  void navigator.storage.persist();
}

export const OPEN_FAILURE_ADVICE =
  'Nothing has been deleted. Fuel Log runs in one browser tab at a time: if it is open in another, close that one, then retry.';
