import { ONE, whole, type Exact } from '@/services/domain/decimal';
import type { Identity, Reminder, Service } from '@/services/domain/records';
import { TEXT_LIMITS } from '@/services/domain/validation';

import { readOptionalNumber, readText, shownAs, type FormReader } from './fields';
import { createServiceForm, type ServiceOptions, type ServiceValues } from './serviceForm';

/** With the date and odometer of its last service. */
export interface ReminderValues extends ServiceValues {
  title: string;
  intervalDistance: string;
  intervalMonths: string;
}

export interface ReminderDraft {
  readonly reminder: Reminder;
  readonly service: Service;
}

interface Options extends ServiceOptions {
  identity: Identity & Pick<Reminder, 'vehicleId'>;
  stored: Reminder | undefined;
}

const countOf = (amount: Exact | null) => (amount === null ? null : Number(BigInt(amount) / BigInt(ONE)));

/** The Reminder editor's rules: what its fields start as, and how they are read. */
export function createReminderForm({ identity, stored, ...serviceOptions }: Options) {
  const { locale } = serviceOptions;
  const lastService = createServiceForm(serviceOptions);
  const shownWhole = (count?: number | null) => (count ? shownAs(whole(count), 'interval', locale) : undefined);
  const shown = { distance: shownWhole(stored?.intervalDistance), months: shownWhole(stored?.intervalMonths) };
  const defaults: ReminderValues = {
    title: stored?.title ?? '',
    intervalDistance: shown.distance?.text ?? '',
    intervalMonths: shown.months?.text ?? '',
    ...lastService.defaults,
  };

  const read: FormReader<ReminderValues, ReminderDraft> = (values, errorOn) => {
    const titleRules = { max: TEXT_LIMITS.name, whenBlank: 'Enter a title', stored: stored?.title };
    const title = readText(values.title, titleRules, errorOn('title'));
    const onDistance = errorOn('intervalDistance');
    const distance = readOptionalNumber(values.intervalDistance, 'interval', locale, onDistance, shown.distance);
    const months = readOptionalNumber(values.intervalMonths, 'months', locale, errorOn('intervalMonths'), shown.months);
    const service = lastService.reader(distance !== null)(values, errorOn);
    if (distance === null && months === null) return onDistance('Enter a distance, a number of months, or both');
    if (title === undefined || distance === undefined || months === undefined || !service) return undefined;
    const reminder = { ...identity, title, intervalDistance: countOf(distance), intervalMonths: countOf(months) };
    return { reminder, service };
  };

  return { defaults, read };
}

export type ReminderForm = ReturnType<typeof createReminderForm>;
