import type { PropsWithChildren } from 'react';
import type { ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

/** What a phone's gestures and keyboard need around the whole app. */
export function DeviceRoot({ style, children }: PropsWithChildren<Pick<ViewProps, 'style'>>) {
  return (
    <GestureHandlerRootView style={style}>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}
