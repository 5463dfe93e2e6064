import { useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStore } from '@/contexts/StoreContext';
import { takeBack } from '@/services/device/back';

function Shield() {
  useEffect(() => takeBack(() => undefined, { isStep: false }), []);
  return <View testID="write-shield" onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />;
}

/** While an edit is being stored the screens show what is about to change, so until then they take no tap and no Back. */
export function WriteShield() {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, store.isWriting) ? <Shield /> : null;
}
