import { StyleSheet, View, type ViewProps } from 'react-native';

import { color, MAX_WIDTH, radius, shadow, space } from '@/theme';

/** The white card that everything sits on. */
export function Panel({ style, ...rest }: ViewProps) {
  return <View style={[panelStyles.panel, style]} {...rest} />;
}

/** The width inside a panel that spans the screen. */
export function panelInnerWidth(windowWidth: number): number {
  return Math.min(windowWidth, MAX_WIDTH) - 4 * space.lg;
}

export const panelStyles = StyleSheet.create({
  panel: { backgroundColor: color.card, borderRadius: radius.card, padding: space.lg, gap: space.md, ...shadow.card },
});
