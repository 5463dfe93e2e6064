import { useNetworkState } from 'expo-network';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AdBanner, AdResult } from '@/services/ads/adBanner';

/** Sits between a tab and the tab strip, so a ready banner shortens the tab and covers nothing. */
export function AdSlot({ banner }: { banner: AdBanner }) {
  // The state starts empty, which is not yet online.
  const isOnline = useNetworkState().isConnected === true;
  const [ad, setAd] = useState<AdResult>({ ready: false });

  useEffect(() => {
    if (isOnline) banner.load().then(setAd, () => setAd({ ready: false }));
  }, [banner, isOnline]);

  const isShown = isOnline && ad.ready;
  return (
    <View testID="ad-slot" style={isShown && styles.shown}>
      {isShown && ad.node}
    </View>
  );
}

const styles = StyleSheet.create({ shown: { height: 50, overflow: 'hidden' } });
