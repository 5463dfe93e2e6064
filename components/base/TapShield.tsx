import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { DOUBLE_TAP_MS, shieldAround, type Spot } from './doubleTap';

let raise: ((spot: Spot) => void) | undefined;

export function shieldTap(spot: Spot): void {
  raise?.(spot);
}

/** Mounted once, above everything else. */
export function TapShield() {
  const [spot, setSpot] = useState<Spot | null>(null);
  useEffect(() => {
    raise = setSpot;
  }, []);
  useEffect(() => {
    const timer = spot && setTimeout(setSpot, DOUBLE_TAP_MS, null);
    return () => clearTimeout(timer ?? undefined);
  }, [spot]);
  return (
    spot && (
      <View
        testID="tap-shield"
        onStartShouldSetResponder={() => true}
        style={{ position: 'absolute', ...shieldAround(spot) }}
      />
    )
  );
}
