import { StyleSheet, View } from 'react-native';

import { Detail } from '@/components/base/AppText';
import { layout } from '@/components/base/layout';
import { UnitChip } from '@/components/economy/UnitChip';
import { useLogbook } from '@/contexts/LogbookContext';
import { useEconomyUnit } from '@/contexts/StoreContext';
import { FIXED_TEXT_SCALE, space } from '@/theme';

function LatestAndAverage() {
  const { figures, history, formats } = useLogbook();
  const unit = useEconomyUnit();
  const { lifetime, estimate } = figures;
  const text = lifetime
    ? `Latest ${formats.economy(lifetime.latest, unit).value} · Average ${formats.economy(lifetime, unit).value}`
    : estimate
      ? `Estimate: about ${formats.economy(estimate, unit).value}`
      : formats.count(history.fillUpCount, 'fill-up');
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
