import { createContext, useContext, type PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';

import { EXTRA_TEXT_SCALE } from '@/theme';

const TextScaleContext = createContext(1);

export function TextScaleProvider({ children }: PropsWithChildren) {
  return <TextScaleContext value={useWindowDimensions().fontScale * EXTRA_TEXT_SCALE}>{children}</TextScaleContext>;
}

/** How much the user has enlarged text. It follows the setting, live. */
export function useTextScale(): number {
  return useContext(TextScaleContext);
}
