import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { t } from '@lingui/core/macro';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/base/AppText';
import { IconButton } from '@/components/base/Button';
import { layout } from '@/components/base/layout';
import { ModalLayer } from '@/components/base/ModalLayer';
import { themedStyles } from '@/contexts/ThemeContext';
import { FIXED_TEXT_SCALE, MAX_WIDTH, radius, space } from '@/theme';

// The library's own background and handle present themselves to screen readers as sliders.
function Background({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

export function Sheet({ title, onClose, children }: PropsWithChildren<{ title: string; onClose(): void }>) {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <ModalLayer label={title} onDismiss={onClose}>
      {/* Takes a browser's first focus. On a button that is still sliding in, that would scroll the sheet out of place. */}
      <View tabIndex={-1} style={styles.scrim} />
      <View style={styles.column}>
        <View style={layout.fill} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
        <BottomSheet
          enablePanDownToClose
          onClose={onClose}
          topInset={insets.top + space.xxxl}
          animationConfigs={{ duration: 200 }}
          backgroundComponent={Background}
          handleComponent={Handle}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          <BottomSheetScrollView contentContainerStyle={[layout.body, { paddingBottom: insets.bottom + space.lg }]}>
            <View style={layout.row}>
              <AppText
                role="heading"
                aria-level={2}
                size="xl"
                weight="bold"
                maxScale={FIXED_TEXT_SCALE}
                style={layout.fill}
              >
                {title}
              </AppText>
              <IconButton label={t`Close`} icon="close" tone="detail" onPress={onClose} />
            </View>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </ModalLayer>
  );
}

const useStyles = themedStyles(({ color }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: color.scrim, outlineStyle: 'solid', outlineWidth: 0 },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTH },
  background: { backgroundColor: color.card, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: color.hairline,
  },
}));
