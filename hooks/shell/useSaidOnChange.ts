import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { announce } from '@/utils/announce';

/** A drag passes many values, and only the one that it rests on is said. */
const REST_MS = 300;

/** Does on iOS what `aria-live` does elsewhere, while its screen is in front. */
export function useSaidOnChange(text: string): void {
  const navigation = useNavigation();
  const last = useRef(text);
  useEffect(() => {
    if (Platform.OS !== 'ios' || text === last.current) return;
    last.current = text;
    const timer = setTimeout(() => navigation.isFocused() && announce(text), REST_MS);
    return () => clearTimeout(timer);
  }, [text, navigation]);
}
