import { useRef, useState } from 'react';

export type WhileBusy = <Result>(label: string, work: Promise<Result>) => Promise<Result>;

/**
 * For actions that open a picker or a share sheet, which the phone refuses to open twice.
 * `busyWith` says what is being waited for.
 */
export function useOneAtATime() {
  const [busyWith, setBusyWith] = useState<string | null>(null);
  const isRunning = useRef(false);

  function run(action: () => Promise<unknown>): void {
    if (isRunning.current) return;
    isRunning.current = true;
    void action().finally(() => (isRunning.current = false));
  }

  function whileBusy<Result>(label: string, work: Promise<Result>): Promise<Result> {
    setBusyWith(label);
    return work.finally(() => setBusyWith(null));
  }

  return { busyWith, run, whileBusy };
}
