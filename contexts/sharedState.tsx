import { createContext, useContext, useState, type Dispatch, type PropsWithChildren, type SetStateAction } from 'react';

import { useProvided } from './provided';

/** One value for the whole app, which starts as null. Setting it renders only those who read it. */
export function createSharedState<Value>() {
  const ValueContext = createContext<Value | null>(null);
  const SetContext = createContext<Dispatch<SetStateAction<Value | null>> | null>(null);

  function Provider({ children }: PropsWithChildren) {
    const [value, setValue] = useState<Value | null>(null);
    return (
      <SetContext value={setValue}>
        <ValueContext value={value}>{children}</ValueContext>
      </SetContext>
    );
  }
  const useValue = () => useContext(ValueContext);
  const useSet = () => useProvided(SetContext);
  return [Provider, useValue, useSet] as const;
}
