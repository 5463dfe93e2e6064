import { useEffect, useState } from 'react';

import { Store } from '@/contexts/store';
import type { Repository } from '@/services/storage/repository';

type Opening = { store: Store } | { error: unknown; retry(): void } | null;

/** Null while the database is being opened and read. */
export function useOpenedStore(openRepository: () => Promise<Repository>): Opening {
  const [opening, setOpening] = useState<Opening>(null);
  useEffect(() => {
    function open() {
      Store.open(openRepository).then(
        (store) => setOpening({ store }),
        (error: unknown) => setOpening({ error, retry }),
      );
    }
    function retry() {
      setOpening(null);
      open();
    }
    open();
  }, [openRepository]);
  return opening;
}
