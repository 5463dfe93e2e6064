import { countEnteredAfter } from '@/domain/log/backupNeed';
import { byId, SETTING_NAMES, settingsOf, type Records, type Settings, type Tables } from '@/domain/log/records';
import { changesBetween, changeSettings, ERASE, type Change } from '@/services/storage/changes';
import { schemaOf, TABLE_NAMES, withoutLinks, type LooseRow } from '@/services/storage/tables';

import type { Checked } from './checkStored';

/** A backup that was saved after the edit lacks the fill-ups that are now coming back. */
function backedUpBeyond(before: Records, now: Records): number {
  const held = new Set(now.fillUps.map(({ id }) => id));
  const returning = before.fillUps.filter(({ id }) => !held.has(id));
  return now.backedUpBeyond - (returning.length - countEnteredAfter(returning, now.backedUpUntil));
}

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
  const backup = now.backedUpUntil !== after.backedUpUntil && { backedUpBeyond: backedUpBeyond(before, now) };
  return { ...before, vehicles, ...settings, activeVehicleId, ...backup };
}

/** Every row as it was stored, but for those whose owner was gone, which the database would refuse. */
function puttingBack(damaged: Tables): Change[] {
  const ids = new Map<string, Set<unknown>>();
  return TABLE_NAMES.map((table) => {
    const { parent, link } = schemaOf(table);
    const all = damaged[table] as readonly object[] as readonly LooseRow[];
    const owned = all.filter((row) => !parent || ids.get(parent.table)!.has(row[parent.field]));
    const rows = link ? withoutLinks(table, owned, (id) => !ids.get(link.table)!.has(id)) : owned;
    ids.set(table, new Set(rows.map(({ id }) => id)));
    return { kind: 'put', table, rows: rows as never, isDamaged: true };
  });
}

/** The changes that take back an edit, when nothing else in the log has changed since. */
export function undoing(changes: readonly Change[], before: Checked, after: Checked, now: Records): Change[] {
  const target = asBefore(before.records, after.records, now);
  const touchedDamage =
    changes.some(({ kind }) => kind === 'erase' || kind === 'patch') ||
    after.unreadable.length !== before.unreadable.length ||
    TABLE_NAMES.some((table) => after.leftOut[table] !== before.leftOut[table]);
  // Rows that cannot be read are not among the records, so no comparison of records would bring them back.
  if (before.damaged && touchedDamage)
    return [ERASE, ...puttingBack(before.damaged), changeSettings(settingsOf(target))];
  return changesBetween(now, target);
}
