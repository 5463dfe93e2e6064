import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Announced } from '@/components/base/Announced';
import { Detail } from '@/components/base/AppText';
import { layout } from '@/components/base/layout';
import { useTextScale } from '@/contexts/TextScaleContext';
import { themedStyles } from '@/contexts/ThemeContext';
import { radius, space, TARGET } from '@/theme';

import { FormViewsContext } from './FormViewsContext';

export interface FieldProps {
  name?: string;
  label: string;
  /** What is written beside the control, if not the label. */
  caption?: ReactNode;
  /** Puts the label beside the control, where the text is small enough. */
  isInline?: boolean;
  /** Shown while there is no error. */
  helper?: string;
  error?: string;
}

/** The label above or beside a control, and the helper or error below it. */
export function Field({
  name,
  label,
  caption,
  isInline,
  helper,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  const views = useContext(FormViewsContext);
  const isBeside = useTextScale() <= 1.15 && isInline;
  return (
    <View ref={(view) => void (name && views?.fields.set(name, view))} style={layout.lines}>
      <View style={isBeside ? styles.beside : layout.lines}>
        <View style={isBeside && styles.label}>
          {typeof caption === 'object' ? caption : <Detail weight="medium">{caption ?? label}</Detail>}
        </View>
        <View style={isBeside && layout.fill}>{children}</View>
      </View>
      {error ? (
        <Announced message={`${label}: ${error}`}>
          {error.split('\n').map((line) => (
            <Detail key={line} tone="danger">
              {line}
            </Detail>
          ))}
        </Announced>
      ) : (
        !!helper && (
          <Detail tone="muted" style={isBeside && styles.atEnd}>
            {helper}
          </Detail>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'center' },
  label: { minWidth: 84, maxWidth: '40%', paddingRight: space.xs },
  atEnd: { textAlign: 'right' },
});

export const useInputStyles = themedStyles(({ color, tint }) => ({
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
}));
