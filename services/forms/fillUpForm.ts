import type { Fix } from '@/domain/doubts/fixes';
import { jumpBetween } from '@/domain/log/jumps';
import type { NameField } from '@/domain/log/names';
import {
  findClash,
  matchConvertedOdometer,
  odometerAfterTrip,
  previousReading,
  usuallyFillsPartly,
} from '@/domain/log/placement';
import type { Purchase } from '@/domain/log/price';
import type { FillUp, Identity } from '@/domain/log/records';
import { odometerOf } from '@/domain/log/stops';
import { addMonths, isDay, type Day } from '@/domain/numbers/days';
import { exact, toDecimal, type Exact } from '@/domain/numbers/decimal';
import type { VolumeUnit } from '@/domain/numbers/units';
import { namesOf, type Logbook } from '@/services/store/derive';
import { readDay, readNumber, readText, shownAs } from '@/utils/typedFields';

import { ignoreErrors, type FormReader, type ReportError } from './formReader';
import { afterAnswering, type PurchaseValues } from './priceRows';
import { isPriceAnswered, purchaseContext, purchaseDefaults, readPurchase, readVolume } from './purchase';

export interface FillUpValues extends PurchaseValues {
  /** Here so that changing it counts as a change to the form. */
  vehicleId: string;
  odometer: string;
  /** The driver has chosen "No reading". */
  hasNoReading: boolean;
  isPartial: boolean;
  missedBefore: boolean;
  note: string;
  station: string;
}

export interface FillUpDraft {
  readonly fillUp: FillUp;
  /** Its price is odd, and the driver has said in the field that it is meant. */
  readonly isPriceMeant: boolean;
}

interface Options {
  identity: Identity;
  /** It may belong to another vehicle, from which it is being moved. */
  stored: FillUp | undefined;
  /** What can be read of a damaged fill-up that is being entered again. */
  remains?: Partial<FillUp>;
  /** The unit of the vehicle that it is stored in. */
  storedUnit?: VolumeUnit;
  logbook: Logbook;
  today: () => Day;
}

