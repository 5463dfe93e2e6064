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
/** A distance never reads as 0. */
const showDistance = (distance) => show(distance, less(distance, [1n, 20n]) ? 2 : 1);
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

const hasReading = (row) => row.odometer !== null;
const enteredBefore = (a, b) => (a.date === b.date ? a.createdAt + a.id < b.createdAt + b.id : a.date < b.date);

/** Each stop as a list of its rows. One with no reading goes in after the last that came before it. */
function stopsOf({ fillUps }) {
  const byEntry = [...fillUps].sort((a, b) => (enteredBefore(a, b) ? -1 : 1));
  const readings = [...new Set(byEntry.filter(hasReading).map(reading))].sort((a, b) => Number(a - b));
  const stops = readings.map((value) => byEntry.filter((row) => hasReading(row) && reading(row) === value));
  for (const row of byEntry.filter((one) => !hasReading(one))) {
    stops.splice(stops.findLastIndex(([first]) => enteredBefore(first, row)) + 1, 0, [row]);
  }
  return stops;
}

/** From each of some stops to the next, with the fuel of all the stops after the one, up to and including the other. */
function stretchesBetween(ends, stops, { distanceUnit, volumeUnit }) {
  return ends.slice(1).map((stop, i) => {
    const rows = stops.slice(stops.indexOf(ends[i]) + 1, stops.indexOf(stop) + 1).flat();
    const [start, end] = [ends[i].at(-1), stop.at(-1)];
    const distance = between(start, end);
    const km = multiply(distance, parse(SIZE[distanceUnit]));
    const litres = multiply(sum(rows.map((row) => parse(row.volume))), parse(SIZE[volumeUnit]));
    const cost = rows.every(hasPrice) ? spendOf(rows) : null;
    const isMissed = rows.some((row) => row.missedBefore);
    return { start, end, distance, km, litres, cost, isMissed, used: divide(litres, km) };
  });
}

function partsOf(log) {
  const stops = stopsOf(log);
  const read = stops.filter(([row]) => hasReading(row));
  const fulls = read.filter((stop) => stop.some((row) => !row.isPartial));
  const tanks = stretchesBetween(fulls, stops, log).filter(({ isMissed }) => !isMissed);
  return { stops, tanks, steps: stretchesBetween(read, stops, log) };
}

const total = (tanks, key) => sum(tanks.map((tank) => tank[key]));
const averageOf = (tanks) => (tanks.length > 0 ? inAllUnits(total(tanks, 'km'), total(tanks, 'litres')) : null);

function costPerDistanceOf(tanks) {
  const priced = tanks.filter(({ cost }) => cost);
  return priced.length > 0 ? show(divide(total(priced, 'cost'), total(priced, 'distance')), 3) : null;
}

function yearlyOf(stops) {
  const counted = stops.slice(1).flatMap((stop, i) => {
    const days = (Date.parse(stop[0].date) - Date.parse(stops[i][0].date)) / 86_400_000;
    return stop.every((row) => hasPrice(row) && !row.missedBefore) ? [{ days, cost: spendOf(stop) }] : [];
  });
  const days = counted.reduce((all, step) => all + step.days, 0);
  return days >= 14 ? show(multiply(total(counted, 'cost'), [365n, BigInt(days)]), 2) : null;
}

function stepsOfEstimate({ tanks, steps }) {
  const since = steps.filter(({ end }) => tanks.length === 0 || reading(end) > reading(tanks.at(-1).end));
  const counted = since.filter(({ isMissed }) => !isMissed);
  return counted.length >= 5 ? counted : null;
}

/** Gives `expected` in the shape of the shared cases. */
export function referenceFigures(log) {
  const { stops, tanks, steps } = partsOf(log);
  const economyOf = (tank) => (tank ? inAllUnits(tank.km, tank.litres) : null);
  const estimated = stepsOfEstimate({ tanks, steps });
  return {
    latest: economyOf(tanks.at(-1)),
    average: averageOf(tanks),
    best: economyOf(tanks.findLast((tank) => !tanks.some((other) => less(other.used, tank.used)))),
    worst: economyOf(tanks.findLast((tank) => !tanks.some((other) => less(tank.used, other.used)))),
    costPerDistance: costPerDistanceOf(tanks),
    totalSpend: spendOf(log.fillUps) && showMoney(spendOf(log.fillUps)),
    yearly: yearlyOf(stops),
    distance: steps.length > 0 ? showDistance(between(steps[0].start, steps.at(-1).end)) : null,
    ...(estimated && { estimate: averageOf(estimated) }),
    tanks: tanks.map((tank) => ({ endOdometer: tank.end.odometer, ...economyOf(tank) })),
  };
}

function partsIn(log, name) {
  const { tanks, steps } = partsOf(log);
  const isWithin = ({ date }) => date.startsWith(name);
  const own = log.fillUps.filter(isWithin);
  const ended = steps.filter(({ end }) => isWithin(end));
  const apart = ended.filter(({ isMissed, start }) => isMissed && !isWithin(start));
  const distance = own.some(hasReading) ? subtract(total(ended, 'distance'), total(apart, 'distance')) : null;
  return { own, closed: tanks.filter(({ end }) => isWithin(end)), ended, apart, distance };
}

/** For a year such as "2026", a month such as "2026-03", or "" for all time. */
export function referencePeriod(log, name) {
  const { own, closed, apart, distance } = partsIn(log, name);
  const highest = distance && [
    own
      .filter(hasReading)
      .map(reading)
      .reduce((a, b) => (a > b ? a : b)),
    1_000_000n,
  ];
  return {
    volume: show(sum(own.map((row) => parse(row.volume))), 3),
    readings: distance && [show(subtract(highest, distance), 2), show(highest, 2)],
    spend: spendOf(own) && show(spendOf(own), 3),
    distance: distance && show(distance, 2),
    notLogged: apart.length > 0 ? [show(total(apart, 'distance'), 2), apart[0].start.date] : null,
    average: averageOf(closed),
    costPerDistance: costPerDistanceOf(closed),
  };
}

/** Several logs over one period and in one distance unit: each one's distance and cost per distance, and their wholes. */
export function referenceVehicles(logs, name, unit) {
  const each = logs.map((log) => {
    const { own, closed, ended, distance } = partsIn(log, name);
    const steps = ended.filter(({ isMissed }) => !isMissed);
    const priced = (closed.length > 0 || steps.length < 5 ? closed : steps).filter(({ cost }) => cost);
    return {
      rows: own.map((row) => ({ ...row, currency: log.currency })),
      distance: distance && divide(multiply(distance, parse(SIZE[log.distanceUnit])), parse(SIZE[unit])),
      cost: priced.length > 0 ? divide(total(priced, 'cost'), divide(total(priced, 'km'), parse(SIZE[unit]))) : null,
    };
  });
  const paid = each.flatMap(({ rows }) => rows).filter(hasPrice);
  const driven = each.filter(({ distance }) => distance);
  const spendIn = (symbol) => show(spendOf(paid.filter(({ currency }) => currency === symbol)), 3);
  return {
    each: each.map(({ distance, cost }) => [distance && show(distance, 6), cost && show(cost, 3)]),
    distance: driven.length > 0 ? show(total(driven, 'distance'), 6) : null,
    spend: Object.fromEntries(paid.map(({ currency }) => [currency, spendIn(currency)])),
  };
}

export function referenceEstimate(log) {
  const steps = stepsOfEstimate(partsOf(log));
  return steps && { average: averageOf(steps), costPerDistance: costPerDistanceOf(steps) };
}
