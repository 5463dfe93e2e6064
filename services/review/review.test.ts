import * as fc from 'fast-check';

import { findClash } from '@/domain/log/placement';
import { exact } from '@/domain/numbers/decimal';
import { createFillUpForm } from '@/services/forms/fillUpForm';
import { followedBy } from '@/services/store/edit';
import { confirmFillUps, deleteFillUp, mendFillUp, saveFillUp } from '@/services/store/edits/fillUps';
import { adding } from '@/testing/imports';
import { english, metric } from '@/testing/locales';
import { logsNamedBy } from '@/testing/logFiles';
import { fillUp, records, vehicle, weekly } from '@/testing/records';
import { labelFix } from '@/wording/doubts';

import { commonFixes } from './commonCauses';
import { fixesThatFit } from './fittingFixes';
import { doubtsCreated, reviewSave, stateAfter, stateOf } from './review';

const stateWith = (fillUps, car = {}) => stateOf(records({ vehicles: [vehicle(car)], fillUps }), 'car', english);
const steady = (count) => weekly(...Array(count).fill(30));
const economies = ({ logbook: { history, formats } }) =>
  history.tanks.map((tank) => formats.economy(tank, 'l100km').value);
const marks = ({ records: { fillUps } }) => fillUps.flatMap((row) => (row.missedBefore ? [row.odometer] : []));

/** What the dialog would list before this is saved, and the fixes that it would offer. */
function asked(fillUps, row, car) {
  const before = stateWith(fillUps, car);
  const after = stateAfter(before, saveFillUp(row));
  const { warnings, doubts } = reviewSave(before, after, row);
  return [
    [...warnings, ...doubts].map(({ kind }) => kind),
    fixesThatFit(after, doubts, row, 'L').map((fix) => labelFix(fix, row, metric)),
  ];
}
const next = (...args) => fillUp('2026-03-29', ...args);

