import type { Day } from '@/services/domain/days';
import { toDecimal } from '@/services/domain/decimal';
import type { Identity, Reminder, Service } from '@/services/domain/records';
import type { CountdownContext } from '@/services/domain/reminders';
import { currentOdometer } from '@/services/domain/serviceReadings';
import { put, remove } from '@/services/storage/changes';

import { EditRefusedError, type Edit } from '../edit';

/** `service` is its last one, which its editor shows. */
export function saveReminder(reminder: Reminder, service: Service): Edit {
  return () => [put('reminders', [reminder]), put('services', [service])];
}

export function deleteReminder(id: string): Edit {
  return () => [remove('reminders', id)];
}

/** A service today, at the vehicle's current reading. */
function serviceToday(identity: Identity, reminderId: string, today: Day): Service {
  return {
    ...identity,
    reminderId,
    date: today,
    odometer: null,
    borrowsOdometer: true,
    isConfirmed: false,
    note: null,
  };
}

/** What a new reminder starts from. With no reading to borrow from, it has the highest reading entered, if any. */
export function firstService(identity: Identity, reminderId: string, context: CountdownContext): Service {
  const service = serviceToday(identity, reminderId, context.today);
  if (context.history.readings.length > 0) return service;
  const reading = currentOdometer(context);
  return { ...service, odometer: reading === null ? null : toDecimal(reading), borrowsOdometer: false };
}

/** It takes the place of an earlier Mark done of the same day that has not been added to. */
export function markDone(identity: Identity, reminderId: string, today: Day): Edit {
  const isRepeat = (other: Service) =>
    other.reminderId === reminderId && other.date === today && other.borrowsOdometer && other.note === null;
  return ({ services }) => [
    ...services.filter(isRepeat).map(({ id }) => remove('services', id)),
    put('services', [serviceToday(identity, reminderId, today)]),
  ];
}

export function saveService(service: Service): Edit {
  return () => [put('services', [service])];
}

export function deleteService({ id, reminderId }: Service): Edit {
  return ({ services }) => {
    if (services.some((other) => other.reminderId === reminderId && other.id !== id)) return [remove('services', id)];
    throw new EditRefusedError('A reminder needs one service to count from. Correct this one, or delete the reminder.');
  };
}
