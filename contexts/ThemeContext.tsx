import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useContext, useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { THEMES, type Theme } from '@/theme';
import { memoize } from '@/utils/memoize';

const ThemeContext = createContext(THEMES.light);

/** Follows the system, live. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  useEffect(() => {
    // The window shows behind the app while a screen slides or the keyboard moves.
    void setBackgroundColorAsync(theme.color.page);
  }, [theme]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Gives a hook for styles that depend on the palette. They are made once for each. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(describe: (theme: Theme) => Styles) {
  const stylesFor = memoize((theme: Theme) => StyleSheet.create(describe(theme)));
  return function useStyles(): Styles {
    return stylesFor(useTheme());
  };
}
