import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useAppSelector } from '../hooks/useAppSelector';
import { useServices } from '../hooks/useServices';
import { getTranslator } from '../i18n/translator';
import { selectLanguage } from '../redux/settings/settings-selectors';
import { ThemeProvider } from '../themes/ThemeProvider';

/** Applies the language and the theme from Settings. */
export function SettingsProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { appInfo } = useServices();
  const language = useAppSelector(state => selectLanguage(state, appInfo));
  const theme = useAppSelector(state => state.settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <I18nextProvider i18n={getTranslator(language)}>
      <ThemeProvider colorScheme={theme === 'system' ? systemScheme : theme}>
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
}
