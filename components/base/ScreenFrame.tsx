import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode, type Ref } from 'react';
import { Platform, View, type ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/contexts/ThemeContext';
import type { UndoManner } from '@/hooks/shell/useShownNotice';
import { space } from '@/theme';

import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { layout } from './layout';
import { NoticeBar } from './NoticeBar';
import { Panel } from './Panel';

export interface ScreenFrameProps {
  /** What the header card holds, such as a `BackTitle`. */
  header: ReactNode;
  /** At the header's end. */
  action?: ReactNode;
  /** `fixed` is for a body that scrolls by itself. */
  body: 'scroll' | 'fixed';
  /** Stays above the keyboard. */
  footer?: ReactNode;
  /** A tab bar keeps clear of the home bar by itself. */
  isAboveTabBar?: boolean;
  undo?: UndoManner;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** Keeps a field's helper or error in sight along with the field. */
const ROOM_UNDER_CARET = 56;

/** In a browser, a covered screen would stay within reach of the keyboard. A phone's navigator deals with it. */
const OUT_OF_SIGHT = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });

export function ScreenFrame(props: ScreenFrameProps) {
  const { header, action, body, footer, isAboveTabBar, undo = 'stays', scrollRef, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isFocused = useIsFocused();
  const bottom = isAboveTabBar ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottom }, !isFocused && OUT_OF_SIGHT]}>
      <Panel style={styles.header}>
        {header}
        {action}
      </Panel>
      {body === 'scroll' ? (
        <KeyboardAwareScrollView
          ref={scrollRef as Ref<never>}
          // The default mode only adds an inset, and Android will not drag content that fitted before it.
          mode="layout"
          bottomOffset={footerHeight + ROOM_UNDER_CARET}
          extraKeyboardSpace={-bottom}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={layout.body}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={layout.fill}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={styles.sticky}
        >
          <NoticeBar undo={undo} />
          <View style={styles.footer}>{footer}</View>
        </KeyboardStickyView>
      ) : (
        <NoticeBar undo={undo} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ color }) => ({
  screen: { flex: 1, backgroundColor: color.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginHorizontal: space.lg,
    marginTop: space.lg,
    marginBottom: space.sm,
    // The 44-point buttons bring their own margin, which makes up the 12 points of padding.
    paddingVertical: space.xs,
    paddingHorizontal: space.xs,
  },
  sticky: { backgroundColor: color.page },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
