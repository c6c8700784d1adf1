import type { ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { chooseLanguage } from '../domain/schemas/language';
import { getTranslator } from '../i18n/translator';
import { ThemeProvider } from '../themes/ThemeProvider';

interface StorageUnavailableScreenProps {
  languageCodes: readonly string[];
  onRetry(): void;
}

/** The user's settings are in the storage that failed to open, so this follows the phone's. */
export function StorageUnavailableScreen({
  languageCodes,
  onRetry,
}: StorageUnavailableScreenProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const { t } = getTranslator(chooseLanguage(languageCodes));
  return (
    <SafeAreaProvider>
      <ThemeProvider colorScheme={isDark ? 'dark' : 'light'}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <Screen>
          <EmptyState
            illustration="error"
            title={t('privacy.storageUnavailable.title')}
            message={t('privacy.storageUnavailable.body')}
            action={{ label: t('common.retry'), onPress: onRetry }}
          />
        </Screen>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
