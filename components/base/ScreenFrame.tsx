import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { color, space } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { layout } from './layout';
import { NoticeBar } from './NoticeBar';
import { Panel } from './Panel';

interface Props {
  /** Text makes a pushed screen, with a back chevron. An element makes a tab, whose bar handles the bottom inset. */
  title: ReactNode;
  action?: ReactNode;
  /** `fixed` is for a body that scrolls by itself. */
  body: 'scroll' | 'fixed';
  /** Stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Keeps a field's helper or error in sight along with the field. */
const ROOM_UNDER_CARET = 56;

export function ScreenFrame({ title, action, body, footer, children }: Props) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isPushed = typeof title === 'string';
  const bottom = isPushed ? insets.bottom : 0;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottom }]}>
      <Panel style={styles.header}>
        {isPushed && <IconButton label="Back" icon="chevron-back" onPress={() => navigation.goBack()} />}
        {isPushed ? (
          <AppText role="heading" aria-level={1} size="xxl" weight="bold" maxScale={1.1} style={layout.fill}>
            {title}
          </AppText>
        ) : (
          title
        )}
        {action}
      </Panel>
      <NoticeBar />
      {body === 'scroll' ? (
        <KeyboardAwareScrollView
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
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={styles.footer}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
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
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: color.page },
});
