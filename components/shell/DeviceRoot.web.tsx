import { useEffect } from 'react';
import { View, type ViewProps } from 'react-native';

/** iOS lays its keyboard over the page, and so over Save. The page is fitted into what stays in sight. */
function fitAboveKeyboard(): void {
  const { height, scale } = window.visualViewport!;
  if (Math.abs(scale - 1) > 0.01) return;
  const isCovered = height < document.documentElement.clientHeight - 1;
  document.body.style.height = isCovered ? `${height}px` : '';
  if (document.activeElement?.matches('input,textarea')) document.activeElement.scrollIntoView({ block: 'nearest' });
  window.scrollTo(0, 0);
}

export function DeviceRoot(props: ViewProps) {
  useEffect(() => {
    window.visualViewport?.addEventListener('resize', fitAboveKeyboard);
    return () => window.visualViewport?.removeEventListener('resize', fitAboveKeyboard);
  }, []);
  return <View {...props} />;
}
