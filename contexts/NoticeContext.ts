import { createSharedState } from './sharedState';

export interface NoticeAction {
  readonly label: string;
  onPress(): void;
}

/** The outcome of the last action. The screen in front shows it until the next action, or until it is left. */
export interface Notice {
  readonly tone: 'good' | 'danger';
  readonly text: string;
  readonly detail?: string;
  readonly actions?: readonly NoticeAction[];
}

export const [NoticeProvider, useNotice, useNotify] = createSharedState<Notice>();
