import type { ReactNode } from 'react';

export type AdResult = { ready: true; node: ReactNode } | { ready: false };

export interface AdBanner {
  load(): Promise<AdResult>;
}

/** The banner that ships. The app uses no ad service, so its slot stays collapsed. */
export const noAds: AdBanner = { load: async () => ({ ready: false }) };
