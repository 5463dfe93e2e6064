/** Only a clear difference has a colour. */
export const VERDICT_LOOKS = {
  better: { name: 'checkmark-circle', tone: 'good' },
  worse: { name: 'alert-circle', tone: 'caution' },
} as const;
