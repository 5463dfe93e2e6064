import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';

import { CrashBoundary } from '@/components/base/CrashBoundary';
import { Prompt } from '@/components/base/Prompt';
import { OverlayHost } from '@/components/shell/OverlayHost';
import { EconomyUnitProvider } from '@/contexts/EconomyUnitContext';
import { LocaleProvider } from '@/contexts/LocaleContext';
import { LogbookProvider } from '@/contexts/LogbookContext';
import { NoticeProvider } from '@/contexts/NoticeContext';
import { OverlayProvider } from '@/contexts/OverlayContext';
import { StoreContext } from '@/contexts/StoreContext';
import { useOpenedStore } from '@/hooks/useOpenedStore';
import type { AdBanner } from '@/services/ads/adBanner';
import { removeHandedOutFiles } from '@/services/backup/files';
import { OPEN_FAILURE_ADVICE } from '@/services/storage/host';
import { NewerDatabaseError } from '@/services/storage/migrations';
import type { Repository } from '@/services/storage/repository';

import { Navigator } from './Navigator';

export interface Services {
  openRepository(): Promise<Repository>;
  adBanner: AdBanner;
}

const NEWER_ADVICE =
  'It was saved by a newer version of Fuel Log, and has been left untouched. Update the app to open it.';

/** Opens the database behind the splash screen, then shows the app or why it cannot. */
export function Launch({ openRepository, adBanner }: Services) {
  const opening = useOpenedStore(openRepository);
  useEffect(() => {
    if (!opening) return;
    hideSplash();
    removeHandedOutFiles();
  }, [opening]);

  if (!opening) return null;
  if ('error' in opening) {
    return (
      <Prompt
        icon="alert-circle-outline"
        title="Couldn't open your log"
        text={opening.error instanceof NewerDatabaseError ? NEWER_ADVICE : OPEN_FAILURE_ADVICE}
        action={{ label: 'Retry', onPress: opening.retry }}
      />
    );
  }
  return (
    <CrashBoundary>
      <StoreContext value={opening.store}>
        <LocaleProvider>
          <LogbookProvider>
            <NoticeProvider>
              <OverlayProvider>
                <EconomyUnitProvider isInSight>
                  <OverlayHost>
                    <Navigator adBanner={adBanner} />
                  </OverlayHost>
                </EconomyUnitProvider>
              </OverlayProvider>
            </NoticeProvider>
          </LogbookProvider>
        </LocaleProvider>
      </StoreContext>
    </CrashBoundary>
  );
}
