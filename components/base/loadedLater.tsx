import { useEffect, useState, type ComponentType } from 'react';

/** Components whose code is not needed at launch. React's `lazy` would hold one back for 300 ms, however soon it loads. */
export function loadedLater<Module extends object>(importModule: () => Promise<Module>) {
  let known: Module | undefined;
  const load = async () => (known = await importModule());

  function component<Name extends keyof Module>(name: Name): Module[Name] {
    return function LoadedLater(props: object) {
      const [{ module, error }, setOutcome] = useState<{ module?: Module; error?: unknown }>({ module: known });
      useEffect(() => {
        if (module) return;
        load().then(
          (loaded) => setOutcome({ module: loaded }),
          (cause: unknown) => setOutcome({ error: cause }),
        );
      }, [module]);
      if (error) throw error;
      const Component = module?.[name] as ComponentType | undefined;
      return Component ? <Component {...props} /> : null;
    } as Module[Name];
  }

  return {
    component,
    /** A failure is passed over, since the first component that is shown tries again and reports it. */
    loadAhead: () => load().catch(() => undefined),
  };
}
