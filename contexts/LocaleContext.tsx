import { useLocales } from 'expo-localization';
import { createContext, type PropsWithChildren } from 'react';

import { createLocale, withRegion, type Locale } from '@/utils/locale';

import { useProvided } from './provided';

const LocaleContext = createContext<Locale | null>(null);

export function LocaleProvider({ children }: PropsWithChildren) {
  const locale = createLocale(withRegion(useLocales()));
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

export function useLocale(): Locale {
  return useProvided(LocaleContext);
}
