export const VERDICT_LOOKS = {
  better: { name: 'checkmark-circle', tone: 'good' },
  worse: { name: 'alert-circle', tone: 'caution' },
  similar: { name: 'remove-circle', tone: 'detail' },
} as const;
