import { useSaidOnChange } from '@/hooks/shell/useSaidOnChange';

import { AppText, type AppTextProps } from './AppText';
import { layout } from './layout';

/** Centred text that a press elsewhere changes, and that screen readers then say. */
export function LiveText({ children, ...text }: AppTextProps & { children: string }) {
  useSaidOnChange(children);
  return (
    // On Android, `Text` does not pass `aria-live` on.
    <AppText accessibilityLiveRegion="polite" style={layout.centredText} {...text}>
      {children}
    </AppText>
  );
}
