import type { Question } from '@/contexts/OverlayContext';
import { convertOdometer, convertVolume } from '@/services/domain/conversion';
import { exact, type Decimal } from '@/services/domain/decimal';
import type { Vehicle } from '@/services/domain/records';
import { createFormats } from '@/utils/formats';
import type { Locale } from '@/utils/locale';

/** Stored amounts to show the effect on. Each is absent if the vehicle has no amount of that kind. */
export interface Samples {
  odometer: Decimal | undefined;
  volume: Decimal | undefined;
}

/** Null when no stored amount is in a unit that changed. */
export function unitChangeQuestion(
  before: Vehicle,
  after: Vehicle,
  { odometer, volume }: Samples,
  locale: Locale,
): Question<'convert' | 'reinterpret'> | null {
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
  if (volume && before.volumeUnit !== after.volumeUnit)
    addEffect('volume', volume, convertVolume(volume, before, after));
  if (effects.length === 0) return null;

  const outcome = (key: 'converted' | 'reread') =>
    effects.map((effect) => `${effect.was} becomes ${effect[key]}`).join(', and ');
  return {
    title: 'Convert what you have logged?',
    paragraphs: [
      {
        heading: 'Convert the numbers',
        text: `${outcome('converted')}. Your economy and what you paid stay the same.`,
      },
      { heading: 'Reinterpret them', text: `${outcome('reread')}. Choose this if the unit was wrong all along.` },
    ],
    answers: [
      { key: 'convert', label: 'Convert', look: 'primary' },
      { key: 'reinterpret', label: 'Reinterpret' },
    ],
  };
}
