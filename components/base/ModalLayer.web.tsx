import { Modal } from 'react-native';

import type { ModalLayerProps } from './ModalLayer';
import { TapShield } from './TapShield';

/** react-native-web's `Modal` keeps the keyboard focus inside and closes on Escape. */
export function ModalLayer({ label, onDismiss, children }: ModalLayerProps) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
      {/* A browser's dialog lies above the app's own shield. */}
      <TapShield />
    </Modal>
  );
}
