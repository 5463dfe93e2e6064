/** Told how far some work has got, from 0 to 1. The work goes on when it resolves, and stops if it rejects. */
export type Progress = (share: number) => Promise<void>;

export const ROWS_BETWEEN_REPORTS = 2500;

/** Reports one part of a longer piece of work. */
export function sliceOf(progress: Progress, from: number, to: number): Progress {
  return (share) => progress(from + share * (to - from));
}

export async function eachWithProgress<Item>(
  items: readonly Item[],
  progress: Progress,
  visit: (item: Item) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += ROWS_BETWEEN_REPORTS) {
    if (start > 0) await progress(start / items.length);
    items.slice(start, start + ROWS_BETWEEN_REPORTS).forEach((item) => visit(item));
  }
}
