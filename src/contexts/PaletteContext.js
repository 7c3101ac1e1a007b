import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from '../constants/tokens';

const THEMES = {
  dark: { isDark: true, colors: darkColors, stylesByFactory: new WeakMap() },
  light: { isDark: false, colors: lightColors, stylesByFactory: new WeakMap() },
};

const PaletteContext = createContext(null);

export function PaletteProvider({ themeName = 'system', children }) {
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = THEMES[themeName === 'system' ? systemThemeName : themeName];
  return <PaletteContext value={theme}>{children}</PaletteContext>;
}

/** Returns `{colors, isDark}`. */
export function useTheme() {
  const theme = useContext(PaletteContext);
  if (!theme) throw new Error('useTheme must be called inside a PaletteProvider');
  return theme;
}

function getThemedStyles({ colors, stylesByFactory }, createStyles) {
  if (!stylesByFactory.has(createStyles)) stylesByFactory.set(createStyles, createStyles(colors));
  return stylesByFactory.get(createStyles);
}

/** `createStyles` is a module-level `(colors) => StyleSheet.create({...})`. It runs once a theme. */
export function useThemedStyles(createStyles) {
  return getThemedStyles(useTheme(), createStyles);
}