/** The Fill-up editor's rules: what its fields start as, and how they are read. */
export function createFillUpForm({ identity, remains, logbook, today, ...options }: Options) {
  const { vehicle, history, locale } = logbook;
  const start = options.stored ?? remains;
  const stored = options.stored?.vehicleId === vehicle.id ? options.stored : undefined;
  const shownOdometer = start?.odometer ? shownAs(exact(start.odometer), 'odometer', locale) : undefined;
  const purchase = purchaseContext(identity.id, start, logbook, today);

  const startsPartial = !start && usuallyFillsPartly(history);
  const defaults: FillUpValues = {
    ...purchaseDefaults(
      start?.date ?? today(),
      (start ? start.fuel : namesOf(history, 'fuel')[0]?.name) ?? '',
      options.storedUnit ?? null,
      purchase,
    ),
    vehicleId: vehicle.id,
    odometer: shownOdometer?.text ?? '',
    hasNoReading: start?.odometer === null,
    isPartial: start?.isPartial ?? startsPartial,
    missedBefore: (stored ?? remains)?.missedBefore ?? false,
    note: start?.note ?? '',
    station: start?.station ?? '',
  };

  function readOdometer(text: string, report: ReportError): Exact | undefined {
    if (text.trim() === '') return report({ code: 'noOdometer' });
    const typed = readNumber(text, 'odometer', locale, report, shownOdometer);
    return typed === undefined || text === shownOdometer?.text ? typed : matchConvertedOdometer(history, typed);
  }

  /** A fill-up that stays where and when it was is not checked, since a restored log need not be in order. */
  function clashAt(date: string | undefined, odometer: Exact | null | undefined): FillUp | undefined {
    if (odometer === undefined || odometer === null || !date || !isDay(date)) return undefined;
    const isUnmoved = stored && date === stored.date && odometer === odometerOf(stored);
    return isUnmoved ? undefined : findClash(history, { date, odometer }, stored);
  }

  /** All but the purchase, the note and the names. */
  const readDetails: FormReader<FillUpValues, Omit<FillUp, keyof Purchase | 'note' | NameField>> = (
    values,
    errorOn,
  ) => {
    const date = readDay(values.date, today(), errorOn('date'), start?.date);
    const odometer = values.hasNoReading ? null : readOdometer(values.odometer, errorOn('odometer'));
    const clash = clashAt(date, odometer);
    if (clash) return errorOn('odometer')({ code: 'odometerClash', other: clash });
    if (!date || odometer === undefined) return undefined;
    return {
      ...identity,
      vehicleId: vehicle.id,
      date,
      odometer: odometer === null ? null : toDecimal(odometer),
      isPartial: values.isPartial,
      missedBefore: values.missedBefore,
      isConfirmed: stored?.isConfirmed ?? false,
      readingInFile: stored && odometer === odometerOf(stored) ? stored.readingInFile : null,
    };
  };

  /** All that decides its tank, as soon as that has been typed. */
  function readUnpriced(values: FillUpValues): FillUp | undefined {
    const [details, bought] = [readDetails(values, ignoreErrors), readVolume(values, purchase)];
    return details && bought && { ...details, ...bought, note: null, fuel: null, station: null };
  }

  const read: FormReader<FillUpValues, FillUpDraft> = (values, errorOn) => {
    const details = readDetails(values, errorOn);
    const bought = readPurchase(values, purchase, errorOn);
    const note = readText(values.note, 'note', errorOn('note'), start?.note);
    const [fuel, station] = (['fuel', 'station'] as const).map((field) =>
      readText(values[field], 'optionalName', errorOn(field), start?.[field]),
    );
    if (!details || !bought || note === undefined || fuel === undefined || station === undefined) return undefined;
    const texts = { note: note || null, fuel: fuel || null, station: station || null };
    return { fillUp: { ...details, ...bought, ...texts }, isPriceMeant: isPriceAnswered(values, purchase) };
  };

  const previousOn = (date: string) => (isDay(date) ? previousReading(history, date, stored) : undefined);

  /** For an odometer reading that does not fit: the reading, the trip that it may be, the fill-up that it clashes with, and a year in which it would not. */
  function odometerHelp({ date, odometer: text }: Pick<FillUpValues, 'date' | 'odometer'>) {
    const odometer = readOdometer(text, ignoreErrors());
    if (odometer === undefined || !isDay(date)) return {};
    const previous = previousOn(date);
    const clash = clashAt(date, odometer);
    const isOdd = clash || (previous && jumpBetween(previous, { date, odometer }, vehicle.distanceUnit));
    const afterTrip = text !== defaults.odometer && odometerAfterTrip(odometer, previous?.odometer ?? 0);
    const otherYears = clash ? [addMonths(date, 12), addMonths(date, -12)] : [];
    return {
      clash,
      likelyDate: otherYears.find((day) => day <= today() && previousOn(day) && !clashAt(day, odometer)),
      misfit: isOdd ? { date, odometer } : undefined,
      trip: afterTrip && { distance: odometer, odometer: afterTrip, text: shownAs(afterTrip, 'odometer', locale).text },
    };
  }

  /** What a fix to this fill-up changes in the form. Its amounts are in the unit that the form is in. */
  function valuesAfter(fix: Exclude<Fix, { kind: 'delete' }>, values: FillUpValues): Partial<FillUpValues> {
    const { kind, fields } = fix;
    if (kind === 'volumeUnit') return { volumeUnit: fix.unit };
    if (kind === 'date') return { date: fields.date! };
    if (kind === 'odometer') return { odometer: shownAs(exact(fields.odometer!), 'odometer', locale).text };
    if (kind === 'volume') return { volume: shownAs(exact(fields.volume!), 'volume', locale).text };
    if (kind !== 'price') return kind === 'partial' ? { isPartial: true } : { missedBefore: true };
    const mended = { ...fix.fillUp, ...fields };
    const row = mended.priceEntry === 'total' ? 'total' : 'unit';
    const amount = exact(row === 'total' ? mended.totalCost! : mended.pricePerUnit!);
    return afterAnswering(row, { row, amount, isInHundredths: false }, values, purchase);
  }

  return {
    defaults,
    stored,
    isNew: !start,
    startsPartial,
    purchase,
    read,
    readUnpriced,
    previousOn,
    odometerHelp,
    valuesAfter,
  };
}

export type FillUpForm = ReturnType<typeof createFillUpForm>;
