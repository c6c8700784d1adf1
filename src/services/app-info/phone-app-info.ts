import { getBuildNumber, getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import type { AppInfo } from './app-info';

export function getPhoneAppInfo(): AppInfo {
  return {
    version: getVersion(),
    buildNumber: getBuildNumber(),
    languageCodes: getLocales().map(locale => locale.languageCode),
  };
}
