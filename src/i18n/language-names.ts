import type { Language } from '../domain/schemas/language';

/** Endonyms, which are never translated: users must find their language from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  de: 'Deutsch',
  en: 'English',
  tr: 'Türkçe',
  sq: 'Shqip',
  el: 'Ελληνικά',
  ro: 'Română',
  pl: 'Polski',
  hr: 'Hrvatski',
  ru: 'Русский',
  uk: 'Українська',
  bg: 'Български',
  it: 'Italiano',
  es: 'Español',
  pt: 'Português',
};
