import { createContext } from 'react';
import { darkColors, lightColors, type Colors } from './colors';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: lightColors },
  dark: { colorScheme: 'dark', colors: darkColors },
};

export const ThemeContext = createContext(themes.light);
