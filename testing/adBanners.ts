import type { ReactNode } from 'react';

import type { AdBanner } from '@/services/ads/adBanner';

// The three ways in which an ad service can answer.

export function lateAd(node: ReactNode, delayMs: number): AdBanner {
  return { load: () => new Promise((resolve) => setTimeout(() => resolve({ ready: true, node }), delayMs)) };
}

export const rejectingAd: AdBanner = { load: () => Promise.reject(new Error('No ad')) };

export const silentAd: AdBanner = { load: () => new Promise(() => undefined) };
