import { version } from '../../package.json';
import {
  DEFAULT_LANGUAGE,
  type Language,
  LANGUAGES,
} from '../../src/domain/schemas/language';
import { loadTranslation } from '../../src/i18n/translations';

const NOTICE = 'Written by `npm run generate:native`. Do not edit.';

/** Returns 1002003 for "1.2.3". android/app/build.gradle has the same formula. */
export function getBuildNumber(appVersion: string): number {
  if (!/^\d{1,3}\.\d{1,3}\.\d{1,3}$/.test(appVersion)) {
    throw new Error(
      `version=${appVersion} must be major.minor.patch, each from 0 to 999.`,
    );
  }
  return appVersion
    .split('.')
    .reduce((number, part) => number * 1000 + Number(part), 0);
}

export function getPermissionTexts(language: Language): Record<string, string> {
  const { permissions } = loadTranslation(language);
  return {
    NSCameraUsageDescription: permissions.camera,
    NSFaceIDUsageDescription: permissions.faceId,
    NSLocationWhenInUseUsageDescription: permissions.location,
    NSPhotoLibraryUsageDescription: permissions.photoLibrary,
  };
}

export function escapeAndroidString(text: string): string {
  return text
    .replace(/[\\'"]/g, '\\$&')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;');
}

function createInfoPlistStrings(language: Language): string[] {
  return [
    `/* ${NOTICE} */`,
    ...Object.entries(getPermissionTexts(language)).map(
      ([key, text]) => `"${key}" = ${JSON.stringify(text)};`,
    ),
  ];
}

function createAndroidStrings(language: Language): string[] {
  const channelName = loadTranslation(language).notifications.channels.push;
  return [
    `<!-- ${NOTICE} -->`,
    '<resources>',
    `    <string name="push_channel_name">${escapeAndroidString(channelName)}</string>`,
    '</resources>',
  ];
}

/** Returns the content of each native file that follows from package.json and the translations, by path. */
export function createGeneratedFiles(): Map<string, string> {
  const files = new Map<string, string>();
  function addFile(path: string, lines: string[]): void {
    files.set(path, `${lines.join('\n')}\n`);
  }

  addFile('ios/Config/Version.xcconfig', [
    `// ${NOTICE}`,
    `MARKETING_VERSION = ${version}`,
    `CURRENT_PROJECT_VERSION = ${getBuildNumber(version)}`,
  ]);
  for (const language of LANGUAGES) {
    const valuesDirectory =
      language === DEFAULT_LANGUAGE ? 'values' : `values-${language}`;
    addFile(
      `ios/Glanzzeit/${language}.lproj/InfoPlist.strings`,
      createInfoPlistStrings(language),
    );
    addFile(
      `android/app/src/main/res/${valuesDirectory}/translations.xml`,
      createAndroidStrings(language),
    );
  }
  return files;
}
