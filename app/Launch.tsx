import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';

import { CrashBoundary } from '@/components/base/CrashBoundary';
import { loadedLater } from '@/components/base/loadedLater';
import { OpenFailure } from '@/components/damage/OpenFailure';
import { OverlayHost } from '@/components/shell/OverlayHost';
import { NoticeProvider } from '@/contexts/NoticeContext';
import { SavedFillUpProvider } from '@/contexts/SavedFillUpContext';
import { StoreContext } from '@/contexts/StoreContext';
import { UndoProvider } from '@/contexts/UndoContext';
import { useEarlierCopies } from '@/hooks/recovery/useEarlierCopies';
import { useLanguage } from '@/hooks/shell/useLanguage';
import { useOpenedStore } from '@/hooks/shell/useOpenedStore';
import type { AdBanner } from '@/services/ads/adBanner';
import { keepOffline } from '@/services/device/installing';
import type { OpenRepository } from '@/services/storage/repository';
import { removeSharedCopies } from '@/services/transfer/files';

// Its code loads while the database is being opened.
const firstScreen = loadedLater(() => import('./Navigator'));
const Navigator = firstScreen.component('Navigator');

export interface Dependencies {
  openRepository: OpenRepository;
  adBanner: AdBanner;
}

/** Opens the database and loads the language behind the splash screen, then shows the app or why it cannot. */
export function Launch({ openRepository, adBanner }: Dependencies) {
  const opening = useOpenedStore(openRepository);
  useEarlierCopies(opening && 'store' in opening ? opening.store : undefined);
  const language = useLanguage();
  useEffect(() => void firstScreen.loadAhead(), []);
  useEffect(() => {
    if (!opening || !language) return;
    hideSplash();
    // Only now, so that the download does not slow the launch. Without a network, the next launch tries again.
    keepOffline().catch((error: unknown) => console.info('The app was not downloaded', error));
  }, [opening, language]);
  useEffect(() => {
    // The next launch tries again, and this must not keep the driver from the log.
    removeSharedCopies().catch((error: unknown) => console.warn('Shared copies were not removed', error));
  }, []);

  if (!opening || !language) return null;
  // Words are not watched for changes, so the screens start afresh in a new language.
  if ('error' in opening) {
    return (
      <OverlayHost key={language}>
        <OpenFailure {...opening} />
      </OverlayHost>
    );
  }
  return (
    <CrashBoundary key={language}>
      <StoreContext value={opening}>
        <NoticeProvider>
          <SavedFillUpProvider>
            <UndoProvider>
              <Navigator adBanner={adBanner} />
            </UndoProvider>
          </SavedFillUpProvider>
        </NoticeProvider>
      </StoreContext>
    </CrashBoundary>
  );
}
