import { createContext, useContext, useState, type PropsWithChildren } from 'react';

import { useProvided } from './provided';

export interface Notice {
  readonly tone: 'good' | 'danger';
  readonly text: string;
}

const NoticeContext = createContext<Notice | null>(null);
const NotifyContext = createContext<((notice: Notice | null) => void) | null>(null);

/** Holds the outcome of the last action, which the screen in front shows until the next one. */
export function NoticeProvider({ children }: PropsWithChildren) {
  const [notice, setNotice] = useState<Notice | null>(null);
  return (
    <NotifyContext value={setNotice}>
      <NoticeContext value={notice}>{children}</NoticeContext>
    </NotifyContext>
  );
}

export function useNotice(): Notice | null {
  return useContext(NoticeContext);
}

export function useNotify(): (notice: Notice | null) => void {
  return useProvided(NotifyContext);
}
