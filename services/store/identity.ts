import { randomUUID } from 'expo-crypto';

import type { Identity } from '@/domain/log/records';

/** A new record gets its id when the editor opens, so saving it twice could only store it once. */
export function identityOf(stored?: Partial<Identity>): Identity {
  return { id: stored?.id ?? randomUUID(), createdAt: stored?.createdAt ?? new Date().toISOString() };
}
