// Released, and so never edited. It imports no code, which a later edit could change.
import type { Connection } from '../connection';
import type { LooseRow } from '../tables';

/** Null for anything but a decimal above zero, as in a damaged row. */
function millionthsOf(value: unknown): bigint | null {
  const [, integer, fraction = ''] = /^(\d+)(?:\.(\d{1,6}))?$/.exec(String(value)) ?? [];
  return (integer && BigInt(integer + fraction.padEnd(6, '0'))) || null;
}

/** Version 3 did not say that a volume came from the two prices. It shows where they do not divide exactly. */
export function wasByMoney(row: LooseRow): boolean {
  const [total, price, volume] = [row.totalCost, row.pricePerUnit, row.volume].map(millionthsOf);
  if (row.priceEntry !== 'total' || !total || !price || !volume) return false;
  const rounded = (dividend: bigint, divisor: bigint) => (2n * dividend + divisor) / (2n * divisor);
  return (
    price % 1000n === 0n &&
    rounded(total * 1_000_000n, volume) !== price &&
    rounded(total * 1000n, price) * 1000n === volume
  );
}

async function markPurchasesByMoney(db: Connection): Promise<void> {
  const rows = await db.getAllAsync<LooseRow>(
    "SELECT id, volume, pricePerUnit, totalCost, priceEntry FROM fillUps WHERE priceEntry = 'total'",
    [],
  );
  const ids = JSON.stringify(rows.filter(wasByMoney).map(({ id }) => id));
  await db.runAsync("UPDATE fillUps SET priceEntry = 'both' WHERE id IN (SELECT value FROM json_each(?))", [ids]);
}

export const TO_VERSION_4 = [
  markPurchasesByMoney,
  'ALTER TABLE fillUps ADD COLUMN fuel TEXT',
  'ALTER TABLE fillUps ADD COLUMN station TEXT',
  'ALTER TABLE fillUps ADD COLUMN readingInFile TEXT',
  'ALTER TABLE reminders ADD COLUMN startDate TEXT',
  'ALTER TABLE reminders ADD COLUMN startOdometer TEXT',
  'ALTER TABLE services ADD COLUMN visitId TEXT',
  'ALTER TABLE settings DROP COLUMN newestLostAt',
  "ALTER TABLE settings ADD COLUMN deletedIds TEXT NOT NULL DEFAULT '[]'",
];
