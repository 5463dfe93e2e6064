// The figures, worked out the slow and obvious way, sharing no code with the app. A fraction is [top, bottom].

const parse = (text) => [BigInt(text.replace('.', '')), 10n ** BigInt(text.split('.')[1]?.length ?? 0)];
const add = ([a, b], [c, d]) => [a * d + c * b, b * d];
const subtract = (x, [c, d]) => add(x, [-c, d]);
const multiply = ([a, b], [c, d]) => [a * c, b * d];
const divide = (x, [c, d]) => multiply(x, [d, c]);
const sum = (fractions) => fractions.reduce(add, [0n, 1n]);
const less = ([a, b], [c, d]) => a * d < c * b;

const SIZE = { km: '1', mi: '1.609344', L: '1', galUS: '3.785411784', galUK: '4.54609' };

/** How many figures have sat exactly on a half. */
export const seen = { halves: 0 };

function show([top, bottom], places) {
  const scaled = top * 10n ** BigInt(places);
  const twiceRest = (scaled % bottom) * 2n;
  if (twiceRest === bottom) seen.halves++;
  const digits = String(scaled / bottom + (twiceRest >= bottom ? 1n : 0n)).padStart(places + 1, '0');
  return `${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

function inAllUnits(km, litres) {
  const perGallon = (gallon) => divide(divide(km, parse(SIZE.mi)), divide(litres, parse(gallon)));
  return {
    mpgUS: show(perGallon(SIZE.galUS), 1),
    mpgUK: show(perGallon(SIZE.galUK), 1),
    l100km: show(multiply(parse('100'), divide(litres, km)), 1),
    kmL: show(divide(km, litres), 1),
  };
}

/** Gives `expected` in the shape of the shared cases. */
export function referenceFigures({ distanceUnit, volumeUnit, fillUps }) {
  const costOf = (row) =>
    parse(row.priceEntry === 'total' ? row.totalCost : show(multiply(parse(row.volume), parse(row.pricePerUnit)), 2));
  const reading = (row) => Number(row.odometer);
  const sorted = [...fillUps].sort((a, b) => reading(a) - reading(b));
  const fulls = sorted
    .filter((row) => !row.isPartial)
    .filter((row, i, all) => i === 0 || reading(all[i - 1]) < reading(row));

  const tanks = fulls.slice(1).flatMap((end, i) => {
    const rows = sorted.filter((row) => reading(row) > reading(fulls[i]) && reading(row) <= reading(end));
    if (rows.some((row) => row.missedBefore)) return [];
    const distance = subtract(parse(end.odometer), parse(fulls[i].odometer));
    const km = multiply(distance, parse(SIZE[distanceUnit]));
    const litres = multiply(sum(rows.map((row) => parse(row.volume))), parse(SIZE[volumeUnit]));
    return [{ end, distance, km, litres, cost: sum(rows.map(costOf)), thirst: divide(litres, km) }];
  });
  const total = (key) => sum(tanks.map((tank) => tank[key]));
  const economyOf = (tank) => (tank ? inAllUnits(tank.km, tank.litres) : null);

  const [first, last] = [sorted[0], sorted.at(-1)];
  const later = sorted.filter((row) => reading(row) > reading(first));
  const days = first ? (Date.parse(last.date) - Date.parse(first.date)) / 86_400_000 : 0;
  return {
    latest: economyOf(tanks.at(-1)),
    average: tanks.length > 0 ? inAllUnits(total('km'), total('litres')) : null,
    best: economyOf(tanks.findLast((tank) => !tanks.some((other) => less(other.thirst, tank.thirst)))),
    worst: economyOf(tanks.findLast((tank) => !tanks.some((other) => less(tank.thirst, other.thirst)))),
    costPerDistance: tanks.length > 0 ? show(divide(total('cost'), total('distance')), 3) : null,
    totalSpend: first ? show(sum(sorted.map(costOf)), 2) : null,
    yearly: days >= 14 ? show(multiply(sum(later.map(costOf)), [365n, BigInt(days)]), 2) : null,
    distance: later.length > 0 ? show(subtract(parse(last.odometer), parse(first.odometer)), 1) : null,
    tanks: tanks.map((tank) => ({ endOdometer: tank.end.odometer, ...economyOf(tank) })),
  };
}
