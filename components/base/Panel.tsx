import { StyleSheet, View, type ViewProps } from 'react-native';

import { themedStyles } from '@/contexts/ThemeContext';
import { radius, space } from '@/theme';

export const PANEL_PADDING = space.lg;

/** The card that everything sits on. */
export function Panel({ style, ...rest }: ViewProps) {
  const { panel } = usePanelStyles();
  return <View style={[panel, style]} {...rest} />;
}

/** `list` is a card of rows, and `listRow` each of them. `divided` is for all but the first. */
export const usePanelStyles = themedStyles(({ color, shadow }) => {
  const card = { backgroundColor: color.card, borderRadius: radius.card, ...shadow.card };
  return {
    panel: { ...card, padding: PANEL_PADDING, gap: space.md },
    list: card,
    listRow: { paddingHorizontal: PANEL_PADDING, paddingVertical: space.md },
    divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: color.hairline },
  };
});
