import type { FlashListRef } from '@shopify/flash-list';

/** The list reuses its cells in any order, but a browser's keyboard and screen reader follow the page's. */
export function restoreFocusOrder<Item>(list: FlashListRef<Item> | null): void {
  const scroller = list?.getScrollableNode() as HTMLElement | undefined;
  const parent = scroller?.querySelector('[data-testid="fill-up-row"]')?.parentElement?.parentElement;
  if (!parent) return;
  const cells = Array.from(parent.children as HTMLCollectionOf<HTMLElement>);
  cells.sort((a, b) => parseFloat(a.style.top) - parseFloat(b.style.top));
  // The cell with the focus stays put, since moving it would lose that.
  const fixed = Math.max(
    cells.findIndex((cell) => cell.contains(document.activeElement)),
    0,
  );
  for (let i = fixed - 1; i >= 0; i--) if (cells[i]!.nextSibling !== cells[i + 1]) cells[i + 1]!.before(cells[i]!);
  for (let i = fixed + 1; i < cells.length; i++)
    if (cells[i]!.previousSibling !== cells[i - 1]) cells[i - 1]!.after(cells[i]!);
}
