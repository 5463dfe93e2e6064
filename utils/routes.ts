/** The stack's screens and their parameters. An editor without an id adds a new record. */
export type Routes = {
  Tabs: undefined;
  FillUp: { id?: string };
  Reminder: { id?: string };
  Vehicle: { id?: string };
  Vehicles: undefined;
  Settings: undefined;
};

export interface EditorProps {
  route: { params: { id?: string } };
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends Routes {}
  }
}
