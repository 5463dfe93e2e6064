import { StyleSheet, View, type ViewProps } from 'react-native';

import { color, radius, shadow, space } from '@/theme';

/** The white card that everything sits on. */
export function Panel({ style, ...rest }: ViewProps) {
  return <View style={[panelStyles.panel, style]} {...rest} />;
}

export const panelStyles = StyleSheet.create({
  panel: { backgroundColor: color.card, borderRadius: radius.card, padding: space.lg, gap: space.md, ...shadow.card },
});
