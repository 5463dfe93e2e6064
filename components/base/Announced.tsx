import { useEffect } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';

/** Has screen readers say `message` when it appears: a browser by the role, a phone by the call. */
export function Announced({ message, ...rest }: ViewProps & { message: string }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <View role="alert" {...rest} />;
}
