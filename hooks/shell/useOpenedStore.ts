import { useEffect, useState } from 'react';

import type { OpenStore } from '@/contexts/StoreContext';
import { openLog } from '@/services/recovery/recoveredLog';
import type { OpenRepository } from '@/services/storage/repository';
import { Store } from '@/services/store/store';

export interface FailedOpening {
  readonly error: unknown;
  retry(): void;
}

/** Null while the database is being opened and read. */
export function useOpenedStore(openRepository: OpenRepository): OpenStore | FailedOpening | null {
  const [opening, setOpening] = useState<OpenStore | FailedOpening | null>(null);
  useEffect(() => {
    const fail = (error: unknown) => setOpening({ error, retry });
    function open() {
      Store.open(() => openLog(openRepository)).then((store) => {
        const abandon = (error: unknown) => void store.close().then(() => fail(error), fail);
        setOpening({ store, abandon });
      }, fail);
    }
    function retry() {
      setOpening(null);
      open();
    }
    open();
  }, [openRepository]);
  return opening;
}
