import type { Question } from '@/contexts/OverlayContext';
import type { Day } from '@/services/domain/days';
import { DISTANCE_UNITS, VOLUME_UNITS, type Units } from '@/services/domain/units';
import { DAY, READING } from '@/services/storage/fields';
import { TABLES } from '@/services/storage/tables';
import type { LostVehicle, Rescue } from '@/services/store/rescue';
import { UNIT_LABELS } from '@/utils/labels';
import type { Locale } from '@/utils/locale';
import { listed, shortName } from '@/utils/text';

import { countsText } from './backups';

/** Nothing in a fill-up says what its numbers are in, so only the driver can. */
export function lostUnitsQuestion({ readable, fillUps }: LostVehicle, locale: Locale): Question<Units> {
  const last = fillUps
    .filter(({ date, odometer, volume }) => DAY.isValid(date) && READING.isValid(odometer) && READING.isValid(volume))
    .pop();
  const which = readable.name ? `“${shortName(readable.name)}”` : 'A vehicle';
  const example =
    last &&
    ` The last, on ${locale.date(last.date!)}, is at ${locale.digits(last.odometer!)} with a volume of ${locale.digits(last.volume!)}.`;
  const answers = (readable.distanceUnit ? [readable.distanceUnit] : DISTANCE_UNITS).flatMap((distanceUnit) =>
    (readable.volumeUnit ? [readable.volumeUnit] : VOLUME_UNITS).map((volumeUnit) => ({
      key: { distanceUnit, volumeUnit },
      label: `${UNIT_LABELS[distanceUnit]} and ${UNIT_LABELS[volumeUnit]}`,
    })),
  );
  return {
    title: 'Which units did it use?',
    paragraphs: [
      {
        text: `${which} has lost its details, but not its ${locale.count(fillUps.length, 'fill-up')}.${example ?? ''} You can set its name and currency afterwards.`,
      },
    ],
    answers,
  };
}

const MOST_GAPS_NAMED = 3;

function gapText({ after, before }: Rescue['gaps'][number], locale: Locale): string {
  const [from, to] = [after, before].map((day) => day && locale.date(day as Day));
  return from && to ? `between ${from} and ${to}` : from ? `after ${from}` : `before ${to}`;
}

/** What a rescue holds, and what may be missing from it. */
export function describeRescue(
  { records, mayBeMissing, gaps }: Rescue,
  copiedOn: Day | null,
  locale: Locale,
): string[] {
  const contents = countsText((table) => records[table].length, locale);
  const holds = copiedOn
    ? `The copy of ${locale.date(copiedOn)}, with what can still be read, gives ${contents}.`
    : `${contents} can still be read.`;
  if (mayBeMissing.length === 0) return [holds, 'Nothing seems to be missing.'];
  const nouns = listed(mayBeMissing.map((table) => `${TABLES[table].noun.toLowerCase()}s`));
  const places = [...new Set(gaps.map((gap) => gapText(gap, locale)))];
  const where = places.length > MOST_GAPS_NAMED ? `in ${locale.count(places.length, 'place')}` : listed(places);
  return [
    holds,
    `Some ${nouns} ${copiedOn ? 'from after that copy ' : ''}may be missing.`,
    ...(mayBeMissing.includes('fillUps')
      ? [
          `${where ? `Look for fill-ups ${where}. ` : ''}A tank with a possible gap is marked as missed, and left out of your economy.`,
        ]
      : []),
  ];
}
