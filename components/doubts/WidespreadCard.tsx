import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText, Heading } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Panel } from '@/components/base/Panel';
import { useLogbook } from '@/contexts/LogbookContext';
import { useEconomyUnit, useRecords } from '@/contexts/StoreContext';
import type { Widespread } from '@/domain/doubts/openDoubts';
import { useWrites } from '@/hooks/log/useWrites';
import { commonFixes } from '@/services/review/commonCauses';
import { stateOf } from '@/services/review/review';
import { confirmFillUps } from '@/services/store/edits/fillUps';
import { space } from '@/theme';
import { explainWidespread, labelCommonFix, WIDESPREAD_TITLES } from '@/wording/widespreadDoubts';

/** One question for doubts that cover most of a vehicle's prices or tanks. */
export function WidespreadCard({ widespread, onOneByOne }: { widespread: Widespread; onOneByOne(): void }) {
  const navigation = useNavigation();
  const records = useRecords();
  const unit = useEconomyUnit();
  const { vehicle, locale, formats, doubts } = useLogbook();
  const { commitWithUndo } = useWrites();
  const fixes = commonFixes(stateOf(records, vehicle.id, locale), widespread);
  // Confirming a fill-up settles all its doubts, so one that has others too stays open.
  const onlyThese = widespread.doubts
    .map(({ fillUp }) => fillUp)
    .filter(({ id }) => doubts.byFillUp.get(id)!.length === 1);
  const [count, n] = [onlyThese.length, formats.integer(onlyThese.length)];

  return (
    <Panel testID="widespread-doubt">
      <Heading size="lg">{WIDESPREAD_TITLES[widespread.about]}</Heading>
      <AppText tone="detail">{explainWidespread(widespread, fixes, formats, unit)}</AppText>
      <View style={styles.buttons}>
        {widespread.about === 'prices' && (
          <Button label={t`Change the currency`} onPress={() => navigation.navigate('Vehicle', { id: vehicle.id })} />
        )}
        {fixes.map((fix) => (
          <Button
            key={labelCommonFix(fix)}
            label={labelCommonFix(fix)}
            onPress={() => commitWithUndo(fix.edit, t`Log corrected`)}
          />
        ))}
        <Button label={t`Check them one by one`} onPress={onOneByOne} />
        {onlyThese.length > 0 && (
          <Button
            label={t`They are all correct`}
            onPress={() =>
              commitWithUndo(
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
