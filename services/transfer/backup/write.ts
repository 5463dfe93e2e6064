import { NO_RECORDS, type Records, type Vehicle } from '@/domain/log/records';
import type { Day } from '@/domain/numbers/days';
import { APP, writeBackup } from '@/services/storage/backupFormat';
import type { OutgoingFile } from '@/services/transfer/chosenFile';

import { recordsOfVehicle } from './meetBackup';

export function backupFile(records: Records, today: Day): OutgoingFile {
  const contents = writeBackup(records, today);
  return { name: `${APP}-${today}.json`, contents, mimeType: 'application/json', uti: 'public.json' };
}

/** With nothing of the other vehicles, for a partner or a buyer. */
export function vehicleBackupFile(records: Records, vehicle: Vehicle, today: Day): OutgoingFile {
  const own = {
    ...NO_RECORDS,
    ...recordsOfVehicle(records, vehicle.id),
    vehicles: [vehicle],
    activeVehicleId: vehicle.id,
  };
  return { ...backupFile(own, today), name: `${APP}-one-vehicle-${today}.json` };
}

/** A database that cannot be opened, for the driver to take to someone who may read it. */
export function damagedFile(contents: Uint8Array, day: Day): OutgoingFile {
  return { name: `${APP}-damaged-${day}.db`, contents, mimeType: 'application/octet-stream', uti: 'public.database' };
}
