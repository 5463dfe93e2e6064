import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { layout } from '@/components/base/layout';
import { Touchable } from '@/components/base/Touchable';

import { SwitchPicture } from './SwitchPicture';

interface Props {
  label: string;
  helper: string;
}

/** The whole row is the switch. */
export function SwitchRow({ label, helper, isOn, onChange }: Props & { isOn: boolean; onChange(isOn: boolean): void }) {
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={helper}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={layout.row}
    >
      <View style={layout.fill}>
        <AppText weight="medium">{label}</AppText>
        <Detail tone="muted">{helper}</Detail>
      </View>
      <View aria-hidden style={styles.inert}>
        <SwitchPicture isOn={isOn} />
      </View>
    </Touchable>
  );
}

export function SwitchField({ name, ...row }: Props & { name: string }) {
  const { field } = useController<Record<string, boolean>>({ name });
  return <SwitchRow {...row} isOn={field.value} onChange={field.onChange} />;
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
