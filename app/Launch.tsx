import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';

import { CrashBoundary } from '@/components/base/CrashBoundary';
import { OpenFailure } from '@/components/damage/OpenFailure';
import { OverlayHost } from '@/components/shell/OverlayHost';
import { NoticeProvider } from '@/contexts/NoticeContext';
import { SavedFillUpProvider } from '@/contexts/SavedFillUpContext';
import { StoreContext } from '@/contexts/StoreContext';
import { useOpenedStore } from '@/hooks/useOpenedStore';
import type { AdBanner } from '@/services/ads/adBanner';
import type { Repository } from '@/services/storage/repository';
import { removeSharedCopies } from '@/services/transfer/files';

import { Navigator } from './Navigator';

export interface Dependencies {
  openRepository(): Promise<Repository>;
  adBanner: AdBanner;
}

/** Opens the database behind the splash screen, then shows the app or why it cannot. */
export function Launch({ openRepository, adBanner }: Dependencies) {
  const opening = useOpenedStore(openRepository);
  useEffect(() => {
    if (opening) hideSplash();
  }, [opening]);
  useEffect(() => {
    // The next launch tries again, and this must not keep the driver from the log.
    removeSharedCopies().catch((error: unknown) => console.warn('Shared copies were not removed', error));
  }, []);

  if (!opening) return null;
  if ('error' in opening) {
    return (
      <OverlayHost>
        <OpenFailure {...opening} openRepository={openRepository} />
      </OverlayHost>
    );
  }
  return (
    <CrashBoundary>
      <StoreContext value={opening}>
        <NoticeProvider>
          <SavedFillUpProvider>
            <Navigator adBanner={adBanner} />
          </SavedFillUpProvider>
        </NoticeProvider>
      </StoreContext>
    </CrashBoundary>
  );
}
