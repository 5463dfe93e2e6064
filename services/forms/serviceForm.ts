import type { Currency } from '@/domain/log/currencies';
import { byId, isSameText, type Reminder, type Service } from '@/domain/log/records';
import { exact, toMoney, type Money } from '@/domain/numbers/decimal';
import { ratioOf, round } from '@/domain/numbers/ratio';
import { areOfOneRenewal, renewalBy } from '@/domain/service-book/renewals';
import type { Formats } from '@/utils/formats';
import { readText } from '@/utils/typedFields';
import { readTypedPrice } from '@/utils/typedNumber';

import type { FormReader, ReportError } from './formReader';
import { borrowingIfBlank, whenDoneFields, type WhenDoneOptions, type WhenDoneValues } from './whenDone';

export interface ServiceValues extends WhenDoneValues {
  title: string;
  cost: string;
  note: string;
  /** The reminder that was last chosen among the suggestions. */
  chosenId: string;
  restartsReminder: boolean;
}

interface Options extends WhenDoneOptions {
  /** The vehicle's. */
  reminders: readonly Reminder[];
  formats: Formats;
  currency: Currency;
}

/** The Service editor's rules: what its fields start as, and how they are read. */
export function createServiceForm({ reminders, formats, currency, ...options }: Options) {
  const { service, readings, locale, today } = options;
  const stored = byId(readings.services, service.id);
  const whenDone = whenDoneFields(options);
  const defaults: ServiceValues = {
    ...whenDone.defaults,
    title: service.title,
    cost: service.cost === null ? '' : formats.typedPrice(ratioOf(exact(service.cost))),
    note: service.note ?? '',
    chosenId: service.reminderId ?? '',
    restartsReminder: !stored || stored.reminderId !== null,
  };

  /** The one that was chosen, while the title still names it or what it was; or else one with this title. */
  function reminderNamedBy({ title, chosenId }: Pick<ServiceValues, 'title' | 'chosenId'>): Reminder | undefined {
    const chosen = byId(reminders, chosenId);
    const names = (name: string | undefined) => !!name && title.toLowerCase().includes(name.toLowerCase());
    if (chosen && (names(chosen.title) || names(stored?.title))) return chosen;
    return reminders.find((other) => isSameText(other.title, title.trim()));
  }

  /** A small correction of its date leaves a renewal as it was. */
  function renewalOf(edited: Service, reminder: Reminder | undefined) {
    if (!reminder) return null;
    const isKept = stored?.reminderId === reminder.id && areOfOneRenewal(stored.date, edited.date, reminder);
    return isKept ? stored.renewedUntil : renewalBy(edited, reminder, readings.services);
  }

  function readCost(text: string, report: ReportError): Money | null | undefined {
    if (text === defaults.cost) return service.cost;
    if (text.trim() === '') return null;
    const typed = readTypedPrice(text, { symbols: currency.symbols, isPerUnit: false, kind: 'cost' }, locale);
    if ('error' in typed) {
      return report(
        typed.error === 'hundredths in a total'
          ? { code: 'costInHundredths' }
          : { code: 'badNumber', kind: 'cost', ...typed },
      );
    }
    const places = Math.max(formats.moneyPlaces, 2);
    if (typed.otherValue !== null && (typed.isSeparatorUnclear || typed.otherValue > typed.value) && places < 3) {
      return report({ code: 'unclearCost', asThousands: typed.otherValue });
    }
    const isTooFine = round(ratioOf(typed.value), places) !== typed.value;
    return isTooFine ? report({ code: 'costTooFine', places }) : toMoney(typed.value);
  }

  const read: FormReader<ServiceValues, Service> = (values, errorOn) => {
    const title = readText(values.title, 'title', errorOn('title'), stored?.title);
    const reminder = values.restartsReminder ? reminderNamedBy(values) : undefined;
    const needsReading = !!reminder?.intervalDistance;
    const dated = whenDone.reader(needsReading)(values, errorOn);
    const cost = readCost(values.cost, errorOn('cost'));
    const note = readText(values.note, 'note', errorOn('note'), service.note);
    if (title === undefined || !dated || cost === undefined || note === undefined) return undefined;

    const edited = { ...dated, title, cost, note: note || null, reminderId: reminder?.id ?? null };
    const isSameOccasion = stored?.date === edited.date && stored.reminderId === edited.reminderId;
    if (isSameOccasion && values.odometer === defaults.odometer) return edited;
    return {
      ...(needsReading ? borrowingIfBlank(edited, readings, today()) : edited),
      renewedUntil: renewalOf(edited, reminder),
    };
  };

  return { defaults, read, reminderNamedBy };
}

export type ServiceForm = ReturnType<typeof createServiceForm>;
