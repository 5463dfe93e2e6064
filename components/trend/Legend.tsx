import { View } from 'react-native';

import { Detail } from '@/components/base/AppText';
import { useLogbook } from '@/contexts/LogbookContext';
import { useEconomyUnit } from '@/contexts/StoreContext';
import { themedStyles } from '@/contexts/ThemeContext';
import type { FuelUse } from '@/services/domain/units';
import { radius, space } from '@/theme';

import type { Landmarks } from './landmarks';

function Figure({ name, fuelUse }: { name: string; fuelUse: FuelUse }) {
  const { formats } = useLogbook();
  const unit = useEconomyUnit();
  return <Detail size="xs">{`${name} ${formats.economy(fuelUse, unit).value}`}</Detail>;
}

/** What the chart's marks mean. Each has a shape as well as a colour. */
export function Legend({ landmarks: { best, worst, average, hasDoubts } }: { landmarks: Landmarks }) {
  const styles = useStyles();
  return (
    <View testID="trend-legend" style={styles.legend}>
      <View style={styles.entry}>
        <View style={styles.average} />
        <Figure name="Average" fuelUse={average} />
      </View>
      {!best.isInDoubt && (
        <>
          <View style={styles.entry}>
            <View style={styles.best} />
            <Figure name="Best" fuelUse={best.tank!} />
          </View>
          <View style={styles.entry}>
            <View style={styles.worst} />
            <Figure name="Worst" fuelUse={worst.tank!} />
          </View>
        </>
      )}
      {hasDoubts && (
        <View style={styles.entry}>
          <View style={styles.doubt} />
          <Detail size="xs">To check</Detail>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ color }) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.md, rowGap: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  average: { width: 14, height: 1, backgroundColor: color.detail },
  best: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: color.good },
  worst: { width: 9, height: 9, backgroundColor: color.danger },
  doubt: { width: 12, height: 12, borderRadius: radius.round, borderWidth: 3, borderColor: color.caution },
}));