describe('before a save', () => {
  test('over capacity is more than 10% over', () => {
    const kinds = (volume, tankCapacity) => asked([], next(0, volume), { tankCapacity })[0];
    expect([kinds(55, '50'), kinds(55.001, '50'), kinds(999, null)]).toEqual([[], ['overCapacity'], []]);
  });

  test('a shared odometer is a possible duplicate', () => {
    expect(asked(weekly(40), fillUp('2026-03-01', '10000.0', 5))[0]).toEqual(['duplicate']);
  });

  test('all come together, but not for an edit that changes no figure', () => {
    const odd = next(99000, 90, { pricePerUnit: '180' });
    const car = { tankCapacity: '50', currency: '£' };
    expect(asked(steady(4), odd, car)[0]).toEqual(['overCapacity', 'jump', 'impossibleTank', 'impossiblePrice']);
    expect(asked([...steady(4), odd], { ...odd, note: 'Checked', date: '2026-03-28' }, car)[0]).toEqual([]);
  });

  test.each([
    [
      '1150 for 11500 on one day',
      [10000, 10500, 11000].map((odometer) => next(odometer, 30)),
      next(1150, 30),
      ['belowSameDay', 'jump', 'impossibleTank'],
      [],
    ],
    [
      '4970 back-dated before 50,000',
      [next(50000, 30)],
      fillUp('2026-03-22', 4970, 30),
      ['jump', 'impossibleTank'],
      [],
    ],
    [
      '11900 after today’s 12000',
      [...steady(4), next(12000, 30)],
      next(11900, 30),
      ['belowSameDay', 'unusualTank'],
      [],
    ],
    [
      'a third tank of half the fuel',
      steady(3),
      next(11500, 15),
      ['unusualTank'],
      ['Mark as partial', 'Mark as missed'],
    ],
    [
      '50,000.04 after 50,000',
      [next(50000, 30)],
      next('50000.04', 10),
      ['impossibleTank'],
      ['Mark Mar 29, 2026, at 50,000 km, as partial'],
    ],
    ['120000 for 12000 a week later', steady(4), next(120000, 30), ['jump', 'impossibleTank'], ['It was 12,000 km']],
    [
      '120000, marked missed',
      steady(4),
      next(120000, 30, { missedBefore: true }),
      ['jump'],
      ['It was 12,000 km', 'It was 20,000 km'],
    ],
    [
      '135000 for 13500, marked missed, months later',
      steady(4),
      fillUp('2026-12-01', 135000, 30, { missedBefore: true }),
      ['jump'],
      ['It was 13,000 km', 'It was 13,500 km', 'It was 15,000 km', 'It was 35,000 km'],
    ],
    [
      'a forgotten fill-up',
      steady(4),
      next(12500, 12, { totalCost: '59' }),
      ['unusualTank'],
      ['Mark as missed', 'Mark as partial', 'It was 12 US gal', 'It was 12 UK gal'],
    ],
    [
      'a long gap in the log',
      steady(4),
      fillUp('2026-09-01', 19000, 30),
      ['jump', 'impossibleTank'],
      ['Mark as missed'],
    ],
    ['a total of 1.80', steady(4), next(12000, 30, { totalCost: '1.80' }), ['unusualPrice'], ['It was $1.80 per L']],
    [
      'an extra digit months later',
      steady(4),
      fillUp('2026-12-01', 120000, 30),
      ['jump', 'impossibleTank'],
      ['It was 12,000 km'],
    ],
    [
      '4 L for 40',
      steady(4),
      next(12200, 4, { totalCost: '72' }),
      ['impossibleTank', 'unusualPrice'],
      ['It was 40 L', 'Mark as missed', 'Mark as partial', 'It was $0.72 per L', 'It was $7.20 in total'],
    ],
    ['300 L for 30', steady(4), next(12000, 300), ['unusualTank'], ['It was 30 L']],
    [
      'an exact duplicate',
      steady(4),
      fillUp('2026-03-22', 11500, 30),
      ['duplicate', 'unusualTank'],
      ['Keep only one of the two'],
    ],
    [
      'gallons at the pump',
      steady(4),
      next(12000, 8, { totalCost: '36' }),
      ['unusualTank'],
      ['Mark as partial', 'It was 8 US gal', 'It was 8 UK gal', 'Mark as missed'],
    ],
    ['10,300 km after 10,500 km on one day', [next(10000, 40), next(10500, 30)], next(10300, 18), ['belowSameDay'], []],
    [
      'a receipt from long before',
      steady(5),
      fillUp('2025-04-10', null, 29),
      ['longGap'],
      ['Mark Mar 1, 2026, at 10,000 km, as missed'],
    ],
    [
      'a third fill-up that shows the first one’s year to be wrong',
      [fillUp('2025-03-15', 11000, 30), fillUp('2026-03-22', 11500, 30)],
      next(12000, 30),
      ['wrongYear'],
      ['Change Mar 15, 2025 to Mar 15, 2026'],
    ],
  ])('%s is questioned', (_name, fillUps, row, kinds, fixes) => {
    expect(asked(fillUps, row)).toEqual([kinds, fixes]);
  });

  test('partial is not offered when another fill-up keeps its stop full', () => {
    const offered = (isPartial) => asked([...steady(4), next(12000, 6, { isPartial })], next(12000, 7))[1];
    expect([offered(true), offered(false)]).toEqual([['Mark as partial', 'Mark as missed'], ['Mark as missed']]);
  });
});

test.each([
  ['a full', steady(7), 5],
  [
    'a partial',
    [...steady(5), fillUp('2026-04-02', 12300, 18, { isPartial: true }), fillUp('2026-04-05', 12500, 12)],
    5,
  ],
])('deleting %s from the middle is in doubt, unless it is marked as missed', (_name, fillUps, index) => {
  const before = stateWith(fillUps);
  expect(doubtsCreated(before, stateAfter(before, deleteFillUp(fillUps[index].id)))).toMatchObject([
    { kind: 'unusualTank' },
  ]);
  const marked = stateAfter(before, deleteFillUp(fillUps[index].id, { leavesGap: true }));
  expect([economies(marked), marked.logbook.doubts.all]).toEqual([Array(4).fill('6.0'), []]);
});

