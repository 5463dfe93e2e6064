import { t } from '@lingui/core/macro';

import { countEnteredAfter } from '@/services/domain/backupNeed';
import { isDay, type Day } from '@/services/domain/days';
import { exact, toDecimal, type Exact } from '@/services/domain/decimal';
import { jumpBetween } from '@/services/domain/doubts';
import type { Fix } from '@/services/domain/fixes';
import type { History } from '@/services/domain/history';
import type { OpenDoubts } from '@/services/domain/openDoubts';
import {
  findClash,
  matchConvertedOdometer,
  odometerAfterTrip,
  previousReading,
  usuallyFillsPartly,
} from '@/services/domain/placement';
import { enteredPriceOf, unitPriceOf, wasByMoney, type Purchase } from '@/services/domain/price';
import { ratioOf } from '@/services/domain/ratio';
import type { FillUp, Identity, Vehicle } from '@/services/domain/records';
import { odometerOf } from '@/services/domain/stops';
import { TEXT_LIMITS } from '@/services/domain/validation';
import type { Formats } from '@/utils/formats';
import type { Locale } from '@/utils/locale';

import { ignoreErrors, readDay, readNumber, readText, shownAs, type FormReader, type ReportError } from './fields';
import { createPurchaseRules, type PurchaseValues } from './purchaseRules';

export interface FillUpValues extends PurchaseValues {
  odometer: string;
  /** An empty odometer is meant. */
  hasNoReading: boolean;
  isPartial: boolean;
  missedBefore: boolean;
  note: string;
}

export interface FillUpDraft {
  readonly fillUp: FillUp;
  /** Its price is odd, and the driver has said in the field that it is meant. */
  readonly isPriceMeant: boolean;
}

/** What the form needs to know of the vehicle that the fill-up is for. */
export interface FormLogbook {
  readonly vehicle: Pick<Vehicle, 'id' | 'currency' | 'distanceUnit' | 'volumeUnit'>;
  readonly currencyCode: string | null;
  readonly history: History;
  readonly doubts: OpenDoubts;
  readonly locale: Locale;
  readonly formats: Formats;
}

interface Options {
  identity: Identity;
  /** It may belong to another vehicle, from which it is being moved. */
  stored: FillUp | undefined;
  /** What can be read of a damaged fill-up that is being entered again. */
  remains?: Partial<FillUp>;
  logbook: FormLogbook;
  /** When the log was recovered, if its newest fill-ups may have been lost. */
  newestLostAt?: string | null;
  today: () => Day;
}

