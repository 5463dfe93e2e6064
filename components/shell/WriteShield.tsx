import { useEffect, useSyncExternalStore } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { useStore } from '@/contexts/StoreContext';

function Shield() {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);
  return <View testID="write-shield" onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />;
}

/** While an edit is being stored the screens show what is about to change, so until then they take no tap and no Back. */
export function WriteShield() {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, store.isWriting) ? <Shield /> : null;
}
