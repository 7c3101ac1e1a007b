import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from '../constants/tokens';

const THEMES = {
  dark: { isDark: true, colors: darkColors },
  light: { isDark: false, colors: lightColors },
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

/** `createStyles` is a module-level `(colors) => StyleSheet.create({...})`. */
export function useThemedStyles(createStyles) {
  const { colors } = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
