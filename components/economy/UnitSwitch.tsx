import { useWindowDimensions } from 'react-native';

import { Segments } from '@/components/base/Segments';
import { useEconomyUnit } from '@/contexts/StoreContext';
import { themedStyles } from '@/contexts/ThemeContext';
import { useBodyWidth } from '@/hooks/useBodyWidth';
import { useWrites } from '@/hooks/useWrites';
import { ECONOMY_UNITS } from '@/services/domain/units';
import { radius, space } from '@/theme';
import { UNIT_LABELS, UNIT_WORDS } from '@/utils/labels';

/** The text size at which the four economy units share one line. */
export function useUnitSegmentSize(): 'xs' | 'sm' {
  return useWindowDimensions().width < 360 ? 'xs' : 'sm';
}

/** Stays above the scrolling content on Stats and Trend. */
export function UnitSwitch() {
  const styles = useStyles();
  const unit = useEconomyUnit();
  const { switchEconomyUnit } = useWrites();
  const size = useUnitSegmentSize();
  const width = useBodyWidth();
  return (
    <Segments
      label="Economy unit"
      options={ECONOMY_UNITS}
      labels={UNIT_LABELS}
      hints={UNIT_WORDS}
      value={unit}
      onChange={switchEconomyUnit}
      width={width}
      size={size}
      maxScale={1.15}
      style={styles.control}
    />
  );
}

const useStyles = themedStyles(({ color, shadow }) => ({
  control: {
    marginHorizontal: space.lg,
    marginVertical: space.xs,
    padding: 3,
    borderRadius: radius.card,
    backgroundColor: color.card,
    ...shadow.card,
  },
}));
