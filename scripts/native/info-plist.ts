import { DEFAULT_LANGUAGE } from '../../src/domain/schemas/language';
import { getPermissionTexts } from './generated-files';

export function findInfoPlistProblems(
  infoPlist: Record<string, unknown>,
): string[] {
  const problems = Object.keys(infoPlist)
    .filter(key => /^NS(LocationAlways|UserTracking|AppTransport)/.test(key))
    .map(key => `Info.plist has the forbidden key ${key}.`);
  const backgroundModes = infoPlist.UIBackgroundModes;
  if (Array.isArray(backgroundModes) && backgroundModes.includes('location')) {
    problems.push('Info.plist has "location" in UIBackgroundModes.');
  }
  // iOS terminates the app if a key is only in InfoPlist.strings.
  for (const key of Object.keys(getPermissionTexts(DEFAULT_LANGUAGE))) {
    if (!infoPlist[key]) {
      problems.push(`Info.plist has no text for ${key}.`);
    }
  }
  return problems;
}
