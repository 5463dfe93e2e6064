import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { LogbookProvider } from '@/contexts/LogbookContext';
import { useStore } from '@/contexts/StoreContext';
import type { Records } from '@/domain/log/records';

/** Takes the place of a screen whose vehicle has gone. */
export function Leave() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) navigation.goBack();
  }, [isFocused, navigation]);
  return null;
}

/** The vehicle that a screen is opened for: its record's own if it has one, and otherwise the active one. */
export function useVehicleAtOpening(ofRecord?: (records: Records) => string | undefined) {
  const store = useStore();
  return useState(() => ofRecord?.(store.records) ?? store.records.activeVehicleId ?? '');
}

/** Around a screen about one vehicle. It stays with that vehicle whichever becomes active, and closes if it is deleted. */
export function VehicleScreen({
  ofRecord,
  children,
}: PropsWithChildren<{ ofRecord?(records: Records): string | undefined }>) {
  const [vehicleId] = useVehicleAtOpening(ofRecord);
  return (
    <LogbookProvider vehicleId={vehicleId} fallback={<Leave />}>
      {children}
    </LogbookProvider>
  );
}
