import { t } from '@lingui/core/macro';

import { otherEndOf, unusualBeside, type Doubt } from '@/domain/doubts/doubts';
import type { Fix } from '@/domain/doubts/fixes';
import type { Warning } from '@/domain/doubts/warnings';
import type { FillUp } from '@/domain/log/records';
import type { EconomyUnit, FuelUse } from '@/domain/numbers/units';
import type { Removal, Review } from '@/services/review/review';
import type { Formats } from '@/utils/formats';
import { sentences, shortName } from '@/utils/text';
import { DOUBT_TITLES, explainDoubt, labelFix, nameFillUp, readingOf } from '@/wording/doubts';

import type { Answer, Paragraph, Question } from './question';

/** The fill-up being saved or deleted, and how to write about it. */
export interface Subject {
  readonly fillUp: FillUp;
  readonly formats: Formats;
  readonly unit: EconomyUnit;
}

function warningParagraph(warning: Warning, formats: Formats): Paragraph {
  if (warning.kind === 'overCapacity') {
    const text = t`${{ volume: formats.volume(warning.volume) }} is more than the tank’s ${{ capacity: formats.volume(warning.capacity) }}.`;
    return { heading: t`Over tank capacity`, text };
  }
  const reading = readingOf(warning.other, formats);
  if (warning.kind === 'belowSameDay') {
    const text = t`Another fill-up that day is at ${reading}. If this one came first, save it anyway. If not, one of the two readings has a typo.`;
    return { heading: t`Did it come before the one at ${reading}?`, text };
  }
  const text = warning.isRepeat
    ? t`Another fill-up that day, at ${reading}, has the same volume. If both are one purchase, its fuel counts twice.`
    : t`Another fill-up is at ${reading}. The two will count as one.`;
  return { heading: t`Possible duplicate`, text };
}

function doubtParagraph(doubt: Doubt, { fillUp, formats, unit }: Subject): Paragraph {
  const where =
    doubt.fillUp.id !== fillUp.id && t`The fill-up of ${{ dateAndReading: nameFillUp(doubt.fillUp, formats) }}:`;
  return { heading: DOUBT_TITLES[doubt.kind], text: sentences(where, explainDoubt(doubt, formats, unit, fillUp)) };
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
    ...vehicles.map(({ id, name }) => ({ key: { kind: 'changeVehicle', id } as const, label: t`It’s for ${name}` })),
    ...fixes.map((fix) => ({
      key: { kind: 'fix', fix } as const,
      label: labelFix(fix, fillUp, fix.fillUp.id === fillUp.id ? typedFormats : formats),
    })),
    ...othersIn(review, fixes, fillUp).map((other) => ({
      key: { kind: 'open', id: other.id } as const,
      label:
        other.odometer === null
          ? t`Open the one with no reading`
          : t`Open the one at ${{ reading: readingOf(other, formats) }}`,
    })),
    { key: { kind: 'save' }, label: t`Save anyway` },
  ];
  return {
    title: t`Check this fill-up`,
    paragraphs: [
      ...review.warnings.map((warning) => warningParagraph(warning, formats)),
      ...review.doubts.map((doubt) => doubtParagraph(doubt, subject)),
    ],
    answers,
    dismiss: t`Go back`,
  };
}

const describeTank = (tank: FuelUse, { formats, unit }: Subject) =>
  `${formats.fuelUse(tank)}, ${formats.economy(tank, unit).text}`;

export type MarkAnswer = 'clear' | 'keep' | 'move';

