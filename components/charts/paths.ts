const tenths = (value: number) => Math.round(value * 10) / 10;

export function pointText(x: number, y: number): string {
  return `${tenths(x)} ${tenths(y)}`;
}

/** A stroke of almost no length, with round ends, is a dot. */
export function dotsPath(points: readonly string[]): string {
  return points.length > 0 ? `M${points.join('h.01M')}h.01` : '';
}

export function linePath(points: readonly string[]): string {
  return `M${points.join('L')}`;
}
