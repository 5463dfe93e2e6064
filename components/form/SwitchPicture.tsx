import { Switch } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

export function SwitchPicture({ isOn }: { isOn: boolean }) {
  const { color } = useTheme();
  return <Switch value={isOn} trackColor={{ true: color.accent, false: color.inputBorder }} thumbColor="white" />;
}
