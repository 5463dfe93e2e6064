import { AccessibilityInfo, Platform } from 'react-native';

/** Has a phone's screen reader say something, after whatever it is saying. A browser goes by roles and `aria-live`. */
export function announce(message: string): void {
  if (Platform.OS !== 'web') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
