import { plural, t } from '@lingui/core/macro';

import type { Doubt } from '@/domain/doubts/doubts';
import { doubtIn, sumWithoutDoubts } from '@/domain/doubts/openDoubts';
import { monthOf } from '@/domain/numbers/days';
import type { DistanceUnit, EconomyUnit, FuelUse } from '@/domain/numbers/units';
import type { RunningCosts } from '@/domain/service-book/runningCosts';
import { inDistanceUnit, type VehiclePeriod } from '@/domain/service-book/vehicleComparison';
import type { Logbook } from '@/services/store/derive';
import { createFormats, type Formats } from '@/utils/formats';
import { doubtLabel } from '@/wording/doubts';

export function unpricedNote(count: number, formats: Formats): string {
  const n = formats.integer(count);
  return plural(count, {
    one: `Spend leaves out ${n} fill-up with no price.`,
    other: `Spend leaves out ${n} fill-ups with no price.`,
  });
}

/** What a period's distance and spend leave out. `formats` are in the unit that it is shown in. */
export function periodNotes(one: VehiclePeriod, unit: DistanceUnit, { locale }: Logbook, formats: Formats): string[] {
  const { period } = one;
  const { notLogged, missedDistance } = inDistanceUnit(one, unit);
  const notes = [];
  if (notLogged) {
    const [distance, month] = [formats.distance(notLogged), locale.month(monthOf(period.notLogged!.since), 'long')];
    notes.push(t`Plus ${distance} not logged since ${month}.`);
  }
  if (missedDistance) {
    notes.push(
      t`Includes ${{ distance: formats.distance(missedDistance) }} with missed fill-ups, whose cost is not counted.`,
    );
  }
  if (period.spend !== null && period.unpriced > 0) notes.push(unpricedNote(period.unpriced, formats));
  return notes;
}

/** What a total is made of, where that is more than fuel. */
export function costPartsText(
  { fuel, services }: Pick<RunningCosts, 'fuel' | 'services'>,
  formats: Formats,
): string | undefined {
  if (services === 0) return undefined;
  return t`Fuel ${{ fuelCost: formats.money(fuel) }}, services ${{ serviceCost: formats.money(services) }}`;
}

/** A period of one vehicle, as a row writes it. */
export interface PeriodText {
  readonly title: string;
  readonly amounts: string;
  readonly spend: string | null;
  readonly costPerDistance: string | null;
  readonly notes: readonly string[];
  readonly doubt: Doubt | undefined;
  readonly average: FuelUse | null;
  readonly withoutDoubts: FuelUse | null | undefined;
  /** The vehicle's own, for its average. */
  readonly formats: Formats;
}

export function describePeriod(
  title: string,
  logbook: Logbook,
  one: VehiclePeriod,
  distanceUnit: DistanceUnit,
): PeriodText {
  const { vehicle, locale, doubts } = logbook;
  const { period, costs } = one;
  const formats = createFormats(locale, { ...vehicle, distanceUnit });
  const { distance, costPerDistance } = inDistanceUnit(one, distanceUnit);
  const isEmpty = period.fillUpCount === 0;
  const rate = costPerDistance && `${formats.costPerDistance(costPerDistance)}/${formats.distanceUnit}`;
  return {
    title,
    amounts: distance ? formats.distance(distance) : isEmpty ? t`No fill-ups` : t`No readings`,
    spend: costs.total !== null ? formats.money(costs.total) : isEmpty ? null : t`No prices`,
    costPerDistance: rate && period.estimate ? t`about ${rate}` : rate,
    notes: [
      costPartsText(costs, formats) ?? [],
      isEmpty || period.average
        ? []
        : period.estimate
          ? t`Estimated, with no full-to-full tank`
          : t`No full-to-full tank`,
      periodNotes(one, distanceUnit, logbook, formats),
    ].flat(),
    doubt: doubtIn(doubts, period),
    average: period.average ?? period.estimate,
    withoutDoubts: sumWithoutDoubts(period.tanks, doubts),
    formats: logbook.formats,
  };
}

export function spokenPeriod(text: PeriodText, unit: EconomyUnit): string {
  const { title, average, formats, amounts, spend, costPerDistance, notes, doubt } = text;
  const economy = average && formats.economy(average, unit).spoken;
  return [title, economy, amounts, spend, costPerDistance, ...notes, doubt && doubtLabel(doubt)]
    .filter(Boolean)
    .join(', ');
}
