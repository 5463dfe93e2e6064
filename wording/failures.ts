import { msg, t } from '@lingui/core/macro';

import { causeOf, rootMessageOf } from '@/services/storage/failures';
import { clip, sentences } from '@/utils/text';
import { translated } from '@/utils/translated';

/** Why something failed, for a driver where the cause is known, and otherwise as it was reported. */
export function explainFailure(error: unknown): string {
  const cause = causeOf(error);
  if (cause === 'damaged') return t`The log’s file is damaged.`;
  return cause === 'full' ? t`The device is out of space.` : t`Cause: ${{ cause: clip(rootMessageOf(error), 120) }}`;
}

export const unchanged = () => t`Your data is unchanged.`;

const OPENING_ADVICE = translated({
  newer: msg`It was saved by a newer version of Fuel Log, and has been left untouched. Update the app to open it.`,
  damaged: msg`Its file is damaged. Nothing has been deleted. Recovery starts from the newest earlier copy, and adds what can still be read.`,
  inUse: msg`Nothing has been deleted. Fuel Log runs in one browser tab at a time: close the other one, then retry.`,
  full: msg`The device is out of space. Nothing has been deleted: free some up, then retry.`,
});

export function explainFailedOpening(error: unknown): string {
  const cause = causeOf(error);
  return cause === 'unknown' ? sentences(t`Nothing has been deleted.`, explainFailure(error)) : OPENING_ADVICE[cause];
}

export const setAsideText = () =>
  t`The damaged file is set aside, untouched. You can save it from “Earlier copies” in Settings.`;
