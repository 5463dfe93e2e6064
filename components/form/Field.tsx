import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Announced } from '@/components/base/Announced';
import { Detail } from '@/components/base/AppText';
import { layout } from '@/components/base/layout';
import { color, radius, space, TARGET, tint } from '@/theme';

export interface FieldProps {
  label: string;
  /** Shown at the end of the label's line. */
  accessory?: ReactNode;
  /** Shown while there is no error. */
  helper?: ReactNode;
}

/** The label above a control, and the helper or error below it. */
export function Field({
  label,
  accessory,
  helper,
  error,
  children,
}: FieldProps & { error?: string; children: ReactNode }) {
  return (
    <View style={layout.lines}>
      <View style={layout.ends}>
        <Detail weight="medium">{label}</Detail>
        {accessory}
      </View>
      {children}
      {error ? (
        <Announced message={`${label}: ${error}`}>
          {error.split('\n').map((line) => (
            <Detail key={line} tone="danger">
              {line}
            </Detail>
          ))}
        </Announced>
      ) : typeof helper === 'string' ? (
        <Detail tone="muted">{helper}</Detail>
      ) : (
        helper
      )}
    </View>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: color.inputBorder,
    borderRadius: radius.input,
  },
  focused: { borderColor: color.accent, boxShadow: `0 0 0 3px ${tint.accent}` },
  invalid: { borderColor: color.danger },
});
