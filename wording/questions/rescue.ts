import { msg, plural, t } from '@lingui/core/macro';

import type { Day } from '@/domain/numbers/days';
import { DISTANCE_UNITS, VOLUME_UNITS, type Units } from '@/domain/numbers/units';
import type { LostVehicle, Rescue } from '@/services/recovery/rescue';
import { DAY, NOT_NEGATIVE } from '@/services/storage/fields';
import type { Locale } from '@/utils/locale';
import { sentences, shortName } from '@/utils/text';
import { translated } from '@/utils/translated';
import { listed, unitsText } from '@/wording/labels';

import { countsText } from './backups';
import type { Question } from './question';

/** Nothing in a fill-up says what its numbers are in, so only the driver can. */
export function lostUnitsQuestion({ readable, fillUps }: LostVehicle, locale: Locale): Question<Units> {
  const last = fillUps
    .filter(
      ({ date, odometer, volume }) =>
        DAY.isValid(date) && NOT_NEGATIVE.isValid(odometer) && NOT_NEGATIVE.isValid(volume),
    )
    .pop();
  const [count, n, name] = [fillUps.length, locale.integer(fillUps.length), shortName(readable.name ?? '')];
  const loss = name
    ? plural(count, {
        one: `“${name}” has lost its details, but not its ${n} fill-up.`,
        other: `“${name}” has lost its details, but not its ${n} fill-ups.`,
      })
    : plural(count, {
        one: `A vehicle has lost its details, but not its ${n} fill-up.`,
        other: `A vehicle has lost its details, but not its ${n} fill-ups.`,
      });
  const example =
    last &&
    t`The last, on ${{ date: locale.date(last.date!) }}, is at ${{ reading: locale.digits(last.odometer!) }} with a volume of ${{ volume: locale.digits(last.volume!) }}.`;
  const answers = (readable.distanceUnit ? [readable.distanceUnit] : DISTANCE_UNITS).flatMap((distanceUnit) =>
    (readable.volumeUnit ? [readable.volumeUnit] : VOLUME_UNITS).map((volumeUnit) => ({
      key: { distanceUnit, volumeUnit },
      label: unitsText({ distanceUnit, volumeUnit }),
    })),
  );
  return {
    title: t`Which units did it use?`,
    paragraphs: [
      {
        text: sentences(loss, example, t`You can set its name and currency afterwards.`),
      },
    ],
    answers,
  };
}

const MOST_GAPS_NAMED = 3;

const KINDS = translated({
  vehicles: msg`vehicles`,
  fillUps: msg`fill-ups`,
  reminders: msg`reminders`,
  services: msg`services`,
});

function gapText({ after, before }: Rescue['gaps'][number], locale: Locale): string {
  const [from, to] = [after, before].map((day) => day && locale.date(day as Day));
  if (!from) return t`Look for fill-ups before ${{ date: to! }}.`;
  return to ? t`Look for fill-ups between ${from} and ${to}.` : t`Look for fill-ups after ${{ date: from }}.`;
}

/** What a rescue holds, and what may be missing from it. */
export function describeRescue(
  { records, mayBeMissing, gaps }: Rescue,
  copiedOn: Day | null,
  locale: Locale,
): string[] {
  const contents = countsText((table) => records[table].length, locale);
  const holds = copiedOn
    ? t`The copy of ${{ date: locale.date(copiedOn) }}, with what can still be read, gives ${{ records: contents }}.`
    : t`${{ records: contents }} can still be read.`;
  if (mayBeMissing.length === 0) return [holds, t`Nothing seems to be missing.`];
  const kindsOfRecord = listed(mayBeMissing.map((table) => KINDS[table]));
  const missing = copiedOn
    ? t`Some ${kindsOfRecord} from after that copy may be missing.`
    : t`Some ${kindsOfRecord} may be missing.`;
  if (!mayBeMissing.includes('fillUps')) return [holds, missing];
  const places = [...new Set(gaps.map((gap) => gapText(gap, locale)))];
  const [count, n] = [places.length, locale.integer(places.length)];
  const where =
    count > MOST_GAPS_NAMED
      ? [plural(count, { one: `Look for fill-ups in ${n} place.`, other: `Look for fill-ups in ${n} places.` })]
      : places;
  return [
    holds,
    missing,
    sentences(...where, t`A tank with a possible gap is marked as missed, and left out of your economy.`),
  ];
}
