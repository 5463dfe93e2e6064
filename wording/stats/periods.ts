import { plural, t } from '@lingui/core/macro';

import type { Doubt } from '@/domain/doubts/doubts';
import { doubtIn, tankDoubtIn } from '@/domain/doubts/openDoubts';
import { ALL_TIME, type Period } from '@/domain/figures/periods';
import { inDistanceUnit } from '@/domain/figures/vehicleComparison';
import { monthOf } from '@/domain/numbers/days';
import type { DistanceUnit, EconomyUnit, FuelUse } from '@/domain/numbers/units';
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

/** What a period's distance and spend leave out. */
export function periodNotes(
  { vehicle, locale }: Logbook,
  period: Period,
  distanceUnit = vehicle.distanceUnit,
): string[] {
  const formats = createFormats(locale, { ...vehicle, distanceUnit });
  const { notLogged } = inDistanceUnit({ vehicle, period }, distanceUnit);
  const notes = [];
  if (notLogged) {
    const [distance, month] = [formats.distance(notLogged), locale.month(monthOf(period.notLogged!.since), 'long')];
    notes.push(t`Plus ${distance} not logged since ${month}.`);
  }
  if (period.spend !== null && period.unpriced > 0) {
    notes.push(unpricedNote(period.unpriced, formats));
  }
  return notes;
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
  readonly isAverageInDoubt: boolean;
  /** The vehicle's own, for its average. */
  readonly formats: Formats;
}

export function describePeriod(
  title: string,
  logbook: Logbook,
  period: Period,
  distanceUnit: DistanceUnit,
): PeriodText {
  const { vehicle, locale, doubts } = logbook;
  const formats = createFormats(locale, { ...vehicle, distanceUnit });
  const { distance, costPerDistance } = inDistanceUnit({ vehicle, period }, distanceUnit);
  const estimate = period.name === ALL_TIME && !period.average ? logbook.figures.estimate : null;
  const isEmpty = period.fillUpCount === 0;
  return {
    title,
    amounts: distance ? formats.distance(distance) : isEmpty ? t`No fill-ups` : t`No readings`,
    spend: period.spend !== null ? formats.money(period.spend) : isEmpty ? null : t`No prices`,
    costPerDistance: costPerDistance && `${formats.costPerDistance(costPerDistance)}/${formats.distanceUnit}`,
    notes: [
      ...(isEmpty || period.average ? [] : [estimate ? t`Estimated economy` : t`No full-to-full tank`]),
      ...periodNotes(logbook, period, distanceUnit),
    ],
    doubt: doubtIn(doubts, period),
    average: period.average ?? estimate,
    isAverageInDoubt: tankDoubtIn(doubts, period) !== undefined,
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
