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

/** A triangle that points up or down, with its middle at a point. */
export function arrowPath(x: number, y: number, isUp: boolean): string {
  const rise = isUp ? 9 : -9;
  return `${linePath([pointText(x - 9, y + rise * 0.7), pointText(x, y - rise), pointText(x + 9, y + rise * 0.7)])}Z`;
}

export function barPath(left: number, right: number, bottom: number, top: number): string {
  return `M${left} ${bottom}V${top}H${right}V${bottom}Z`;
}
