import { useLocales } from 'expo-localization';
import { createContext, type PropsWithChildren } from 'react';

import { createLocale, type Locale } from '@/utils/locale';

import { useProvided } from './provided';

const LocaleContext = createContext<Locale | null>(null);

export function LocaleProvider({ children }: PropsWithChildren) {
  const [device] = useLocales();
  const locale = createLocale(device);
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

export function useLocale(): Locale {
  return useProvided(LocaleContext);
}
