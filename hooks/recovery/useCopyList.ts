import { t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';

import { useOverlay } from '@/contexts/OverlayContext';
import { useFromStore } from '@/contexts/StoreContext';
import { useOneAtATime } from '@/hooks/shell/useOneAtATime';
import { useFiles } from '@/hooks/transfer/useFiles';
import { useRestore } from '@/hooks/transfer/useRestore';
import {
  copyFailure,
  describeCopies,
  listCopies,
  readCopy,
  type EarlierCopy,
  type ListedCopy,
} from '@/services/recovery/earlierCopies';
import { listSetAside, readSetAside } from '@/services/recovery/recoveredLog';
import { damagedFile } from '@/services/transfer/backup/write';
import { dayOf } from '@/utils/clock';
import { explainFailure } from '@/wording/failures';

type SetAside = Awaited<ReturnType<typeof listSetAside>>[number];

/** The earlier copies and the damaged files that were set aside, and what can be done with each. Null while they are listed. */
export function useCopyList() {
  const files = useFiles();
  const { tell } = useOverlay();
  const { busyWith, run, whileBusy } = useOneAtATime();
  const restore = useRestore(whileBusy);
  const revision = useFromStore((store) => store.revision);
  const [listed, setListed] = useState<{ copies: ListedCopy[]; setAside: SetAside[]; failure: unknown } | null>(null);
  const [attempts, setAttempts] = useState(0);
  useEffect(() => {
    Promise.all([describeCopies(), listSetAside()]).then(
      ([copies, setAside]) => setListed({ copies, setAside, failure: copyFailure() }),
      (failure: unknown) => setListed({ copies: [], setAside: [], failure }),
    );
  }, [revision, attempts]);

  /** The newest copy is replaced as the log changes, so the one on screen may have given way to a newer. */
  async function current(copy: EarlierCopy): Promise<EarlierCopy> {
    const copies = await listCopies();
    return (
      copies.find(({ name }) => name === copy.name) ?? copies.reverse().find(({ time }) => time > copy.time) ?? copy
    );
  }

  const guarded = (action: () => Promise<unknown>) =>
    run(() =>
      action()
        .catch((error: unknown) => tell(t`That didn’t work`, explainFailure(error), t`Nothing has changed.`))
        .finally(() => setAttempts((count) => count + 1)),
    );

  return {
    listed,
    busyWith,
    restore: (copy: EarlierCopy) =>
      guarded(async () =>
        restore(await whileBusy(t`Checking the copy…`, current(copy).then(readCopy)), { isSaved: false }),
      ),
    save: ({ name, time }: SetAside) =>
      guarded(async () => files.save(damagedFile(await readSetAside(name), dayOf(new Date(time))))),
  };
}
