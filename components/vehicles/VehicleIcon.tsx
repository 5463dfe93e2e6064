import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/base/Icon';
import { useTheme } from '@/contexts/ThemeContext';
import type { VehicleType } from '@/domain/log/records';

const WHEELS = 'M8 16a3.5 3.5 0 1 1-7 0a3.5 3.5 0 1 1 7 0M23 16a3.5 3.5 0 1 1-7 0a3.5 3.5 0 1 1 7 0';
const SMALL_WHEELS = 'M8.5 17.5a2.5 2.5 0 1 1-5 0M22.5 17.5a2.5 2.5 0 1 1-5 0a2.5 2.5 0 1 1 5 0';

/** Ionicons has neither of these, so they are drawn in its outline style. */
const DRAWINGS = {
  motorcycle: `${WHEELS}M19.5 16L15.5 5.5H13M2.5 9.5H8L11 8H16.4M4.5 16H11.5L16.8 9.5M8 9.5L11.5 16`,
  scooter: `${SMALL_WHEELS}M20 17.5L17 5H14.5M18 10L14.5 16.5H2C2 13 4 11.5 6.5 11.5H10.5V16.5M4.5 8.5H10.5`,
};

export function VehicleIcon({ type }: { type: VehicleType }) {
  const { color } = useTheme();
  if (type === 'car' || type === 'other') return <Icon name={type === 'car' ? 'car-outline' : 'bus-outline'} />;
  return (
    <View aria-hidden>
      <Svg width={24} height={24}>
        <Path
          d={DRAWINGS[type]}
          fill="none"
          stroke={color.accent}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
