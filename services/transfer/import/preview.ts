import type { Day } from '@/services/domain/days';
import { byId, type Identity, type Records } from '@/services/domain/records';
import type { Locale } from '@/utils/locale';

import { additionsOf, withAdditions, type Additions } from './additions';
import type { Part } from './openFile';
import { previewPart, type Answers, type PartPreview } from './previewPart';
import { partOf, type Progress } from './progress';

export interface Preview {
  readonly parts: readonly PartPreview[];
  /** Null while anything is unanswered. */
  readonly additions: Additions | null;
}

export interface ImportContext {
  readonly records: Records;
  readonly locale: Locale;
  readonly today: Day;
  /** The new records' ids and times follow from it. */
  readonly identity: Identity;
}

/** The ids keep the order in which they are made. */
function identitiesFrom({ id, createdAt }: Identity, part: number): () => Identity {
  let made = 0;
  return () => ({ id: `${id}-${String(part).padStart(2, '0')}${String(made++).padStart(6, '0')}`, createdAt });
}

/** Works out what importing a file would add, storing nothing. Each part meets the log as the ones before it would leave it. */
export async function previewImport(
  file: readonly Part[],
  answers: readonly (Answers | undefined)[],
  { records: stored, locale, today, identity }: ImportContext,
  progress: Progress,
): Promise<Preview> {
  const parts: PartPreview[] = [];
  const previewed = () => parts.flatMap(({ vehicles }) => vehicles);
  for (const [i, part] of file.entries()) {
    const records = withAdditions(stored, previewed());
    const earlier = previewed().flatMap(({ vehicle }) => byId(records.vehicles, vehicle.id) ?? []);
    const context = {
      records,
      locale,
      today,
      earlier,
      isOnlyPart: file.length === 1,
      nextIdentity: identitiesFrom(identity, i),
    };
    parts.push(
      await previewPart(part, answers[i] ?? {}, context, partOf(progress, i / file.length, (i + 1) / file.length)),
    );
  }
  return { parts, additions: parts.every(({ isReady }) => isReady) ? additionsOf(previewed()) : null };
}
