import { t } from '@lingui/core/macro';

import { convertOdometer, convertVolume } from '@/domain/log/conversion';
import { ofVehicle, type Records, type Vehicle, type VehicleDraft } from '@/domain/log/records';
import { exact, toDecimal, whole, type Decimal } from '@/domain/numbers/decimal';
import { historyOf } from '@/services/store/derive';
import { createFormats } from '@/utils/formats';
import type { Locale } from '@/utils/locale';
import { sentences } from '@/utils/text';

import type { Question } from './question';

/** Stored amounts to show the effect on. Each is absent if the vehicle has no amount of that kind. */
function samplesOf(records: Records, before: Vehicle, after: VehicleDraft) {
  const { stops, readings } = historyOf(records, before.id);
  const latest = (readings[readings.length - 1] ?? stops[stops.length - 1])?.newest;
  const reminders = ofVehicle(records.reminders, before.id);
  const [reading] = ofVehicle(records.services, before.id).flatMap(({ odometer }) => odometer ?? []);
  const [interval] = reminders.flatMap(({ intervalDistance }) => intervalDistance ?? []);
  return {
    odometer: latest?.odometer ?? reading ?? (interval ? toDecimal(whole(interval)) : null),
    volume: latest?.volume ?? (after.capacityTypedIn ? null : after.tankCapacity),
  };
}

/** Null when no stored amount is in a unit that changed. */
export function unitChangeQuestion(
  records: Records,
  before: Vehicle,
  after: VehicleDraft,
  locale: Locale,
): Question<'convert' | 'reinterpret'> | null {
  const { odometer, volume } = samplesOf(records, before, after);
  const [from, to] = [createFormats(locale, before), createFormats(locale, after)];
  const effects: { was: string; converted: string; reread: string }[] = [];
  const addEffect = (kind: 'distance' | 'volume', amount: Decimal, converted: Decimal) =>
    effects.push({
      was: from[kind](exact(amount)),
      converted: to[kind](exact(converted)),
      reread: to[kind](exact(amount)),
    });

  if (odometer && before.distanceUnit !== after.distanceUnit) {
    addEffect('distance', odometer, convertOdometer(odometer, before, after));
  }
  if (volume && before.volumeUnit !== after.volumeUnit) {
    addEffect('volume', volume, convertVolume(volume, before.volumeUnit, after.volumeUnit));
  }
  if (effects.length === 0) return null;

  const outcome = (key: 'converted' | 'reread') =>
    effects.map(({ was, [key]: becomes }) => t`${{ before: was }} becomes ${{ after: becomes }}.`);
  return {
    title: t`Convert what you have logged?`,
    paragraphs: [
      {
        heading: t`Convert the numbers`,
        text: sentences(...outcome('converted'), t`Your economy and what you paid stay the same.`),
      },
      {
        heading: t`Reinterpret them`,
        text: sentences(...outcome('reread'), t`Choose this if the unit was wrong all along.`),
      },
    ],
    answers: [
      { key: 'convert', label: t`Convert`, look: 'primary' },
      {
        key: 'reinterpret',
        label: t({ message: 'Reinterpret', comment: 'Keep the stored numbers, and change only their unit.' }),
      },
    ],
  };
}
