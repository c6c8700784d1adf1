import type { Language } from '../domain/schemas/language';
import de from './locales/de.json';
import en from './locales/en.json';

export type Translation = typeof de;

// Functions, so that a language is evaluated only when it is used (see babel.config.js).
const LOADERS: Record<Language, () => Translation> = {
  de: () => de,
  en: () => en,
  tr: () => de,
  sq: () => de,
  el: () => de,
  ro: () => de,
  pl: () => de,
  hr: () => de,
  ru: () => de,
  uk: () => de,
  bg: () => de,
  it: () => de,
  es: () => de,
  pt: () => de,
};

export function loadTranslation(language: Language): Translation {
  return LOADERS[language]();
}
