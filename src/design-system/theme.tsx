import { createContext, useContext, type PropsWithChildren } from 'react';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './tokens';

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({
  isDark,
  children,
}: PropsWithChildren<{ isDark: boolean }>) {
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