/** Compares the tanks either side of the fill-up. If one is far too good, another fill-up is still missing from it. */
export function clearMarkQuestion(
  marked: readonly FillUp[],
  { ofMarked, own }: { ofMarked: FuelUse | null; own: FuelUse | null },
  subject: Subject,
): Question<MarkAnswer> {
  const [first, ...others] = marked.map((row) => nameFillUp(row, subject.formats));
  const ownSide = own && ofMarked && unusualBeside(own, ofMarked);
  const texts = [
    t`The fill-up of ${{ dateAndReading: first! }} is marked “Missed a fill-up”.`,
    ...others.map((dateAndReading) => t`So is the one of ${dateAndReading}.`),
    others.length > 0 ? t`If nothing else is missing, clear them.` : t`If nothing else is missing, clear the mark.`,
    ofMarked && t`Its tank then counts as ${{ tankFigures: describeTank(ofMarked, subject) }}.`,
  ];
  const clear: Answer<MarkAnswer> = { key: 'clear', label: t`Clear the mark` };
  const keep: Answer<MarkAnswer> = { key: 'keep', label: t`Keep the mark` };
  const move: Answer<MarkAnswer> = { key: 'move', label: t`Move the mark to this one` };
  const [lead, ...rest] = ownSide
    ? ownSide === 'high'
      ? [move, keep, clear]
      : [keep, move, clear]
    : [clear, keep, ...(own ? [move] : [])];
  const evidence =
    ownSide &&
    (ownSide === 'high'
      ? t`This one’s tank would be ${{ tankFigures: describeTank(own, subject) }}, so another seems to be missing before it.`
      : t`This one’s tank would be ${{ tankFigures: describeTank(own, subject) }}, so another seems to be missing after it.`);
  return {
    title: t`Is this the missed fill-up?`,
    paragraphs: [{ text: sentences(...texts) }, ...(evidence ? [{ text: evidence }] : [])],
    answers: [{ ...lead!, look: 'primary' }, ...rest],
    dismiss: t`Go back`,
  };
}

export function deleteQuestion(deletion: Removal, subject: Subject): Question<'delete' | 'leaveGap'> {
  const { leavesGap, hasSuccessor, remaining, doubts, looksMissed } = deletion;
  const { fillUp, formats } = subject;
  const mark = hasSuccessor
    ? t`“Missed a fill-up” moves to the next fill-up.`
    : t`Turn on “Missed a fill-up” again when you log the next one.`;
  const texts = [
    t`${{ dateAndReading: nameFillUp(fillUp, formats) }}.`,
    fillUp.missedBefore && mark,
    leavesGap && remaining && t`Without it, the tank would be ${{ tankFigures: describeTank(remaining, subject) }}.`,
  ];
  const advice = t`Delete it if it never happened. If it did, mark it as missed, and that tank is left out of your economy.`;
  const plain: Answer<'delete'> = { key: 'delete', label: t`Delete`, look: 'danger' };
  const marking: Answer<'leaveGap'> = {
    key: 'leaveGap',
    label: t({
      message: 'Delete and mark as missed',
      comment: 'A button. The deleted fill-up really happened, so the next one is marked as following a missed one.',
    }),
    look: 'danger',
  };
  const answers = !leavesGap ? [plain] : looksMissed ? [marking, plain] : [plain, marking];
  return {
    title: t`Delete this fill-up?`,
    paragraphs: [
      { text: sentences(...texts) },
      ...doubts.map((doubt) => doubtParagraph(doubt, subject)),
      ...(leavesGap ? [{ text: advice }] : []),
    ],
    answers,
  };
}

/** For a fill-up that is being moved to another vehicle, and seems to leave a gap in its own. */
export function leavingGapQuestion(
  remaining: FuelUse,
  vehicleName: string,
  subject: Subject,
): Question<'move' | 'leaveGap'> {
  return {
    title: t`Is one missing from ${vehicleName}?`,
    paragraphs: [
      {
        text: t`Without this fill-up, its tank there would be ${{ tankFigures: describeTank(remaining, subject) }}. Marked as missed, that tank is left out of your economy.`,
      },
    ],
    answers: [
      { key: 'leaveGap', label: t`Move and mark as missed`, look: 'primary' },
      { key: 'move', label: t({ message: 'Move', comment: 'A button that moves a fill-up to another vehicle.' }) },
    ],
  };
}

export function otherTankQuestion(fuel: string): Question<'expense' | 'fillUp'> {
  const name = shortName(fuel);
  return {
    title: t`Does ${name} go in another tank?`,
    paragraphs: [
      {
        text: t`Economy is measured on one tank. As an expense, this counts in your running costs and leaves your economy alone.`,
      },
    ],
    answers: [
      { key: 'expense', label: t`Save as an expense`, look: 'primary' },
      { key: 'fillUp', label: t`Save as a fill-up` },
    ],
    dismiss: t`Go back`,
  };
}
