import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText, Detail, Heading } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { layout } from '@/components/base/layout';
import { Panel } from '@/components/base/Panel';
import { useLogbook } from '@/contexts/LogbookContext';
import { useEconomyUnit, useRecords } from '@/contexts/StoreContext';
import { otherEndOf, type Doubt } from '@/domain/doubts/doubts';
import type { FillUp } from '@/domain/log/records';
import { exact } from '@/domain/numbers/decimal';
import { useWrites } from '@/hooks/log/useWrites';
import { applyFix, fixesThatFit } from '@/services/review/fittingFixes';
import { stateOf } from '@/services/review/review';
import type { Edit } from '@/services/store/edit';
import { confirmFillUps } from '@/services/store/edits/fillUps';
import { space } from '@/theme';
import { dotted } from '@/utils/text';
import { DOUBT_TITLES, explainDoubt, labelFix, nameFillUp, pricesText, readingOf } from '@/wording/doubts';

/** One fill-up's doubts, with the ways to settle them. */
export function DoubtCard({ doubts }: { doubts: readonly Doubt[] }) {
  const navigation = useNavigation();
  const records = useRecords();
  const unit = useEconomyUnit();
  const { vehicle, locale, formats } = useLogbook();
  const { commitWithUndo } = useWrites();
  const { fillUp } = doubts[0]!;
  const fixes = fixesThatFit(stateOf(records, vehicle.id, locale), doubts, fillUp);
  const [earlier] = doubts.flatMap((doubt) => otherEndOf(doubt) ?? []);

  function settle(edit: Edit, settled: FillUp, outcome: 'deleted' | 'mended' | 'confirmed') {
    const date = formats.date(settled.date);
    const notices = {
      deleted: t`Fill-up of ${date} deleted`,
      mended: t`Fill-up of ${date} corrected`,
      confirmed: t`Fill-up of ${date} confirmed`,
    };
    void commitWithUndo(edit, notices[outcome]);
  }
  const open = (id: string) => () => navigation.navigate('FillUp', { id });

  return (
    <Panel testID="doubt">
      <View style={layout.lines}>
        <Heading size="lg">{nameFillUp(fillUp, formats)}</Heading>
        <Detail>{dotted(formats.volume(exact(fillUp.volume)), pricesText(fillUp, formats), fillUp.note)}</Detail>
      </View>
      {doubts.map((doubt) => (
        <View key={doubt.kind} style={layout.lines}>
          <AppText weight="semibold" tone="caution">
            {DOUBT_TITLES[doubt.kind]}
          </AppText>
          <AppText tone="detail">{explainDoubt(doubt, formats, unit)}</AppText>
        </View>
      ))}
      <View style={styles.buttons}>
        {fixes.map((fix, i) => (
          <Button
            key={i}
            label={labelFix(fix, fillUp, formats)}
            onPress={() => settle(applyFix(fix), fix.fillUp, fix.kind === 'delete' ? 'deleted' : 'mended')}
          />
        ))}
        <Button label={t`Edit this fill-up`} onPress={open(fillUp.id)} />
        {earlier && (
          <Button
            label={
              earlier.odometer === null
                ? t`Edit the one with no reading`
                : t`Edit the one at ${{ reading: readingOf(earlier, formats) }}`
            }
            onPress={open(earlier.id)}
          />
        )}
        <Button label={t`It's right`} onPress={() => settle(confirmFillUps([fillUp]), fillUp, 'confirmed')} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ buttons: { gap: space.sm } });
