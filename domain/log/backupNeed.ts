import type { FillUp, Records } from './records';

const FILL_UPS_TO_REMIND = 20;

export function countEnteredAfter(fillUps: readonly FillUp[], moment: string | null): number {
  return moment === null ? fillUps.length : fillUps.filter(({ createdAt }) => createdAt > moment).length;
}

type Backups = Pick<Records, 'fillUps' | 'backedUpUntil' | 'backedUpBeyond' | 'backupReminderFrom'>;

/** How many fill-ups are in no backup that the driver has saved. */
export function countNotBackedUp({ fillUps, backedUpUntil, backedUpBeyond }: Backups): number {
  return Math.max(countEnteredAfter(fillUps, backedUpUntil) - backedUpBeyond, 0);
}

/** That count, once it is 20 more than when the reminder was last dismissed. */
export function backupReminderOf(backups: Backups): number | null {
  const count = countNotBackedUp(backups);
  return count >= backups.backupReminderFrom + FILL_UPS_TO_REMIND ? count : null;
}
