import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { layout } from '@/components/base/layout';
import { Touchable } from '@/components/base/Touchable';

import { SwitchPicture } from './SwitchPicture';

/** The whole row is the switch. */
export function SwitchField({ name, label, helper }: { name: string; label: string; helper: string }) {
  const { field } = useController<Record<string, boolean>>({ name });
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={helper}
      aria-checked={field.value}
      onPress={() => field.onChange(!field.value)}
      style={layout.row}
    >
      <View style={layout.fill}>
        <AppText weight="medium">{label}</AppText>
        <Detail tone="muted">{helper}</Detail>
      </View>
      <View aria-hidden style={styles.inert}>
        <SwitchPicture isOn={field.value} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
