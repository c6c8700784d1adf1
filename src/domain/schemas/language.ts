import { z } from 'zod';

export const LANGUAGES = [
  'de',
  'en',
  'tr',
  'sq',
  'el',
  'ro',
  'pl',
  'hr',
  'ru',
  'uk',
  'bg',
  'it',
  'es',
  'pt',
] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const DEFAULT_LANGUAGE = 'de' satisfies Language;

/** Returns the first offered language among `languageCodes`, else German. */
export function chooseLanguage(languageCodes: readonly string[]): Language {
  const offeredLanguages = languageCodes.flatMap(code =>
    LANGUAGES.filter(language => language === code),
  );
  return offeredLanguages[0] ?? DEFAULT_LANGUAGE;
}
