// Hermes has no Intl.PluralRules. The polyfill must load before i18next.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../domain/schemas/language';
import { loadTranslation } from './translations';

const translators = new Map<Language, i18n>();

/** Returns the i18next instance of `language`. Its texts are loaded on the first call. */
export function getTranslator(language: Language): i18n {
  const existingTranslator = translators.get(language);
  if (existingTranslator) {
    return existingTranslator;
  }
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { [language]: { translation: loadTranslation(language) } },
    initAsync: false,
    // Texts are never rendered as HTML.
    interpolation: { escapeValue: false },
  });
  translators.set(language, translator);
  return translator;
}
