export const STATUS_LOOKS = {
  overdue: { tone: 'danger', icon: 'alert-circle' },
  dueSoon: { tone: 'caution', icon: 'time' },
  ok: { tone: 'good', icon: 'checkmark-circle' },
} as const;
