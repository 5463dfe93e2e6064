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

/** A third decimal is shown when there is one. */
const showMoney = (amount) => (show(amount, 3).endsWith('0') ? show(amount, 2) : show(amount, 3));
const millionths = (text) => BigInt(text.split('.')[0] + (text.split('.')[1] ?? '').padEnd(6, '0'));
const reading = (row) => millionths(row.odometer);
const hasPrice = (row) => row.totalCost !== null;
const between = (from, to) => subtract(parse(to.odometer), parse(from.odometer));

function costOf(row) {
  return parse(
    row.priceEntry === 'total' ? row.totalCost : show(multiply(parse(row.volume), parse(row.pricePerUnit)), 2),
  );
}

const spendOf = (rows) => (rows.some(hasPrice) ? sum(rows.filter(hasPrice).map(costOf)) : null);

/** Some rows' fuel over the distance between two fill-ups. */
function runOf(rows, from, to, { distanceUnit, volumeUnit }) {
  const distance = between(from, to);
  const km = multiply(distance, parse(SIZE[distanceUnit]));
  const litres = multiply(sum(rows.map((row) => parse(row.volume))), parse(SIZE[volumeUnit]));
  return { distance, km, litres, cost: rows.every(hasPrice) ? spendOf(rows) : null, thirst: divide(litres, km) };
}

function tanksOf(log) {
  const sorted = [...log.fillUps].sort((a, b) => Number(reading(a) - reading(b)));
  const fulls = sorted
    .filter((row) => !row.isPartial)
    .filter((row, i, all) => i === 0 || reading(all[i - 1]) < reading(row));
  const tanks = fulls.slice(1).flatMap((end, i) => {
    const rows = sorted.filter((row) => reading(row) > reading(fulls[i]) && reading(row) <= reading(end));
    return rows.some((row) => row.missedBefore) ? [] : [{ end, ...runOf(rows, fulls[i], end, log) }];
  });
  return { sorted, fulls, tanks };
}

const total = (tanks, key) => sum(tanks.map((tank) => tank[key]));
const averageOf = (tanks) => (tanks.length > 0 ? inAllUnits(total(tanks, 'km'), total(tanks, 'litres')) : null);

function costPerDistanceOf(tanks) {
  const priced = tanks.filter(({ cost }) => cost);
  return priced.length > 0 ? show(divide(total(priced, 'cost'), total(priced, 'distance')), 3) : null;
}

/** Gives `expected` in the shape of the shared cases. */
export function referenceFigures(log) {
  const { sorted, tanks } = tanksOf(log);
  const economyOf = (tank) => (tank ? inAllUnits(tank.km, tank.litres) : null);
  const [first, last] = [sorted[0], sorted.at(-1)];
  const later = sorted.filter((row) => reading(row) > reading(first));
  const days = first ? (Date.parse(last.date) - Date.parse(first.date)) / 86_400_000 : 0;
  return {
    latest: economyOf(tanks.at(-1)),
    average: averageOf(tanks),
    best: economyOf(tanks.findLast((tank) => !tanks.some((other) => less(other.thirst, tank.thirst)))),
    worst: economyOf(tanks.findLast((tank) => !tanks.some((other) => less(tank.thirst, other.thirst)))),
    costPerDistance: costPerDistanceOf(tanks),
    totalSpend: spendOf(sorted) && showMoney(spendOf(sorted)),
    yearly: days >= 14 && spendOf(later) ? show(multiply(spendOf(later), [365n, BigInt(days)]), 2) : null,
    distance: later.length > 0 ? show(between(first, last), 1) : null,
    tanks: tanks.map((tank) => ({ endOdometer: tank.end.odometer, ...economyOf(tank) })),
  };
}

/** For a year such as "2026" or a month such as "2026-03", which must have fill-ups. */
export function referencePeriod(log, name) {
  const { sorted, tanks } = tanksOf(log);
  const own = sorted.filter(({ date }) => date.startsWith(name));
  const closed = tanks.filter(({ end }) => end.date.startsWith(name));
  return {
    spend: spendOf(own) && show(spendOf(own), 3),
    distance: show(between(sorted.findLast(({ date }) => date < name) ?? own[0], own.at(-1)), 2),
    average: averageOf(closed),
    costPerDistance: costPerDistanceOf(closed),
  };
}

export function referenceEstimate(log) {
  const { sorted, fulls } = tanksOf(log);
  const from = fulls.at(-1) ?? sorted[0];
  const rows = sorted.filter((row) => reading(row) > reading(from));
  if (new Set(rows.map(reading)).size < 5 || rows.some((row) => row.missedBefore)) return null;
  const run = runOf(rows, from, rows.at(-1), log);
  return { average: averageOf([run]), costPerDistance: costPerDistanceOf([run]) };
}
