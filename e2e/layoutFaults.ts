/** Runs in the page. Lists the controls that are too small, and the text that is cut off or lies over other text. */
export function layoutFaults() {
  const root = document.querySelector('[role="dialog"]') ?? document.body;
  const faults = [];
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden="true"]');

  for (const control of root.querySelectorAll(
    'button, input, textarea, [role="radio"], [role="switch"], [role="tab"]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (isShown(control) && Math.min(width, height) < 43.9) faults.push(`small: ${control.ariaLabel}`);
  }

  const lines = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement: parent, textContent: text } = walker.currentNode;
    if (!text.trim() || !isShown(parent)) continue;
    const range = document.createRange();
    range.selectNode(walker.currentNode);
    const ancestors = [];
    for (let element = parent.parentElement; element; element = element.parentElement) ancestors.push(element);
    const scroller = ancestors.find((element) => getComputedStyle(element).overflowY === 'auto');
    // A space at the end of a wrapped line may hang over the edge.
    const slack = parseFloat(getComputedStyle(parent).fontSize) * 0.3;
    for (const box of range.getClientRects()) {
      const isOutside = (element) => {
        const { left, right, width } = element.getBoundingClientRect();
        return width > 0 && (box.left < left - slack || box.right > right + slack);
      };
      if (ancestors.some(isOutside) || (!scroller && box.bottom > innerHeight)) faults.push(`cut off: ${text}`);
      lines.push({ box, text, scroller, parent });
    }
  }
  for (const [i, a] of lines.entries()) {
    for (const b of lines.slice(i + 1)) {
      const shared = (start, end) => Math.min(a.box[end], b.box[end]) - Math.max(a.box[start], b.box[start]);
      const overlaps =
        a.parent !== b.parent &&
        a.scroller === b.scroller &&
        shared('left', 'right') > 2 &&
        shared('top', 'bottom') > 4;
      if (overlaps) faults.push(`overlap: ${a.text} / ${b.text}`);
    }
  }
  return faults;
}
