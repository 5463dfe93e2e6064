import { isDay, type Day } from '@/services/domain/days';
import { exact, toDecimal, type Exact } from '@/services/domain/decimal';
import type { History } from '@/services/domain/history';
import {
  findClash,
  matchConvertedOdometer,
  odometerAfterTrip,
  previousPriced,
  previousReading,
  usuallyFillsPartly,
} from '@/services/domain/placement';
import { NO_PRICE, priceCeiling, unitPriceOf, type Purchase } from '@/services/domain/price';
import type { FillUp, Identity, Vehicle } from '@/services/domain/records';
import { odometerOf } from '@/services/domain/stops';
import { TEXT_LIMITS } from '@/services/domain/validation';
import type { Formats } from '@/utils/formats';
import { hundredthsSign, VOLUME_NOUNS } from '@/utils/labels';
import type { Locale } from '@/utils/locale';

import { ignoreErrors, readDay, readNumber, readText, shownAs, type FormReader, type ReportError } from './fields';
import { createPriceRules, type PriceValues } from './priceRules';

export interface FillUpValues extends PriceValues {
  date: string;
  odometer: string;
  /** An empty odometer is meant. */
  hasNoReading: boolean;
  volume: string;
  isPartial: boolean;
  missedBefore: boolean;
  note: string;
}

export interface FillUpDraft {
  readonly fillUp: FillUp;
  /** Its price per unit is impossible, and the driver has said in the field that it is meant. */
  readonly isPriceMeant: boolean;
}

interface Options {
  identity: Identity;
  stored: FillUp | undefined;
  /** What can be read of a damaged fill-up that is being entered again. */
  remains?: Partial<FillUp>;
  logbook: {
    vehicle: Pick<Vehicle, 'id' | 'currency' | 'volumeUnit'>;
    currencyCode: string | null;
    history: History;
    locale: Locale;
    formats: Formats;
  };
  today: () => Day;
}

/** The Fill-up editor's rules: what its fields start as, and how they are read. */
export function createFillUpForm({ identity, stored, remains, logbook, today }: Options) {
  const { vehicle, currencyCode, history, locale, formats } = logbook;
  const start = stored ?? remains;
  const shown = {
    odometer: start?.odometer ? shownAs(exact(start.odometer), 'odometer', locale) : undefined,
    volume: start?.volume && shownAs(exact(start.volume), 'volume', locale),
  };
  const lastPriced = previousPriced(history, start?.date ?? today(), identity.id);
  const price = createPriceRules({
    stored: start,
    previous: lastPriced ? unitPriceOf(lastPriced) : null,
    ceiling: priceCeiling(currencyCode, vehicle.volumeUnit),
    symbol: vehicle.currency,
    hundredthsSign: hundredthsSign(currencyCode),
    volumeNoun: VOLUME_NOUNS[vehicle.volumeUnit],
    locale,
    formats,
  });

  const startsPartial = !start && usuallyFillsPartly(history);
  const defaults: FillUpValues = {
    date: start?.date ?? today(),
    odometer: shown.odometer?.text ?? '',
    hasNoReading: start?.odometer === null,
    volume: shown.volume?.text ?? '',
    price: price.storedText,
    priceEntry: (start ?? lastPriced)?.priceEntry ?? 'unit',
    priceAsTyped: '',
    isPartial: start?.isPartial ?? startsPartial,
    missedBefore: start?.missedBefore ?? false,
    note: start?.note ?? '',
  };

  function readOdometer(text: string, report: ReportError): Exact | undefined {
    if (text.trim() === '') return report('Enter a number\nIf you don’t have it, choose “No reading”.');
    const typed = readNumber(text, 'odometer', locale, report, shown.odometer);
    return typed === undefined || text === shown.odometer?.text ? typed : matchConvertedOdometer(history, typed);
  }

  /** A fill-up that stays where and when it was is not checked, since a restored log need not be in order. */
  function clashAt(date: string | undefined, odometer: Exact | null | undefined): FillUp | undefined {
    if (odometer === undefined || odometer === null || !date || !isDay(date)) return undefined;
    const isUnmoved = stored && date === stored.date && odometer === odometerOf(stored);
    return isUnmoved ? undefined : findClash(history, { date, odometer }, stored);
  }

  const readVolume = (text: string, report: ReportError) => readNumber(text, 'volume', locale, report, shown.volume);

  /** The volume and both prices, which can be shown before the odometer is known. */
  const readPurchase: FormReader<PriceValues & Pick<FillUpValues, 'volume'>, Purchase> = (values, errorOn) => {
    const volume = readVolume(values.volume, errorOn('volume'));
    const prices = price.read(values, volume, errorOn('price'));
    return prices && volume !== undefined ? { volume: toDecimal(volume), ...prices } : undefined;
  };

  /** All that decides its tank, which is everything but the price and the note. */
  const readUnpriced: FormReader<FillUpValues, FillUp> = (values, errorOn) => {
    const date = readDay(values.date, today(), errorOn('date'), start?.date);
    const odometer = values.hasNoReading ? null : readOdometer(values.odometer, errorOn('odometer'));
    const volume = readVolume(values.volume, errorOn('volume'));
    const clash = clashAt(date, odometer);
    if (clash) {
      const other = `The fill-up on ${formats.date(clash.date)} is at ${formats.distance(exact(clash.odometer!))}.`;
      return errorOn('odometer')(`Odometer must increase with date\n${other}`);
    }
    if (!date || odometer === undefined || volume === undefined) return undefined;
    return {
      ...identity,
      vehicleId: vehicle.id,
      date,
      odometer: odometer === null ? null : toDecimal(odometer),
      volume: toDecimal(volume),
      ...NO_PRICE,
      isPartial: values.isPartial,
      missedBefore: values.missedBefore,
      isConfirmed: stored?.isConfirmed ?? false,
      note: null,
    };
  };

  const read: FormReader<FillUpValues, FillUpDraft> = (values, errorOn) => {
    const unpriced = readUnpriced(values, errorOn);
    const prices = price.read(values, readVolume(values.volume, ignoreErrors()), errorOn('price'));
    // An imported note may be longer, and can still be corrected.
    const max = Math.max(TEXT_LIMITS.note, start?.note?.length ?? 0);
    const note = readText(values.note, { max, stored: start?.note }, errorOn('note'));
    if (!unpriced || !prices || note === undefined) return undefined;
    return { fillUp: { ...unpriced, ...prices, note: note || null }, isPriceMeant: price.isMeant(values) };
  };

  const previousOn = (date: string) => (isDay(date) ? previousReading(history, date, stored) : undefined);

  /** Ways out of an odometer reading that does not fit: the trip that it may be, and the fill-up that it clashes with. */
  function odometerHelp({ date, odometer: text }: Pick<FillUpValues, 'date' | 'odometer'>) {
    const odometer = readOdometer(text, ignoreErrors());
    const afterTrip =
      odometer !== undefined &&
      text !== defaults.odometer &&
      odometerAfterTrip(odometer, previousOn(date)?.odometer ?? 0);
    return {
      clash: clashAt(date, odometer),
      trip: afterTrip && {
        label: `Trip of ${formats.distance(odometer)}: ${formats.distanceValue(afterTrip)}`,
        odometer: shownAs(afterTrip, 'odometer', locale).text,
      },
    };
  }

  return {
    defaults,
    stored,
    isNew: !start,
    startsPartial,
    read,
    readUnpriced,
    readPurchase,
    readVolume,
    price,
    previousOn,
    odometerHelp,
  };
}

export type FillUpForm = ReturnType<typeof createFillUpForm>;
