import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { VehicleType } from '@/services/domain/records';

// Ionicons has neither a motorcycle nor a scooter.
const GLYPHS = { car: 'directions-car', motorcycle: 'two-wheeler', scooter: 'moped', other: 'local-shipping' } as const;

export function VehicleIcon({ type }: { type: VehicleType }) {
  const { color } = useTheme();
  return (
    <View aria-hidden style={styles.box}>
      <MaterialIcons name={GLYPHS[type]} size={24} color={color.accent} />
    </View>
  );
}

const styles = StyleSheet.create({ box: { width: 24, height: 24 } });
