import { msg, t } from '@lingui/core/macro';

import type { Doubt } from '@/domain/doubts/doubts';
import type { Widespread } from '@/domain/doubts/openDoubts';
import type { EconomyUnit } from '@/domain/numbers/units';
import type { CommonFix } from '@/services/review/commonCauses';
import type { Formats } from '@/utils/formats';
import { sentences } from '@/utils/text';
import { translated } from '@/utils/translated';
import { UNIT_LABELS } from '@/utils/unitLabels';

export const WIDESPREAD_TITLES = translated({ prices: msg`Most prices look wrong`, tanks: msg`Most tanks look wrong` });

const FIX_LABELS = translated({
  hundredths: msg`They are in pence or cents`,
  otherRow: msg`Totals and prices per unit are swapped`,
  partial: msg`Mark them all as partial`,
});

export const labelCommonFix = (fix: CommonFix) =>
  fix.kind === 'unit' ? t`The log is in ${{ unit: UNIT_LABELS[fix.unit] }}` : FIX_LABELS[fix.kind];

export function explainWidespread(
  { doubts, outOf }: Widespread,
  fixes: readonly CommonFix[],
  formats: Formats,
  unit: EconomyUnit,
): string {
  const example = doubts[doubts.length - 1]!;
  const [some, all] = [formats.integer(doubts.length), formats.integer(outOf)];
  if ('price' in example) {
    return t`${some} of ${all} prices look wrong, such as ${{ price: formats.unitPrice(example.price) }}. The vehicle’s currency or unit is probably not the one that you paid in.`;
  }
  const economy = formats.economy((example as Extract<Doubt, { tank: unknown }>).tank, unit).text;
  const cause = fixes.some(({ kind }) => kind === 'partial')
    ? t`Many fill-ups were probably not to the top. As partials they give an estimate, and you can still mark the full ones.`
    : t`The vehicle’s units are probably not the ones that the log was kept in.`;
  return sentences(t`${some} of ${all} tanks look wrong, such as ${economy}.`, cause);
}
