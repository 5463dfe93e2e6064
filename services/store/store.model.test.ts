import * as fc from 'fast-check';

import { DISTANCE_UNITS, ECONOMY_UNITS, VOLUME_UNITS } from '@/domain/numbers/units';
import { writeBackup } from '@/services/storage/backupFormat';
import { readRecords } from '@/services/storage/repository';
import { meetBackup } from '@/services/transfer/backup/meetBackup';
import { readBackup } from '@/services/transfer/backup/read';
import { DATABASES } from '@/testing/databases';
import { GARAGE_2 as GARAGE } from '@/testing/garage';
import { adding } from '@/testing/imports';
import { asBackup, AWKWARD_TEXTS, fillUp, inIdOrder, reminder, service, vehicle } from '@/testing/records';

import * as everything from './edits/everything';
import * as fillUpEdits from './edits/fillUps';
import * as reminderEdits from './edits/reminders';
import * as vehicleEdits from './edits/vehicles';
import { Store } from './store';

const edits = { ...everything, ...fillUpEdits, ...reminderEdits, ...vehicleEdits };

// Few ids, so that adds, edits and deletes often meet, and some name a vehicle that is gone.
const vehicleId = fc.constantFrom('car', 'bike', 'van');
const text = fc.constantFrom(...AWKWARD_TEXTS);
const vehicles = fc
  .record({
    id: vehicleId,
    name: text,
    distanceUnit: fc.constantFrom(...DISTANCE_UNITS),
    volumeUnit: fc.constantFrom(...VOLUME_UNITS),
  })
  .map(vehicle);
const fillUps = fc
  .tuple(
    fc.nat(6),
    fc.record({
      id: fc.constantFrom('f1', 'f2', 'f3', 'f4', 'f5', 'f6'),
      vehicleId,
      note: text,
      isPartial: fc.boolean(),
      missedBefore: fc.boolean(),
      isConfirmed: fc.boolean(),
    }),
  )
  .map(([stop, fields]) => fillUp('2026-03-01', 10000 + stop * 250, 20.125, fields));
const reminderId = fc.constantFrom('r1', 'r2', 'r3');

const edit = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.tuple(vehicles, fc.constantFrom('convert', 'reinterpret')).map((args) => edits.saveVehicle(...args)),
  },
  { weight: 5, arbitrary: fillUps.map((row) => edits.saveFillUp(row)) },
  {
    weight: 2,
    arbitrary: fc.tuple(fillUps, fc.boolean()).map(([{ id }, leavesGap]) => edits.deleteFillUp(id, { leavesGap })),
  },
  fc
    .record({ id: reminderId, vehicleId, title: text })
    .map((fields) =>
      edits.saveReminder(
        { reminder: reminder(fields) },
        service({ reminderId: fields.id, vehicleId: fields.vehicleId }),
      ),
    ),
  reminderId.map((id) => edits.saveService(service({ reminderId: id }))),
  fc.constantFrom(...GARAGE.services).map(({ id }) => edits.deleteService(id)),
  fc.array(fillUps).map((rows) => adding(rows.map((row) => ({ ...row, id: `imported ${row.createdAt}` })))),
  fillUps.map((row) => edits.confirmFillUps([row])),
  fc.constant(edits.dismissBackupReminder),
  fc.constant((records) =>
    edits.joinLog(
      meetBackup(GARAGE, records, new Map(GARAGE.vehicles.map(({ id }) => [id, { converts: true }]))).additions,
    )(records),
  ),
  reminderId.map(edits.deleteReminder),
  vehicleId.map(edits.deleteVehicle),
  vehicleId.map(edits.chooseVehicle),
  fc.tuple(vehicleId, fc.constantFrom(...ECONOMY_UNITS)).map((args) => edits.saveEconomyUnit(...args)),
  fc.constantFrom(edits.replaceEverything(GARAGE), edits.replaceEverything(GARAGE), edits.deleteEverything),
);

const step = fc.record({
  overlapping: fc.array(edit, { minLength: 1, maxLength: 3 }),
  failsFirst: fc.constantFrom(false, false, false, true),
  reopens: fc.constantFrom(false, false, true),
});

/** What the screens would hold after each step, and how each write ended. */
async function play(kind, steps) {
  const database = await DATABASES[kind]();
  let repository = await database.open();
  let store = await Store.open(async () => repository);
  await store.commit(edits.replaceEverything(GARAGE));
  const trace = [];
  for (const { overlapping, failsFirst, reopens } of steps) {
    if (failsFirst) database.failNextWrite();
    const outcomes = await Promise.allSettled(overlapping.map((one) => store.commit(one)));
    const { records } = store;
    trace.push({ records, outcomes: outcomes.map(({ status }) => status) });
    if (reopens) {
      await repository.close();
      repository = await database.open();
    }
    const reread = await Store.open(async () => repository);
    expect(reread.records).toEqual(records);
    if (reopens) store = reread;
  }
  return trace;
}

test('random use never tells the two repositories apart, and always leaves something that can be restored', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 20 }), async (steps) => {
      const trace = await play('sqlite', steps);
      expect(trace).toEqual(await play('memory', steps));
      const { records } = trace.at(-1);
      const restored = await readBackup({ size: 0, bytes: async () => Buffer.from(writeBackup(records)) });
      expect(asBackup(restored.records)).toEqual(asBackup(records));
    }),
    { seed: 8, numRuns: 100 },
  );
});

test.each(Object.keys(DATABASES))('in %s, any edit followed by its undo restores the records', async (kind) => {
  let undone = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(edit, { minLength: 8, maxLength: 15 }), async (all) => {
      const repository = await (await DATABASES[kind]()).open();
      const store = await Store.open(async () => repository);
      await store.commit(edits.replaceEverything(GARAGE));
      for (const one of all) {
        const before = inIdOrder(store.records);
        const undo = await store.commit(one).catch(() => null);
        if (!undo) continue;
        const redo = await store.commit(undo);
        expect([inIdOrder(store.records), inIdOrder(await readRecords(repository))]).toEqual([before, before]);
        if (redo) await store.commit(redo);
        undone++;
      }
    }),
    { seed: 9, numRuns: 100 },
  );
  expect(undone).toBeGreaterThan(500);
});
