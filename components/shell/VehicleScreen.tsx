import { useIsFocused, useNavigation, type RouteProp } from '@react-navigation/native';
import { createContext, useEffect, useState, type PropsWithChildren } from 'react';

import { LogbookProvider } from '@/contexts/LogbookContext';
import { useStore } from '@/contexts/StoreContext';
import { byId, type Records, type Rows, type TableName } from '@/domain/log/records';
import type { Routes } from '@/utils/routes';

/** Takes the place of a screen whose vehicle has gone. */
function Leave() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) navigation.goBack();
  }, [isFocused, navigation]);
  return null;
}

const EDITED_TABLES: Partial<Record<keyof Routes, Exclude<TableName, 'vehicles'>>> = {
  FillUp: 'fillUps',
  Reminder: 'reminders',
  Service: 'services',
};

/** The vehicle of the record that a screen is opened for, or else the active one. */
function vehicleIdFor({ name, params }: RouteProp<Routes>, records: Records): string {
  const table = EDITED_TABLES[name];
  const record = table && byId<Rows[typeof table]>(records[table], (params as Routes['FillUp']).id);
  return record?.vehicleId ?? records.activeVehicleId ?? '';
}

/** Lets the Fill-up editor move to another vehicle. */
export const SetVehicleContext = createContext<((vehicleId: string) => void) | null>(null);

/** Around a screen about one vehicle. It stays with that vehicle whichever becomes active, and closes if it is deleted. */
export function VehicleScreen({ route, children }: PropsWithChildren<{ route: RouteProp<Routes> }>) {
  const store = useStore();
  const [vehicleId, setVehicleId] = useState(() => vehicleIdFor(route, store.records));
  return (
    <SetVehicleContext value={setVehicleId}>
      <LogbookProvider vehicleId={vehicleId} fallback={<Leave />}>
        {children}
      </LogbookProvider>
    </SetVehicleContext>
  );
}
