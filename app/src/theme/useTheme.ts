import { createContext, use, useEffect, useMemo } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { themeSystem } from '../platform/page';
import { useSettings } from '../stores/settings';
import { buildTheme, type Theme } from './colors';
import { WIDE } from './tokens';

export const ThemeContext = createContext(buildTheme('light', 'ube'));

export const useTheme = () => use(ThemeContext);

/** The theme that the settings and the system ask for. The app provides it once. */
export function useChosenTheme(): Theme {
  const accent = useSettings((settings) => settings.accent);
  const choice = useSettings((settings) => settings.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  const theme = useMemo(() => buildTheme(scheme, accent), [scheme, accent]);
  useEffect(() => themeSystem(theme, choice), [theme, choice]);
  return theme;
}

/** Gives a hook for a style sheet that is built once per theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
  const sheets = new WeakMap<Theme, Styles>();
  function sheetFor(theme: Theme): Styles {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  }
  return function useStyles() {
    return sheetFor(useTheme());
  };
}

export const useIsWide = () => useWindowDimensions().width >= WIDE;
