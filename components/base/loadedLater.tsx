import { useEffect, useState, type ComponentType } from 'react';

/** A component whose code is not needed at launch. React's `lazy` would hold it back for 300 ms, however soon it loads. */
export function loadedLater<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  const known: { Component?: ComponentType<Props> } = {};
  return function LoadedLater(props: Props) {
    const [{ Component, error }, setOutcome] = useState<typeof known & { error?: unknown }>({ ...known });
    useEffect(() => {
      if (Component) return;
      load().then(
        (loaded) => setOutcome({ ...Object.assign(known, { Component: loaded }) }),
        (cause: unknown) => setOutcome({ error: cause }),
      );
    }, [Component]);
    if (error) throw error;
    return Component ? <Component {...props} /> : null;
  };
}
