import { t } from '@lingui/core/macro';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Segments } from '@/components/base/Segments';
import { useEconomyUnit } from '@/contexts/StoreContext';
import { ECONOMY_UNITS } from '@/domain/numbers/units';
import { useWrites } from '@/hooks/log/useWrites';
import { space } from '@/theme';
import { UNIT_LABELS, UNIT_WORDS } from '@/utils/unitLabels';

/** The text size at which the four economy units share one line. */
export function useUnitSegmentSize(): 'xs' | 'sm' {
  return useWindowDimensions().width < 360 ? 'xs' : 'sm';
}

/** Stays above the scrolling content of a screen of economy figures. */
export function UnitSwitch() {
  const unit = useEconomyUnit();
  const { switchEconomyUnit } = useWrites();
  const size = useUnitSegmentSize();
  return (
    <Segments
      label={t`Economy unit`}
      look="quiet"
      actsOnTouch
      options={ECONOMY_UNITS}
      labels={UNIT_LABELS}
      hints={UNIT_WORDS}
      value={unit}
      onChange={switchEconomyUnit}
      size={size}
      maxScale={1.15}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({ control: { marginHorizontal: space.lg } });
