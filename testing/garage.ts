import { NO_PRICE } from '@/domain/log/price';

import { fillUp, records, reminder, service, vehicle } from './records';

const at = (id: string, minute: number) => ({ id, createdAt: `2026-03-01T08:${10 + minute}:00.000Z` });

/** Two vehicles that between them use every field of version 1. Its fixtures open as exactly this. */
export const GARAGE = records({
  activeVehicleId: 'bike',
  vehicles: [
    vehicle({ ...at('car', 0), currency: '€', tankCapacity: '45.5' }),
    vehicle({
      ...at('bike', 1),
      name: 'Roter Blitz 🏍️',
      type: 'motorcycle',
      distanceUnit: 'mi',
      volumeUnit: 'galUK',
      economyUnit: 'mpgUK',
      currency: '£',
    }),
  ],
  fillUps: [
    fillUp('2026-03-01', 10000, 40, at('f1', 2)),
    fillUp('2026-03-08', '10200.5', '10.25', {
      ...at('f2', 3),
      isPartial: true,
      totalCost: '18.00',
      note: 'It\'s "só" wet\ntoday',
    }),
    fillUp('2026-03-15', 10500, '19.75', { ...at('f3', 4), pricePerUnit: '1.509' }),
    fillUp('2026-04-05', 11600, 38, { ...at('f4', 5), missedBefore: true }),
    fillUp('2026-03-02', '6213.711922', '2.199692', { ...at('f5', 6), vehicleId: 'bike', pricePerUnit: '8.182962' }),
  ],
  reminders: [
    reminder({ ...at('r1', 7), intervalMonths: 12 }),
    reminder({ ...at('r2', 8), vehicleId: 'bike', title: 'Inspection', intervalDistance: null, intervalMonths: 24 }),
  ],
});

/** With every field that version 2 adds. Its fixtures hold exactly this. */
export const GARAGE_2 = {
  ...GARAGE,
  fillUps: [
    ...GARAGE.fillUps,
    fillUp('2026-04-12', 12100, 31, { ...at('f6', 9), ...NO_PRICE }),
    fillUp('2026-04-19', 12600, 12, { ...at('f7', 10), isConfirmed: true }),
  ],
  services: [
    ...GARAGE.services,
    service({
      ...at('s1', 11),
      reminderId: 'r1',
      date: '2026-03-10',
      odometer: '10300',
      note: '5W-30',
      isConfirmed: true,
    }),
    service({ ...at('s2', 12), reminderId: 'r1', date: '2026-04-20', odometer: null, borrowsOdometer: true }),
  ],
};

/** With every field that version 3 adds. Its database fixture holds exactly this, and its backup all but the settings. */
export const GARAGE_3 = {
  ...GARAGE_2,
  vehicles: [...GARAGE_2.vehicles, vehicle({ ...at('sold', 13), name: '軽トラ', currency: '¥', isRetired: true })],
  fillUps: [
    ...GARAGE_2.fillUps,
    fillUp('2026-04-22', null, '8.5', at('f8', 14)),
    fillUp('2024-06-01', 88000, 20, { ...at('f9', 15), vehicleId: 'sold', totalCost: '3500' }),
  ],
  reminders: [
    ...GARAGE_2.reminders,
    reminder({
      ...at('r3', 16),
      title: 'Insurance',
      intervalDistance: null,
      intervalMonths: 12,
      isFixedDate: true,
      firstDueDate: '2026-04-30',
    }),
    reminder({ ...at('r4', 17), title: 'Timing belt', intervalDistance: 100000, firstDueOdometer: '90000' }),
  ],
  services: [
    ...GARAGE_2.services,
    service({
      ...at('s3', 18),
      reminderId: 'r3',
      title: 'Insurance',
      date: '2026-04-23',
      odometer: null,
      cost: '412.50',
      renewedUntil: '2027-04-30',
    }),
    service({ ...at('s4', 19), vehicleId: 'bike', title: 'Chain', date: '2026-04-24', odometer: '6300', cost: '0' }),
  ],
  lastBackupDate: '2026-04-21',
  backedUpUntil: '2026-03-01T08:20:00.000Z',
  backedUpBeyond: 1,
  backupReminderFrom: 20,
};

/** With every field that version 4 adds. Its fixtures hold exactly these records. */
export const GARAGE_4 = {
  ...GARAGE_3,
  fillUps: [
    ...GARAGE_3.fillUps,
    fillUp('2026-04-26', 13100, '27.778', {
      ...at('f10', 20),
      priceEntry: 'both',
      pricePerUnit: '1.80',
      totalCost: '50.00',
      fuel: 'Super E10',
      station: 'Tankhof Süd',
    }),
    fillUp('2026-04-28', null, 14, { ...at('f11', 21), readingInFile: '133O0' }),
  ],
  reminders: [
    ...GARAGE_3.reminders,
    reminder({ ...at('r5', 22), title: 'Air filter', startDate: '2026-04-26', startOdometer: '13100' }),
  ],
  services: [
    ...GARAGE_3.services,
    service({ ...at('s5', 23), title: 'Yearly service', date: '2026-04-27', odometer: '13150', cost: '240.00' }),
    service({ ...at('s6', 24), visitId: 's5', reminderId: 'r1', date: '2026-04-27', odometer: '13150' }),
  ],
  deletedIds: ['f12'],
};