test('a marked fill-up that is moved past another leaves one mark, at its gap', () => {
  const fillUps = steady(8).flatMap((row, i) => (i === 4 ? [] : { ...row, missedBefore: i === 5 }));
  const moved = (odometer, date) =>
    marks(stateAfter(stateWith(fillUps), saveFillUp({ ...fillUps[4], odometer, date })));
  expect([moved('14000', '2026-05-01'), moved('12600', '2026-04-05')]).toEqual([['13000'], ['12600']]);
});

test('changing the date of one payment moves the whole stop', () => {
  const payments = [next(12000, 20), next(12000, 10)];
  const { records: after } = stateAfter(
    stateWith([...steady(4), ...payments]),
    saveFillUp({ ...payments[0], date: '2026-03-28' }),
  );
  expect(after.fillUps.slice(3).map(({ date }) => date)).toEqual(['2026-03-22', '2026-03-28', '2026-03-28']);
});

describe('a confirmation', () => {
  const rows = weekly(40, 30, 30, 30, 30, 15, 30);
  const odd = { ...rows[5], isConfirmed: true };
  const confirmed = stateAfter(stateWith(rows), confirmFillUps([odd]));
  const inDoubt = (edit) => stateAfter(confirmed, edit).logbook.doubts.byFillUp.has(odd.id);

  test('outlasts a new note or date, and changes elsewhere', () => {
    const edits = [
      saveFillUp({ ...odd, note: 'Downhill', date: '2026-04-04' }),
      deleteFillUp(rows[0].id),
      saveFillUp({ ...rows[4], volume: '31' }),
    ];
    expect(edits.map(inDoubt)).toEqual([false, false, false]);
  });

  test('ends when its own numbers change, or its tank’s', () => {
    const edits = [
      saveFillUp({ ...odd, volume: '14' }),
      deleteFillUp(rows[4].id),
      mendFillUp(rows[4], { odometer: '11900' }),
      adding([fillUp('2026-04-01', 12100, 1, { isPartial: true })]),
    ];
    expect(edits.map(inDoubt)).toEqual([true, true, true, true]);
  });

  test('ends when only its tank’s volume changes, and the distance from the stop before stays', () => {
    expect(inDoubt(saveFillUp(fillUp('2026-04-01', null, 1)))).toBe(true);
  });

  test('outlasts a change to its own numbers that leaves the same doubt', () => {
    expect(inDoubt(saveFillUp({ ...odd, pricePerUnit: '1.90', totalCost: '28.50' }))).toBe(false);
  });

  test('is given with the save that it is for', () => {
    const again = { ...odd, volume: '14' };
    expect(inDoubt(followedBy(saveFillUp(again), confirmFillUps([again])))).toBe(false);
  });
});

