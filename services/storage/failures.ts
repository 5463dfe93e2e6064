export class NewerDatabaseError extends Error {}
export class DamagedDatabaseError extends Error {}
/** In a browser, another tab has the database. */
export class DatabaseInUseError extends Error {}

export type FailureCause = 'newer' | 'damaged' | 'inUse' | 'full' | 'unknown';

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Without the call, the class, SQLite's code and the line of source that Expo wraps a native error in. */
export function rootMessageOf(error: unknown): string {
  const root = messageOf(error).split('→ Caused by:').pop()!;
  return root.trim().replace(/^[\w$.]+Exception: |Error code [^:]*: | \(at \S+:\d+\)$/g, '');
}

/** expo-sqlite passes on SQLite's own wording, and no code that all platforms share. */
export function causeOf(error: unknown): FailureCause {
  if (error instanceof NewerDatabaseError) return 'newer';
  if (error instanceof DatabaseInUseError) return 'inUse';
  const message = messageOf(error);
  // An edit is planned from the rows that were read, so one of them can only be missing from a damaged index.
  const isDamaged =
    /malformed|not a database|unsupported file format|no such (table|column)|has no column|JSON cannot hold BLOB|FOREIGN KEY constraint/i;
  if (error instanceof DamagedDatabaseError || isDamaged.test(message)) return 'damaged';
  return /disk is full|no space left|quota/i.test(message) ? 'full' : 'unknown';
}
