import { blankService, byId, servicesOf, type Identity, type Reminder, type Service } from '@/domain/log/records';
import type { Day } from '@/domain/numbers/days';
import { toDecimal } from '@/domain/numbers/decimal';
import type { CountdownContext } from '@/domain/service-book/reminders';
import { renewalOn, type Renewal } from '@/domain/service-book/renewals';
import { currentOdometer } from '@/domain/service-book/serviceReadings';
import { put, remove } from '@/services/storage/changes';
import { followedBy, type Edit } from '@/services/store/edit';

/** `lastDone` is the service that its editor showed. A fixed date that is given afresh stands, whatever had moved it on. */
export function saveReminder(
  { reminder, keepsRenewals }: { reminder: Reminder; keepsRenewals: boolean },
  lastDone?: Service,
): Edit {
  return ({ services }) => {
    const edited = lastDone ? [lastDone] : [];
    const renewals = servicesOf(services, reminder).filter(
      ({ id, renewedUntil }) => renewedUntil && id !== lastDone?.id,
    );
    const rows = keepsRenewals ? edited : [...renewals, ...edited].map((row) => ({ ...row, renewedUntil: null }));
    return [put('reminders', [reminder]), put('services', rows)];
  };
}

/** For a new reminder that counts from services which the history already has. */
export function saveWithServices(reminder: Reminder, services: readonly Service[]): Edit {
  return () => [
    put('reminders', [reminder]),
    put(
      'services',
      services.map((row) => ({ ...row, reminderId: reminder.id })),
    ),
  ];
}

/** For a reminder whose last service is not known after all. */
export function saveWithoutServices(reminder: Reminder, fate: 'keep' | 'delete'): Edit {
  return ({ services }) => {
    const own = servicesOf(services, reminder);
    return [
      put('reminders', [reminder]),
      fate === 'keep'
        ? put(
            'services',
            own.map((row) => ({ ...row, reminderId: null, renewedUntil: null })),
          )
        : remove('services', ...own.map(({ id }) => id)),
    ];
  };
}

/** Its services stay. */
export function deleteReminder(id: string): Edit {
  return () => [remove('reminders', id)];
}

/** A blank service at the current odometer. With no fill-up to borrow that from, it has the highest reading entered, if any. */
export function atCurrentOdometer(service: Service, context: CountdownContext): Service {
  if (context.history.readings.length > 0) return { ...service, borrowsOdometer: true };
  const reading = currentOdometer(context);
  return { ...service, odometer: reading === null ? null : toDecimal(reading) };
}

/** Whether a service is that day’s Mark done, with no cost, note or reading added since. */
function isBare(service: Service, { id, title }: Reminder, day: Day): boolean {
  const { reminderId, date, borrowsOdometer, note, cost } = service;
  return reminderId === id && date === day && service.title === title && borrowsOdometer && !note && !cost;
}

/** What a service on that day could do to a fixed date, if it takes the place of the day's plain Mark done. */
export function renewalAmong(
  services: readonly Service[],
  reminder: Reminder,
  day: Day,
  ownId?: string,
): Renewal | null {
  return renewalOn(
    day,
    reminder,
    services.filter((other) => other.id !== ownId && !isBare(other, reminder, day)),
  );
}

/** Pressing Mark done twice on one day leaves one service. `renewedUntil` is where it moves a fixed date to. */
export function markDone(identity: Identity, reminderId: string, today: Day, renewedUntil: Day | null = null): Edit {
  return (records) => {
    const reminder = byId(records.reminders, reminderId);
    if (!reminder) return [];
    const { vehicleId, title } = reminder;
    return saveService({
      ...blankService(identity, vehicleId, today),
      reminderId,
      title,
      borrowsOdometer: true,
      renewedUntil,
    })(records);
  };
}

/** A service replaces that day’s plain Mark done of its reminder, and keeps any renewal that the Mark done made. */
export function saveService(service: Service): Edit {
  return ({ reminders, services }) => {
    const reminder = byId(reminders, service.reminderId);
    const bare = reminder && services.find((other) => other.id !== service.id && isBare(other, reminder, service.date));
    if (!bare) return [put('services', [service])];
    return [
      remove('services', bare.id),
      put('services', [{ ...service, renewedUntil: bare.renewedUntil ?? service.renewedUntil }]),
    ];
  };
}

/** With the other reminders' services that were done at the same visit. */
export function saveVisit(service: Service, alongWith: readonly Service[]): Edit {
  return [service, ...alongWith]
    .map(saveService)
    .reduce((first, next) => followedBy(first, next), deleteAlongWith(service.id));
}

function deleteAlongWith(id: string): Edit {
  return ({ services }) => [
    remove('services', ...services.filter(({ visitId }) => visitId === id).map((row) => row.id)),
  ];
}

/** And whatever was done along with it. */
export function deleteService(id: string): Edit {
  return followedBy(deleteAlongWith(id), () => [remove('services', id)]);
}
