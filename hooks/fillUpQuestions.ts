import type { Answer, Question } from '@/contexts/OverlayContext';
import { exact } from '@/services/domain/decimal';
import type { FillUp } from '@/services/domain/records';
import type { EconomyUnit } from '@/services/domain/units';
import type { Warning } from '@/services/domain/warnings';
import type { Formats } from '@/utils/formats';

function describe(warning: Warning, formats: Formats, unit: EconomyUnit): { heading: string; text: string } {
  switch (warning.kind) {
    case 'overCapacity':
      return {
        heading: 'Over tank capacity',
        text: `${formats.volume(warning.volume)} is more than the tank’s ${formats.volume(warning.capacity)}.`,
      };
    case 'duplicate':
      return {
        heading: 'Possible duplicate',
        text: `Another fill-up is at ${formats.distance(warning.odometer)}. The two will count as one stop.`,
      };
    case 'jump':
      return {
        heading: 'Odometer jump',
        text: `This is ${formats.distance(warning.distance)} past the previous fill-up. Check for an extra digit, or turn on “Missed a fill-up”.`,
      };
    case 'tankTooGood':
    case 'tankTooBad': {
      const [tank, usual] = [formats.economy(warning.tank, unit), formats.economy(warning.usual, unit)];
      const verdict =
        warning.kind === 'tankTooGood'
          ? `far better than your usual ${usual.text}. Was the tank not filled to the top, or was a fill-up not logged?`
          : `far worse than your usual ${usual.text}. The previous fill-up may have been partial.`;
      return { heading: 'Unusual tank', text: `${tank.text} is ${verdict}` };
    }
    case 'unusualPrice':
      return {
        heading: 'Unusual price',
        text: `${formats.unitPrice(warning.price)} is far from your usual ${formats.unitPrice(warning.usual)}. Check the decimal mark, and whether you entered a price per unit or a total.`,
      };
  }
}

/** Each key is the switch that the answer turns on. */
const MARKS: Answer<'isPartial' | 'missedBefore'>[] = [
  { key: 'isPartial', label: 'Mark as partial' },
  { key: 'missedBefore', label: 'Mark as missed' },
];

export function warningsQuestion(
  warnings: readonly Warning[],
  formats: Formats,
  unit: EconomyUnit,
): Question<'save' | 'isPartial' | 'missedBefore'> {
  return {
    title: 'Check this fill-up',
    paragraphs: warnings.map((warning) => describe(warning, formats, unit)),
    answers: [
      ...(warnings.some(({ kind }) => kind === 'tankTooGood') ? MARKS : []),
      { key: 'save', label: 'Save anyway', look: 'primary' },
    ],
    dismiss: 'Go back',
  };
}

export function clearMarkQuestion(marked: FillUp, formats: Formats): Question<'clear' | 'keep'> {
  const which = `${formats.date(marked.date)}, at ${formats.distance(exact(marked.odometer))}`;
  return {
    title: 'Is this the missed fill-up?',
    paragraphs: [
      {
        text: `The next fill-up (${which}) is marked “Missed a fill-up”. If nothing else is missing, clear the mark and its tank counts again.`,
      },
    ],
    answers: [
      { key: 'clear', label: 'Clear the mark', look: 'primary' },
      { key: 'keep', label: 'Keep the mark' },
    ],
    dismiss: 'Go back',
  };
}
