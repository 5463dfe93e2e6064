import { StyleSheet } from 'react-native';

import { space } from '@/theme';

/** Arrangements that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  /** A screen's scrolling body. */
  body: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.lg, gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  /** Two things at either end of a line, which stack when they do not fit. */
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  /** The second of `ends`, which stays on the right when it wraps. */
  end: { flexShrink: 1, minWidth: 0, marginLeft: 'auto' },
  /** Lines of text that belong together. */
  lines: { gap: space.xs },
  centredText: { textAlign: 'center', maxWidth: '100%' },
});
