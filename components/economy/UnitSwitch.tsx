import { StyleSheet, useWindowDimensions } from 'react-native';

import { Segments } from '@/components/base/Segments';
import { useUnitChoice } from '@/hooks/useUnitChoice';
import { ECONOMY_UNITS } from '@/services/domain/units';
import { color, radius, shadow, space } from '@/theme';
import { UNIT_LABELS, UNIT_WORDS } from '@/utils/labels';

/** The text size at which the four economy units share one line. */
export function useUnitSegmentSize(): 'xs' | 'sm' {
  return useWindowDimensions().width < 360 ? 'xs' : 'sm';
}

/** Stays above the scrolling content on Stats and Trend. */
export function UnitSwitch() {
  const [unit, choose] = useUnitChoice();
  return (
    <Segments
      label="Economy unit"
      options={ECONOMY_UNITS}
      labels={UNIT_LABELS}
      hints={UNIT_WORDS}
      value={unit}
      onChange={choose}
      size={useUnitSegmentSize()}
      maxScale={1.15}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({
  control: {
    marginHorizontal: space.lg,
    marginVertical: space.xs,
    padding: 3,
    borderRadius: radius.card,
    backgroundColor: color.card,
    ...shadow.card,
  },
});