/** The Fill-up editor's rules: what its fields start as, and how they are read. */
export function createFillUpForm({ identity, remains, logbook, newestLostAt, today, ...options }: Options) {
  const { vehicle, history, locale, formats } = logbook;
  const start = options.stored ?? remains;
  const stored = options.stored?.vehicleId === vehicle.id ? options.stored : undefined;
  const shownOdometer = start?.odometer ? shownAs(exact(start.odometer), 'odometer', locale) : undefined;
  const purchase = createPurchaseRules({ id: identity.id, start, logbook, today });

  const startsPartial = !start && usuallyFillsPartly(history);
  const startsMissed =
    !start && !!newestLostAt && history.fillUps.length > 0 && countEnteredAfter(history.fillUps, newestLostAt) === 0;
  const defaults: FillUpValues = {
    ...purchase.defaults,
    odometer: shownOdometer?.text ?? '',
    hasNoReading: start?.odometer === null,
    isPartial: start?.isPartial ?? startsPartial,
    missedBefore: (stored ?? remains)?.missedBefore ?? startsMissed,
    note: start?.note ?? '',
  };

  function readOdometer(text: string, report: ReportError): Exact | undefined {
    if (text.trim() === '')
      return report([t`Enter a number`, t`If you don’t have it, choose “No reading”.`].join('\n'));
    const typed = readNumber(text, 'odometer', locale, report, shownOdometer);
    return typed === undefined || text === shownOdometer?.text ? typed : matchConvertedOdometer(history, typed);
  }

  /** A fill-up that stays where and when it was is not checked, since a restored log need not be in order. */
  function clashAt(date: string | undefined, odometer: Exact | null | undefined): FillUp | undefined {
    if (odometer === undefined || odometer === null || !date || !isDay(date)) return undefined;
    const isUnmoved = stored && date === stored.date && odometer === odometerOf(stored);
    return isUnmoved ? undefined : findClash(history, { date, odometer }, stored);
  }

  /** All but the purchase and the note. */
  const readPlace: FormReader<FillUpValues, Omit<FillUp, keyof Purchase | 'note'>> = (values, errorOn) => {
    const date = readDay(values.date, today(), errorOn('date'), start?.date);
    const odometer = values.hasNoReading ? null : readOdometer(values.odometer, errorOn('odometer'));
    const clash = clashAt(date, odometer);
    if (clash) {
      const other = t`The fill-up on ${{ date: formats.date(clash.date) }} is at ${{ distance: formats.distance(exact(clash.odometer!)) }}.`;
      return errorOn('odometer')([t`Odometer must increase with date`, other].join('\n'));
    }
    if (!date || odometer === undefined) return undefined;
    return {
      ...identity,
      vehicleId: vehicle.id,
      date,
      odometer: odometer === null ? null : toDecimal(odometer),
      isPartial: values.isPartial,
      missedBefore: values.missedBefore,
      isConfirmed: stored?.isConfirmed ?? false,
    };
  };

  /** All that decides its tank, as soon as that has been typed. */
  function readUnpriced(values: FillUpValues): FillUp | undefined {
    const [place, bought] = [readPlace(values, ignoreErrors), purchase.readUnpriced(values)];
    return place && bought && { ...place, ...bought, note: null };
  }

  const read: FormReader<FillUpValues, FillUpDraft> = (values, errorOn) => {
    const place = readPlace(values, errorOn);
    const bought = purchase.read(values, errorOn);
    // An imported note may be longer, and can still be corrected.
    const max = Math.max(TEXT_LIMITS.note, start?.note?.length ?? 0);
    const note = readText(values.note, { max, stored: start?.note }, errorOn('note'));
    if (!place || !bought || note === undefined) return undefined;
    return { fillUp: { ...place, ...bought, note: note || null }, isPriceMeant: purchase.isPriceMeant(values) };
  };

  const previousOn = (date: string) => (isDay(date) ? previousReading(history, date, stored) : undefined);

  /** For an odometer reading that does not fit: the reading, the trip that it may be, and the fill-up that it clashes with. */
  function odometerHelp({ date, odometer: text }: Pick<FillUpValues, 'date' | 'odometer'>) {
    const odometer = readOdometer(text, ignoreErrors());
    if (odometer === undefined || !isDay(date)) return {};
    const previous = previousOn(date);
    const clash = clashAt(date, odometer);
    const isOdd = clash || (previous && jumpBetween(previous, { date, odometer }, vehicle.distanceUnit));
    const afterTrip = text !== defaults.odometer && odometerAfterTrip(odometer, previous?.odometer ?? 0);
    return {
      clash,
      misfit: isOdd ? { date, odometer } : undefined,
      trip: afterTrip && {
        label: t`Trip of ${{ distance: formats.distance(odometer) }}: ${{ reading: formats.distanceValue(afterTrip) }}`,
        odometer: shownAs(afterTrip, 'odometer', locale).text,
      },
    };
  }

  /** What a fix to this fill-up changes in the form. Its amounts are in the unit that the form is in. */
  function valuesAfter(fix: Exclude<Fix, { kind: 'delete' }>): Partial<FillUpValues> {
    const { kind, fields } = fix;
    if (kind === 'volumeUnit') return { volumeUnit: fix.unit };
    if (kind === 'odometer') return { odometer: shownAs(exact(fields.odometer!), 'odometer', locale).text };
    if (kind === 'volume') return { volume: shownAs(exact(fields.volume!), 'volume', locale).text };
    if (kind !== 'price') return kind === 'partial' ? { isPartial: true } : { missedBefore: true };
    const mended = { ...fix.fillUp, ...fields };
    if (wasByMoney(fix.fillUp)) return { unitPrice: formats.typedPrice(unitPriceOf(mended)!) };
    const chosen = { text: formats.typedPrice(ratioOf(enteredPriceOf(mended)!)), entry: mended.priceEntry };
    const { text: volume } = shownAs(exact(mended.volume), 'volume', locale);
    return { price: chosen.text, priceEntry: chosen.entry, chosenPrices: [chosen], volume };
  }

  return {
    defaults,
    stored,
    isNew: !start,
    startsPartial,
    startsMissed,
    purchase,
    read,
    readUnpriced,
    previousOn,
    odometerHelp,
    valuesAfter,
  };
}

export type FillUpForm = ReturnType<typeof createFillUpForm>;
