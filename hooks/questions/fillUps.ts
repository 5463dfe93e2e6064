import type { Answer, Paragraph, Question } from '@/contexts/OverlayContext';
import type { Doubt } from '@/services/domain/doubts';
import { totalOf, unitPriceOf } from '@/services/domain/price';
import type { FillUp } from '@/services/domain/records';
import type { EconomyUnit, FuelUse } from '@/services/domain/units';
import type { Fix, Warning } from '@/services/store/review';
import { DOUBT_TITLES, explainDoubt, nameFillUp } from '@/utils/doubtText';
import type { Formats } from '@/utils/formats';

/** The fill-up being saved or deleted, and how to write about it. */
export interface Subject {
  readonly fillUp: FillUp;
  readonly formats: Formats;
  readonly unit: EconomyUnit;
}

function warningParagraph(warning: Warning, formats: Formats): Paragraph {
  return warning.kind === 'overCapacity'
    ? {
        heading: 'Over tank capacity',
        text: `${formats.volume(warning.volume)} is more than the tank’s ${formats.volume(warning.capacity)}.`,
      }
    : {
        heading: 'Possible duplicate',
        text: `Another fill-up is at ${formats.distance(warning.odometer)}. The two will count as one.`,
      };
}

function doubtParagraph(doubt: Doubt, { fillUp, formats, unit }: Subject): Paragraph {
  const where = doubt.fillUp.id === fillUp.id ? '' : `The fill-up of ${nameFillUp(doubt.fillUp, formats)}: `;
  return { heading: DOUBT_TITLES[doubt.kind], text: where + explainDoubt(doubt, formats, unit) };
}

export function labelFix({ kind, fillUp, fields }: Fix, formats: Formats): string {
  const mended = { ...fillUp, ...fields };
  switch (kind) {
    case 'partial':
      return 'Mark as partial';
    case 'missed':
      return 'Mark as missed';
    case 'previousPartial':
      return 'Mark the one before as partial';
    case 'delete':
      return 'Keep only the one with a reading';
    case 'total':
      return `It was ${formats.money(totalOf(mended)!)} in total`;
    case 'hundredths':
    case 'perUnit':
      return `It was ${formats.unitPrice(unitPriceOf(mended)!)}`;
  }
}

/** An answer other than `save` is the kind of a fix. */
export function saveQuestion(
  { warnings, doubts, fixes }: { warnings: readonly Warning[]; doubts: readonly Doubt[]; fixes: readonly Fix[] },
  subject: Subject,
): Question<Fix['kind'] | 'save'> {
  return {
    title: 'Check this fill-up',
    paragraphs: [
      ...warnings.map((warning) => warningParagraph(warning, subject.formats)),
      ...doubts.map((doubt) => doubtParagraph(doubt, subject)),
    ],
    answers: [
      ...fixes.map((fix) => ({ key: fix.kind, label: labelFix(fix, subject.formats) })),
      { key: 'save', label: 'Save anyway' },
    ],
    dismiss: 'Go back',
  };
}

const describeTank = (tank: FuelUse, { formats, unit }: Subject) =>
  `${formats.fuelUse(tank)}, ${formats.economy(tank, unit).text}`;

export function clearMarkQuestion(marked: FillUp, tank: FuelUse | null, subject: Subject): Question<'clear' | 'keep'> {
  const outcome = tank ? ` Its tank then counts as ${describeTank(tank, subject)}.` : '';
  return {
    title: 'Is this the missed fill-up?',
    paragraphs: [
      {
        text: `The fill-up of ${nameFillUp(marked, subject.formats)} is marked “Missed a fill-up”. If nothing else is missing, clear the mark.${outcome}`,
      },
    ],
    answers: [
      { key: 'clear', label: 'Clear the mark', look: 'primary' },
      { key: 'keep', label: 'Keep the mark' },
    ],
    dismiss: 'Go back',
  };
}

interface Deletion {
  readonly leavesGap: boolean;
  readonly hasSuccessor: boolean;
  /** What its tank becomes if it is simply deleted, and the doubts that this creates. */
  readonly remaining: FuelUse | null;
  readonly doubts: readonly Doubt[];
}

export function deleteQuestion(deletion: Deletion, subject: Subject): Question<'delete' | 'leaveGap'> {
  const { leavesGap, hasSuccessor, remaining, doubts } = deletion;
  const { fillUp, formats } = subject;
  const mark = hasSuccessor
    ? 'Its missed mark passes to the next fill-up.'
    : 'Turn on “Missed a fill-up” again when you log the next one.';
  const texts = [
    `${nameFillUp(fillUp, formats)}.`,
    fillUp.missedBefore && mark,
    leavesGap && remaining && `Without it, the tank would be ${describeTank(remaining, subject)}.`,
  ];
  const advice =
    'Delete it if it never happened. If it did, mark it as missed, and that tank is left out of your economy.';
  const plain: Answer<'delete'> = { key: 'delete', label: 'Delete' };
  const marking: Answer<'leaveGap'> = { key: 'leaveGap', label: 'Delete and mark as missed' };
  const [lead, ...others] = !leavesGap ? [plain] : doubts.length > 0 ? [marking, plain] : [plain, marking];
  return {
    title: 'Delete this fill-up?',
    paragraphs: [
      { text: texts.filter(Boolean).join(' ') },
      ...doubts.map((doubt) => doubtParagraph(doubt, subject)),
      ...(leavesGap ? [{ text: advice }] : []),
    ],
    answers: [{ ...lead!, look: 'danger' }, ...others],
  };
}
