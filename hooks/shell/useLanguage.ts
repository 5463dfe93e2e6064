import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { languageFor, loadLanguage, type Language } from '@/utils/language';

/** Follows the device's language. Gives the one in use, which is null until the first has loaded. */
export function useLanguage(): Language | null {
  const wanted = languageFor(useLocales().map(({ languageTag }) => languageTag));
  const [inUse, setInUse] = useState<Language | null>(null);
  useEffect(() => {
    let isWanted = true;
    void loadLanguage(wanted).then((activate) => {
      if (!isWanted) return;
      const language = activate();
      // A browser's screen reader picks its voice by this.
      if (Platform.OS === 'web') document.documentElement.lang = language;
      setInUse(language);
    });
    return () => void (isWanted = false);
  }, [wanted]);
  return inUse;
}
