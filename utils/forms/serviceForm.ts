import type { Day } from '@/services/domain/days';
import { toDecimal } from '@/services/domain/decimal';
import type { Service } from '@/services/domain/records';
import { odometerAt, type Readings } from '@/services/domain/serviceReadings';
import { TEXT_LIMITS } from '@/services/domain/validation';
import type { Locale } from '@/utils/locale';

import { readDay, readOptionalNumber, readText, shownAs, type FormReader } from './fields';

export interface ServiceValues {
  date: string;
  odometer: string;
  note: string;
}

export interface ServiceOptions {
  service: Service;
  readings: Readings;
  locale: Locale;
  today: () => Day;
}

/** The rules for a service's fields, in its own editor or its reminder's. */
export function createServiceForm({ service, readings, locale, today }: ServiceOptions) {
  const reading = odometerAt(service, readings);
  const shown = reading === null ? undefined : shownAs(reading, 'odometer', locale);
  const defaults: ServiceValues = { date: service.date, odometer: shown?.text ?? '', note: service.note ?? '' };

  /** A reminder by time alone has no use for a reading. By distance, it has nothing to count from without one. */
  const reader =
    (needsReading: boolean): FormReader<ServiceValues, Service> =>
    (values, errorOn) => {
      const date = readDay(values.date, today(), errorOn('date'), service.date);
      const typed = readOptionalNumber(values.odometer, 'odometer', locale, errorOn('odometer'), shown);
      const note = readText(values.note, { max: TEXT_LIMITS.note, stored: service.note }, errorOn('note'));
      const isUntouched = values.odometer === defaults.odometer;
      if (typed === null && needsReading && !(isUntouched && service.borrowsOdometer)) {
        return errorOn('odometer')('Enter the reading when this was done');
      }
      if (!date || typed === undefined || note === undefined) return undefined;
      // A borrowed reading says nothing of a day before the last fill-up. What the field shows then counts as entered.
      const isBackDated = date < service.date && readings.history.readings.some((stop) => date < stop.date);
      const isOutdated = isUntouched && service.borrowsOdometer && isBackDated;
      const odometer = typed === null || (isOutdated && !needsReading) ? null : toDecimal(typed);
      const entered = (!isUntouched || isOutdated) && { odometer, borrowsOdometer: false };
      const isConfirmed = service.isConfirmed && isUntouched && date === service.date;
      return { ...service, date, note: note || null, isConfirmed, ...entered };
    };

  return { defaults, reader };
}
