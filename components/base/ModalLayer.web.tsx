import { useEffect } from 'react';
import { Modal } from 'react-native';

import { takeBack } from '@/services/device/back';

import type { ModalLayerProps } from './ModalLayer';
import { TapShield } from './TapShield';

/** react-native-web's `Modal` keeps the keyboard focus inside and closes on Escape. */
export function ModalLayer({ label, onDismiss, children }: ModalLayerProps) {
  useEffect(() => takeBack(onDismiss), [onDismiss]);
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
      {/* A browser's dialog lies above the app's own shield. */}
      <TapShield />
    </Modal>
  );
}
