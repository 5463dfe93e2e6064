import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { takeBack } from '@/services/device/back';
import { announce } from '@/utils/announce';

export type ModalLayerProps = PropsWithChildren<{
  label: string;
  /** What a phone announces after the label. A browser reads what has the focus. */
  detail?: string;
  onDismiss(): void;
}>;

/**
 * Covers the app. It is a plain view because iOS refuses to present a `Modal` while
 * another is still leaving, as the file picker is when a restore asks its question.
 */
export function ModalLayer({ label, detail, onDismiss, children }: ModalLayerProps) {
  useEffect(() => takeBack(onDismiss), [onDismiss]);
  useEffect(() => {
    announce(detail ? `${label}, ${detail}` : label);
  }, [label, detail]);

  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
