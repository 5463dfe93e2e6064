import { StyleSheet, View } from 'react-native';

import { Detail } from '@/components/base/AppText';
import { layout } from '@/components/base/layout';
import { UnitChip } from '@/components/economy/UnitChip';
import { useLogbook } from '@/contexts/LogbookContext';
import { useEconomyUnit } from '@/contexts/StoreContext';
import type { FuelUse } from '@/services/domain/units';
import { FIXED_TEXT_SCALE, space } from '@/theme';
import { dotted } from '@/utils/text';

function LatestAndAverage() {
  const { figures, history, formats } = useLogbook();
  const unit = useEconomyUnit();
  const { lifetime, estimate } = figures;
  const value = (fuelUse: FuelUse) => formats.economy(fuelUse, unit).value;
  // An estimate is newer than the latest tank.
  const newest = estimate ? `Estimate: about ${value(estimate)}` : lifetime && `Latest ${value(lifetime.latest)}`;
  const text = newest
    ? dotted(newest, lifetime && `Average ${value(lifetime)}`)
    : formats.count(history.fillUps.length, 'fill-up');
  return (
    <Detail testID="log-summary" weight="semibold" tone="text" maxScale={FIXED_TEXT_SCALE} style={layout.fill}>
      {text}
    </Detail>
  );
}

/** The Log's top line. */
export function LogSummary() {
  return (
    <View style={styles.line}>
      <LatestAndAverage />
      <UnitChip />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.xl, paddingRight: space.lg },
});
