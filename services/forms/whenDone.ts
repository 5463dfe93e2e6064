import type { Service } from '@/domain/log/records';
import type { Day } from '@/domain/numbers/days';
import { toDecimal } from '@/domain/numbers/decimal';
import { odometerAt, type Readings } from '@/domain/service-book/serviceReadings';
import type { Locale } from '@/utils/locale';
import { readDay, readOptionalNumber, shownAs } from '@/utils/typedFields';

import type { FormReader } from './formReader';

export interface WhenDoneValues {
  date: string;
  odometer: string;
}

export interface WhenDoneOptions {
  service: Service;
  readings: Readings;
  locale: Locale;
  today: () => Day;
}

/** The rules for a service's date and reading, in its own editor or its reminder's. */
export function whenDoneFields({ service, readings, locale, today }: WhenDoneOptions) {
  const reading = odometerAt(service, readings);
  const shown = reading === null ? undefined : shownAs(reading, 'odometer', locale);
  const defaults: WhenDoneValues = { date: service.date, odometer: shown?.text ?? '' };

  /** Only a reminder by distance has a use for a reading that the driver did not give. */
  const reader =
    (needsReading: boolean): FormReader<WhenDoneValues, Service> =>
    (values, errorOn) => {
      const date = readDay(values.date, today(), errorOn('date'), service.date);
      const typed = readOptionalNumber(values.odometer, 'odometer', locale, errorOn('odometer'), shown);
      if (!date || typed === undefined) return undefined;
      const isUntouched = values.odometer === defaults.odometer;
      // Moving the date back past a fill-up makes a reading taken from the log wrong, so the one in the field is stored
      // instead.
      const isBackDated = date < service.date && readings.history.readings.some((stop) => date < stop.date);
      const isOutdated = isUntouched && service.borrowsOdometer && isBackDated;
      const odometer = typed === null || (isOutdated && !needsReading) ? null : toDecimal(typed);
      const entered = (!isUntouched || isOutdated) && { odometer, borrowsOdometer: false };
      return { ...service, date, isConfirmed: service.isConfirmed && isUntouched && date === service.date, ...entered };
    };

  return { defaults, reader };
}

/** With no reading of its own, a service takes the log's, unless it was done before the log began. */
export function borrowingIfBlank(service: Service, { history }: Readings, today: Day): Service {
  if (service.odometer !== null || service.borrowsOdometer) return service;
  return { ...service, borrowsOdometer: service.date >= (history.readings[0]?.date ?? today) };
}
