import { byId, SETTING_NAMES, type Records, type Settings } from '@/services/domain/records';
import { changesBetween, patch, type Change } from '@/services/storage/changes';

import type { Checked } from './unreadable';

/** What an edit changed goes back. The vehicle, economy units and other settings that were chosen since stay. */
function asBefore(before: Records, after: Records, now: Records): Records {
  const vehicles = before.vehicles.map((vehicle) => {
    const [then, current] = [after, now].map((records) => byId(records.vehicles, vehicle.id)?.economyUnit);
    return current && current !== then ? { ...vehicle, economyUnit: current } : vehicle;
  });
  const settings = Object.fromEntries(
    SETTING_NAMES.map((name) => [name, (now[name] === after[name] ? before : now)[name]]),
  ) as unknown as Settings;
  const activeVehicleId = byId(vehicles, settings.activeVehicleId) ? settings.activeVehicleId : before.activeVehicleId;
  return { ...before, vehicles, ...settings, activeVehicleId };
}

/** The changes that take back an edit, when nothing else in the log has changed since. */
export function undoing(changes: readonly Change[], before: Checked, after: Records, now: Records): Change[] {
  // Rows that cannot be read are not among the records, so a change to one is taken back by itself.
  const unpatched = changes.flatMap((change) => {
    const row = change.kind === 'patch' && before.unreadable.find(({ readable }) => readable.id === change.id);
    if (!row) return [];
    return [
      patch(
        change.table,
        change.id,
        Object.fromEntries(Object.keys(change.fields).map((name) => [name, row.readable[name]])),
      ),
    ];
  });
  return [...changesBetween(now, asBefore(before.records, after, now)), ...unpatched];
}