test('one slip in a steady log, anywhere, by any route and in any order, is refused or in doubt', () => {
  const steadyLogs = fc
    .tuple(
      fc.integer({ min: 10_000, max: 400_000 }),
      fc.array(fc.tuple(fc.integer({ min: 450, max: 550 }), fc.integer({ min: 57, max: 63 })), {
        minLength: 5,
        maxLength: 16,
      }),
      fc.constantFrom(0, 7),
    )
    .map(([start, tanks, daysApart]) => {
      let odometer = start;
      return tanks.map(([distance, thirst], i) =>
        fillUp(
          new Date(Date.UTC(2026, 0, 1 + daysApart * i)).toISOString().slice(0, 10),
          (odometer += distance),
          ((distance * thirst) / 1000).toFixed(2),
        ),
      );
    });
  const SLIPS = {
    digitAdded: (row, at, digit) => ({
      ...row,
      odometer: row.odometer.slice(0, 1 + (at % 5)) + digit + row.odometer.slice(1 + (at % 5)),
    }),
    digitDropped: (row, at) => ({ ...row, odometer: row.odometer.slice(0, at % 5) + row.odometer.slice(1 + (at % 5)) }),
    priceTimes100: (row) => fillUp(row.date, row.odometer, row.volume, { id: row.id, pricePerUnit: '180' }),
    deleted: () => null,
  };
  const cases = steadyLogs.chain((log) =>
    fc.record({
      entered: fc.shuffledSubarray(log, { minLength: log.length }),
      log: fc.constant(log),
      index: fc.nat(log.length - 1),
      slip: fc.constantFrom(...Object.keys(SLIPS)),
      where: fc.tuple(fc.nat(4), fc.nat(9)),
      route: fc.constantFrom('add', 'edit', 'import'),
      currency: fc.constantFrom('$', 'kr'),
    }),
  );
  fc.assert(
    fc.property(cases, ({ log, entered, index, slip, where, route, currency }) => {
      const victim = log[slip === 'deleted' ? 1 + (index % (log.length - 2)) : index];
      const wrong = SLIPS[slip](victim, ...where);
      const withSlip = entered.flatMap((row) => (row === victim ? (wrong ?? []) : row));
      const save = (row) => ({ row, edit: saveFillUp(row) });
      const steps = {
        add: withSlip.map(save),
        edit: [...entered.map(save), wrong ? save(wrong) : { edit: deleteFillUp(victim.id) }],
        import: [{ edit: adding(withSlip) }],
      }[route];

      let state = stateWith([], { currency });
      for (const { row, edit } of steps) {
        const stored = state.records.fillUps.find(({ id }) => id === row?.id);
        const clash =
          row && findClash(state.logbook.history, { date: row.date, odometer: exact(row.odometer) }, stored);
        if (clash) return expect([row, clash]).toContain(wrong);
        state = stateAfter(state, edit);
      }
      expect(state.logbook.doubts.all).not.toEqual([]);
      expect(stateWith(log, { currency }).logbook.doubts.all).toEqual([]);
    }),
    { seed: 12, numRuns: 3000 },
  );
});

test('a receipt that is entered twice is questioned in either order, and the one with the reading is kept', () => {
  const [read, unread] = [next(12000, 31), fillUp('2026-03-28', null, 31)];
  expect(asked([...steady(4), read], unread)).toEqual([
    ['duplicate', 'unusualTank'],
    ['Keep only the one with a reading'],
  ]);
  expect(asked([...steady(4), unread], read)[1]).toEqual(['Keep only the one with a reading']);
});

test('a new date that moves a fill-up with no reading into another tank is questioned', () => {
  const log = [...weekly(40, 30, 30, 30, 30), fillUp('2026-04-12', 13000, 29)];
  const unread = fillUp('2026-04-05', null, 31);
  expect(asked(log, unread)[0]).toEqual([]);
  expect(asked([...log, unread], { ...unread, date: '2026-03-05' })[0]).toContain('unusualTank');
});

test('a first tank is measured against the estimate that it ends', () => {
  // 100 km on 2 L a week, and one full tank of 4 L.
  const rows = weekly(...Array(9).fill(2), 4).map((row, i) => ({
    ...row,
    odometer: String(100 * i),
    isPartial: i < 9,
  }));
  const after = (volume) => asked(rows, fillUp('2026-05-20', 1060, volume));
  expect([after(1.93), after(3.2)]).toEqual([
    [['unusualTank'], ['Mark as partial', 'Mark as missed']],
    [[], []],
  ]);
});

