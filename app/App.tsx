import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { TapShield } from '@/components/base/TapShield';
import { noAds } from '@/services/ads/adBanner';
import { openDeviceRepository } from '@/services/storage/deviceDatabase';
import { color, MAX_WIDTH } from '@/theme';

import { Launch, type Services } from './Launch';

/** Tests pass their own services. */
export function App({ openRepository = openDeviceRepository, adBanner = noAds }: Partial<Services>) {
  return (
    <GestureHandlerRootView style={styles.window}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <View role="main" style={styles.column}>
            <Launch openRepository={openRepository} adBanner={adBanner} />
          </View>
          <TapShield />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: color.page },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTH },
});
