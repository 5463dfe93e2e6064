import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { TapShield } from '@/components/base/TapShield';
import { DeviceRoot } from '@/components/shell/DeviceRoot';
import { LastTapProvider } from '@/contexts/LastTapContext';
import { LocaleProvider } from '@/contexts/LocaleContext';
import { OverlayProvider } from '@/contexts/OverlayContext';
import { TextScaleProvider } from '@/contexts/TextScaleContext';
import { themedStyles, ThemeProvider } from '@/contexts/ThemeContext';
import { noAds } from '@/services/ads/adBanner';
import { openDeviceRepository } from '@/services/storage/deviceDatabase';
import { MAX_WIDTH } from '@/theme';

import { Launch, type Dependencies } from './Launch';

function Window(dependencies: Dependencies) {
  const styles = useStyles();
  return (
    <DeviceRoot style={styles.window}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <NavigationBar style="auto" />
        <View role="main" style={styles.column}>
          <Launch {...dependencies} />
        </View>
        <TapShield />
      </SafeAreaProvider>
    </DeviceRoot>
  );
}

/** Tests pass their own dependencies. */
export function App({ openRepository = openDeviceRepository, adBanner = noAds }: Partial<Dependencies>) {
  return (
    <ThemeProvider>
      <TextScaleProvider>
        <LocaleProvider>
          <LastTapProvider>
            <OverlayProvider>
              <Window openRepository={openRepository} adBanner={adBanner} />
            </OverlayProvider>
          </LastTapProvider>
        </LocaleProvider>
      </TextScaleProvider>
    </ThemeProvider>
  );
}

const useStyles = themedStyles(({ color }) => ({
  window: { flex: 1, backgroundColor: color.page },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTH },
}));
