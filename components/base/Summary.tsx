import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextScale } from '@/contexts/TextScaleContext';
import { space } from '@/theme';

import { AppText, Detail } from './AppText';

/** Small labels above bold values, two to a row where they fit. */
export function Summaries({ children }: PropsWithChildren) {
  return <View style={styles.grid}>{children}</View>;
}

export interface SummaryProps {
  label: string;
  /** Null shows a dash, and under it what is `missing`. */
  value: ReactNode;
  missing?: string;
  unit?: ReactNode;
  caption?: string;
  testID?: string;
}

export function Summary({ label, value, missing, unit, caption, testID }: SummaryProps) {
  const isStacked = useTextScale() > 1.3;
  return (
    <View accessible style={[styles.cell, { minWidth: isStacked ? '100%' : '45%' }]}>
      <Detail>{label}</Detail>
      <View style={styles.figure}>
        <AppText testID={testID} size="lg" weight="bold" maxScale={1.6} style={styles.value}>
          {value ?? '–'}
        </AppText>
        {value !== null && unit && <Detail weight="medium">{unit}</Detail>}
      </View>
      {value === null && missing && <Detail tone="muted">{missing}</Detail>}
      {caption && <Detail tone="muted">{caption}</Detail>}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { maxWidth: '100%' },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
  value: { maxWidth: '100%' },
});
