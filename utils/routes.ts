import type { NavigatorScreenParams } from '@react-navigation/native';

import type { NameField } from '@/domain/log/names';
import type { Records } from '@/domain/log/records';

export type TabRoutes = {
  Log: undefined;
  Stats: undefined;
  Trend: undefined;
  Reminders: undefined;
};

/** The stack's screens and their parameters. An editor without an id adds a new record. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  FillUp: { id?: string };
  Reminder: { id?: string };
  Service: { id?: string };
  Services: undefined;
  ServiceReport: undefined;
  Vehicle: { id?: string };
  Vehicles: undefined;
  Comparison: undefined;
  Years: undefined;
  Rename: { field: NameField; key: string };
  Search: undefined;
  Doubts: undefined;
  Settings: undefined;
  Copies: undefined;
  Import: { name: string; texts: readonly { name: string; text: string }[] };
  AddBackup: { records: Records; isSaved: boolean };
  Export: undefined;
};

export interface ScreenProps<Name extends keyof Routes> {
  route: { params: Routes[Name] };
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation is typed by merging into this
    interface RootParamList extends Routes {}
  }
}
