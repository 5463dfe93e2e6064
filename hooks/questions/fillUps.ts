import type { Answer, Paragraph, Question } from '@/contexts/OverlayContext';
import { otherEndOf, unusualBeside, type Doubt } from '@/services/domain/doubts';
import type { Fix } from '@/services/domain/fixes';
import type { FillUp } from '@/services/domain/records';
import type { EconomyUnit, FuelUse } from '@/services/domain/units';
import type { Warning } from '@/services/domain/warnings';
import type { Removal, Review } from '@/services/store/review';
import { DOUBT_TITLES, explainDoubt, labelFix, nameFillUp, placeText } from '@/utils/doubtText';
import type { Formats } from '@/utils/formats';

/** The fill-up being saved or deleted, and how to write about it. */
export interface Subject {
  readonly fillUp: FillUp;
  readonly formats: Formats;
  readonly unit: EconomyUnit;
}

function warningParagraph(warning: Warning, formats: Formats): Paragraph {
  if (warning.kind === 'overCapacity') {
    const text = `${formats.volume(warning.volume)} is more than the tank’s ${formats.volume(warning.capacity)}.`;
    return { heading: 'Over tank capacity', text };
  }
  const where = placeText(warning.other, formats);
  if (warning.kind === 'belowSameDay') {
    const text = `Another fill-up that day is ${where}. If this one came first, save it anyway. If not, one of the two readings has a typo.`;
    return { heading: `Did it come before the one ${where}?`, text };
  }
  const text = warning.isRepeat
    ? `Another fill-up that day, ${where}, has the same volume. If both are one purchase, its fuel counts twice.`
    : `Another fill-up is ${where}. The two will count as one.`;
  return { heading: 'Possible duplicate', text };
}

function doubtParagraph(doubt: Doubt, { fillUp, formats, unit }: Subject): Paragraph {
  const where = doubt.fillUp.id === fillUp.id ? '' : `The fill-up of ${nameFillUp(doubt.fillUp, formats)}: `;
  return { heading: DOUBT_TITLES[doubt.kind], text: where + explainDoubt(doubt, formats, unit, fillUp) };
}

export type SaveAnswer =
  | { readonly kind: 'save' }
  | { readonly kind: 'fix'; readonly fix: Fix }
  | { readonly kind: 'open'; readonly id: string }
  | { readonly kind: 'changeVehicle'; readonly id: string };

export interface Offers {
  readonly fixes: readonly Fix[];
  /** How the subject's own fixes are written: in the unit that it was typed in. */
  readonly typedFormats: Formats;
  readonly vehicles: readonly { id: string; name: string }[];
}

const MOST_TO_OPEN = 2;

/** The other fill-ups that a question is about: those that it or its fixes name, or whose reading may be the typo. */
function othersIn({ warnings, doubts }: Review, fixes: readonly Fix[], subject: FillUp): FillUp[] {
  const others = [
    ...doubts.flatMap((doubt) => [doubt.fillUp, doubt.kind === 'unusualTank' ? null : otherEndOf(doubt)]),
    ...warnings.map((warning) => (warning.kind === 'belowSameDay' ? warning.other : null)),
    ...fixes.map(({ fillUp }) => fillUp),
  ].filter((other): other is FillUp => other !== null && other.id !== subject.id);
  return [...new Map(others.map((other) => [other.id, other])).values()].slice(0, MOST_TO_OPEN);
}

export function saveQuestion(review: Review, offers: Offers, subject: Subject): Question<SaveAnswer> {
  const { fillUp, formats } = subject;
  const { fixes, typedFormats, vehicles } = offers;
  const answers: Answer<SaveAnswer>[] = [
    ...vehicles.map(({ id, name }) => ({ key: { kind: 'changeVehicle', id } as const, label: `It’s for ${name}` })),
    ...fixes.map((fix) => ({
      key: { kind: 'fix', fix } as const,
      label: labelFix(fix, fillUp, fix.fillUp.id === fillUp.id ? typedFormats : formats),
    })),
    ...othersIn(review, fixes, fillUp).map((other) => ({
      key: { kind: 'open', id: other.id } as const,
      label: `Open the one ${placeText(other, formats)}`,
    })),
    { key: { kind: 'save' }, label: 'Save anyway' },
  ];
  return {
    title: 'Check this fill-up',
    paragraphs: [
      ...review.warnings.map((warning) => warningParagraph(warning, formats)),
      ...review.doubts.map((doubt) => doubtParagraph(doubt, subject)),
    ],
    answers,
    dismiss: 'Go back',
  };
}

const describeTank = (tank: FuelUse, { formats, unit }: Subject) =>
  `${formats.fuelUse(tank)}, ${formats.economy(tank, unit).text}`;

export type MarkAnswer = 'clear' | 'keep' | 'move';

/** Of the two tanks either side of the fill-up, one that is far too good beside the other still has something missing. */
export function clearMarkQuestion(
  marked: readonly FillUp[],
  { ofMarked, own }: { ofMarked: FuelUse | null; own: FuelUse | null },
  subject: Subject,
): Question<MarkAnswer> {
  const [first, ...others] = marked.map((row) => nameFillUp(row, subject.formats));
  const ownSide = own && ofMarked && unusualBeside(own, ofMarked);
  const texts = [
    `The fill-up of ${first} is marked “Missed a fill-up”.`,
    ...others.map((other) => `So is the one of ${other}.`),
    `If nothing else is missing, clear ${others.length > 0 ? 'them' : 'the mark'}.`,
    ofMarked && `Its tank then counts as ${describeTank(ofMarked, subject)}.`,
  ];
  const clear: Answer<MarkAnswer> = { key: 'clear', label: 'Clear the mark' };
  const keep: Answer<MarkAnswer> = { key: 'keep', label: 'Keep the mark' };
  const move: Answer<MarkAnswer> = { key: 'move', label: 'Move the mark to this one' };
  const [lead, ...rest] = ownSide
    ? ownSide === 'high'
      ? [move, keep, clear]
      : [keep, move, clear]
    : [clear, keep, ...(own ? [move] : [])];
  const evidence =
    ownSide &&
    `This one’s tank would be ${describeTank(own, subject)}, so another seems to be missing ${ownSide === 'high' ? 'before' : 'after'} it.`;
  return {
    title: 'Is this the missed fill-up?',
    paragraphs: [{ text: texts.filter(Boolean).join(' ') }, ...(evidence ? [{ text: evidence }] : [])],
    answers: [{ ...lead!, look: 'primary' }, ...rest],
    dismiss: 'Go back',
  };
}

export function deleteQuestion(deletion: Removal, subject: Subject): Question<'delete' | 'leaveGap'> {
  const { leavesGap, hasSuccessor, remaining, doubts, looksMissed } = deletion;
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
  const [lead, ...others] = !leavesGap ? [plain] : looksMissed ? [marking, plain] : [plain, marking];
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

/** For a fill-up that is being moved to another vehicle, and seems to leave a gap in its own. */
export function leavingGapQuestion(
  remaining: FuelUse,
  vehicleName: string,
  subject: Subject,
): Question<'move' | 'leaveGap'> {
  return {
    title: `Is one missing from ${vehicleName}?`,
    paragraphs: [
      {
        text: `Without this fill-up, its tank there would be ${describeTank(remaining, subject)}. Marked as missed, that tank is left out of your economy.`,
      },
    ],
    answers: [
      { key: 'leaveGap', label: 'Move and mark as missed', look: 'primary' },
      { key: 'move', label: 'Move' },
    ],
  };
}