test('a confirmation is given only with all of its fill-up’s doubts in sight', () => {
  const stored = next(12000, 30, { pricePerUnit: '0.18' });
  const before = stateWith([...steady(4), stored]);
  const review = (edited) => reviewSave(before, stateAfter(before, saveFillUp(edited)), edited);
  expect(review({ ...stored, odometer: '12600' })).toMatchObject({
    confirms: true,
    doubts: [{ kind: 'unusualTank' }, { kind: 'unusualPrice' }],
  });
  expect(review({ ...stored, odometer: '12010' })).toMatchObject({ confirms: false, doubts: [] });
});

describe('doubts about most of a log', () => {
  const offered = (fillUps, car) => {
    const state = stateWith(fillUps, car);
    return state.logbook.doubts.widespread.map((sort) => [
      sort.about,
      ...commonFixes(state, sort).map((fix) => [
        fix.unit ?? fix.kind,
        stateAfter(state, fix.edit).logbook.doubts.all.length,
      ]),
    ]);
  };
  const priced = (fields) => steady(8).map(({ date, odometer }) => fillUp(date, odometer, 30, fields));

  test.each([
    ['another currency', priced({ pricePerUnit: '920' }), [['prices']]],
    ['pence', priced({ pricePerUnit: '142.9' }), [['prices', ['hundredths', 0], ['otherRow', 0]]]],
    ['gallons', priced({ pricePerUnit: '7.20' }), [['prices', ['otherRow', 0], ['galUS', 0], ['galUK', 0]]]],
    ['tanks in gallons', weekly(...Array(8).fill(3)), [['tanks', ['galUS', 0], ['galUK', 0]]]],
    ['partials that were never marked', weekly(9, 30, 10, 55, 12, 30, 60, 11, 30, 58), [['tanks', ['partial', 0]]]],
    ['three slips', weekly(9, 30, 10, 30, 30, 12, 30, 30, 11, 30), []],
  ])('%s', (_name, fillUps, expected) => {
    expect(offered(fillUps, { currency: '£' })).toEqual(expected);
  });

  test('the fix for pence treats each fill-up by the price that was entered', () => {
    const rows = priced({ pricePerUnit: '142.9' });
    rows[6] = fillUp(rows[6].date, rows[6].odometer, 30, { totalCost: '179.90' });
    rows[7] = fillUp(rows[7].date, rows[7].odometer, 30, { totalCost: '43.50' });
    const state = stateWith(rows, { currency: '£' });
    const [pence] = commonFixes(state, state.logbook.doubts.widespread[0]);
    const totals = stateAfter(state, pence.edit).records.fillUps.map(({ totalCost }) => totalCost);
    expect(totals.sort()).toEqual([...Array(6).fill('42.87'), '43.50', '53.97']);
  });
});

for (const log of logsNamedBy('FUEL_LOG_CHECKED_LOGS')) {
  test(`${log.name}, typed in order, raises no question`, () => {
    const { distanceUnit, volumeUnit } = log;
    let state = stateWith([], { distanceUnit, volumeUnit, currency: '¤' });
    let questions = 0;
    for (const [i, { date, odometer, volume, pricePerUnit, totalCost, ...marks }] of log.fillUps.entries()) {
      const identity = { id: `row ${i}`, createdAt: new Date(i * 1000).toISOString() };
      const form = createFillUpForm({ identity, logbook: state.logbook, today: () => '2030-01-01' });
      const price = totalCost ? { total: totalCost, typedRow: 'total' } : { unit: pricePerUnit, typedRow: 'unit' };
      const values = { ...form.defaults, date, odometer, volume, ...price, isPartial: false, ...marks };
      const { fillUp: row } = form.read(values, () => (message) => expect(message).toBe(''));
      const { warnings, doubts, confirms } = reviewSave(state, stateAfter(state, saveFillUp(row)), row);
      if (warnings.length + doubts.length > 0) questions++;
      state = stateAfter(state, followedBy(saveFillUp(row), confirmFillUps(confirms ? [row] : [])));
    }
    expect(questions).toBe(0);
  });
}
