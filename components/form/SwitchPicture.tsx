import { Switch } from 'react-native';

import { color } from '@/theme';

export function SwitchPicture({ isOn }: { isOn: boolean }) {
  return <Switch value={isOn} trackColor={{ true: color.accent, false: color.inputBorder }} thumbColor={color.card} />;
}
