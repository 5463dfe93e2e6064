// The browser's history has one entry for each step that Back can take within the app. An entry holds only its number.
// One spare entry would not do: Chrome skips those that are added after a Back with no tap in between.

const REDRAW_MS = 100;

const takers: { onBack(): void; isStep: boolean }[] = [];
let screens = { depth: 0, goBack(): void {} };
let isMoving = false;

const entryShown = () => (history.state as { step?: number } | null)?.step ?? 0;
const stepsOpen = () => screens.depth + takers.filter(({ isStep }) => isStep).length;

function matchHistory(): void {
  if (isMoving) return;
  for (let step = entryShown() + 1; step <= stepsOpen(); step++) history.pushState({ step }, '');
  isMoving = entryShown() > stepsOpen();
  if (isMoving) history.go(stepsOpen() - entryShown());
}

window.addEventListener('popstate', () => {
  const isDriversBack = !isMoving && entryShown() < stepsOpen();
  isMoving = false;
  if (isDriversBack) (takers.at(-1)?.onBack ?? screens.goBack)();
  setTimeout(matchHistory, isDriversBack ? REDRAW_MS : 0);
});

/** `isStep` is false for something that only holds Back off for a moment. */
export function takeBack(onBack: () => void, { isStep } = { isStep: true }): () => void {
  const taker = { onBack, isStep };
  takers.push(taker);
  setTimeout(matchHistory);
  return () => {
    takers.splice(takers.indexOf(taker), 1);
    setTimeout(matchHistory);
  };
}

/** `depth` is how many times Back can be pressed before the Log shows. */
export function setScreensBack(depth: number, goBack: () => void): void {
  screens = { depth, goBack };
  setTimeout(matchHistory);
}
