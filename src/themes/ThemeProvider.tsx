import type { ReactElement, ReactNode } from 'react';
import { ThemeContext, themes, type ColorScheme } from './theme';

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({
  colorScheme,
  children,
}: ThemeProviderProps): ReactElement {
  return <ThemeContext value={themes[colorScheme]}>{children}</ThemeContext>;
}
