import { msg, plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText, Heading } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Panel } from '@/components/base/Panel';
import { useLogbook } from '@/contexts/LogbookContext';
import { useEconomyUnit, useRecords } from '@/contexts/StoreContext';
import { useWrites } from '@/hooks/useWrites';
import type { Doubt } from '@/services/domain/doubts';
import type { Widespread } from '@/services/domain/openDoubts';
import type { EconomyUnit } from '@/services/domain/units';
import { commonFixes, type CommonFix } from '@/services/store/commonCauses';
import type { Edit } from '@/services/store/edit';
import { confirmFillUps } from '@/services/store/edits/fillUps';
import { stateOf } from '@/services/store/review';
import { space } from '@/theme';
import { WIDESPREAD_TITLES } from '@/utils/doubtText';
import type { Formats } from '@/utils/formats';
import { UNIT_LABELS } from '@/utils/labels';
import { sentences } from '@/utils/text';
import { translated } from '@/utils/translated';

const FIX_LABELS = translated({
  hundredths: msg`They are in pence or cents`,
  otherSide: msg`Totals and prices per unit are swapped`,
  partial: msg`Mark them all as partial`,
});

const labelOf = (fix: CommonFix) =>
  fix.kind === 'unit' ? t`The log is in ${{ unit: UNIT_LABELS[fix.unit] }}` : FIX_LABELS[fix.kind];

function explain(
  { doubts, outOf }: Widespread,
  fixes: readonly CommonFix[],
  formats: Formats,
  unit: EconomyUnit,
): string {
  const example = doubts[doubts.length - 1]!;
  const [some, all] = [formats.integer(doubts.length), formats.integer(outOf)];
  if ('price' in example) {
    return t`${some} of ${all} prices are in doubt, such as ${{ price: formats.unitPrice(example.price) }}. The vehicle’s currency or unit is probably not the one that you paid in.`;
  }
  const economy = formats.economy((example as Extract<Doubt, { tank: unknown }>).tank, unit).text;
  const cause = fixes.some(({ kind }) => kind === 'partial')
    ? t`Probably many fill-ups were not to the top. As partials they give an estimate, and you can still mark the full ones.`
    : t`The vehicle’s units are probably not the ones that the log was kept in.`;
  return sentences(t`${some} of ${all} tanks are in doubt, such as ${economy}.`, cause);
}

/** One question for doubts that cover most of a vehicle's prices or tanks. */
export function WidespreadCard({ widespread, onOneByOne }: { widespread: Widespread; onOneByOne(): void }) {
  const navigation = useNavigation();
  const records = useRecords();
  const unit = useEconomyUnit();
  const { vehicle, locale, formats, doubts } = useLogbook();
  const { commit, offerUndo } = useWrites();
  const fixes = commonFixes(stateOf(records, vehicle.id, locale), widespread);
  // Confirming a fill-up settles all its doubts, so one that has others too stays open.
  const onlyThese = widespread.doubts
    .map(({ fillUp }) => fillUp)
    .filter(({ id }) => doubts.byFillUp.get(id)!.length === 1);
  const [count, n] = [onlyThese.length, formats.integer(onlyThese.length)];

  async function settle(edit: Edit, outcome: string) {
    const stored = await commit(edit);
    if (stored) offerUndo(outcome, stored);
  }

  return (
    <Panel testID="widespread-doubt">
      <Heading size="lg">{WIDESPREAD_TITLES[widespread.about]}</Heading>
      <AppText tone="detail">{explain(widespread, fixes, formats, unit)}</AppText>
      <View style={styles.buttons}>
        {widespread.about === 'prices' && (
          <Button label={t`Change the currency`} onPress={() => navigation.navigate('Vehicle', { id: vehicle.id })} />
        )}
        {fixes.map((fix) => (
          <Button key={labelOf(fix)} label={labelOf(fix)} onPress={() => settle(fix.edit, t`The log is mended`)} />
        ))}
        <Button label={t`Check them one by one`} onPress={onOneByOne} />
        {onlyThese.length > 0 && (
          <Button
            label={t`They are all right`}
            onPress={() =>
              settle(
                confirmFillUps(onlyThese),
                plural(count, { one: `${n} fill-up confirmed`, other: `${n} fill-ups confirmed` }),
              )
            }
          />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ buttons: { gap: space.sm } });
