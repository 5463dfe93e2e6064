import type { Answer, Question } from '@/contexts/OverlayContext';
import { exact } from '@/services/domain/decimal';
import type { FillUp } from '@/services/domain/records';
import type { EconomyUnit, Run } from '@/services/domain/units';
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

type WarningAnswer = 'save' | 'isPartial' | 'missedBefore';

/** An answer other than `save` names the switch that it turns on. */
export function warningsQuestion(
  warnings: readonly Warning[],
  formats: Formats,
  unit: EconomyUnit,
): Question<WarningAnswer> {
  const answers: Answer<WarningAnswer>[] = [];
  const tooGood = warnings.find((warning) => warning.kind === 'tankTooGood');
  if (tooGood?.couldBePartial) answers.push({ key: 'isPartial', label: 'Mark as partial' });
  if (tooGood) answers.push({ key: 'missedBefore', label: 'Mark as missed' });
  return {
    title: 'Check this fill-up',
    paragraphs: warnings.map((warning) => describe(warning, formats, unit)),
    answers: [...answers, { key: 'save', label: 'Save anyway' }],
    dismiss: 'Go back',
  };
}

function nameOf(fillUp: FillUp, formats: Formats): string {
  return `${formats.date(fillUp.date)}, at ${formats.distance(exact(fillUp.odometer))}`;
}

export function clearMarkQuestion(
  marked: FillUp,
  tank: Run | null,
  formats: Formats,
  unit: EconomyUnit,
): Question<'clear' | 'keep'> {
  const outcome = tank ? ` Its tank then counts as ${formats.run(tank)}, ${formats.economy(tank, unit).text}.` : '';
  return {
    title: 'Is this the missed fill-up?',
    paragraphs: [
      {
        text: `The next fill-up (${nameOf(marked, formats)}) is marked “Missed a fill-up”. If nothing else is missing, clear the mark.${outcome}`,
      },
    ],
    answers: [
      { key: 'clear', label: 'Clear the mark', look: 'primary' },
      { key: 'keep', label: 'Keep the mark' },
    ],
    dismiss: 'Go back',
  };
}

export function deletionText(fillUp: FillUp, heirOfMark: FillUp | undefined, formats: Formats): string {
  const mark = heirOfMark
    ? ' Its missed mark passes to the next fill-up.'
    : ' Turn on “Missed a fill-up” again when you log the next one.';
  return `${nameOf(fillUp, formats)}. Your figures will be worked out again without it.${fillUp.missedBefore ? mark : ''}`;
}
