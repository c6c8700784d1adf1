import type { Language } from '../domain/schemas/language';
import bg from './locales/bg.json';
import de from './locales/de.json';
import el from './locales/el.json';
import en from './locales/en.json';
import es from './locales/es.json';
import hr from './locales/hr.json';
import it from './locales/it.json';
import pl from './locales/pl.json';
import pt from './locales/pt.json';
import ro from './locales/ro.json';
import ru from './locales/ru.json';
import sq from './locales/sq.json';
import tr from './locales/tr.json';
import uk from './locales/uk.json';

export type Translation = typeof de;

// Functions, so that a language is evaluated only when it is used (see babel.config.js).
const LOADERS: Record<Language, () => Translation> = {
  de: () => de,
  en: () => en,
  tr: () => tr,
  sq: () => sq,
  el: () => el,
  ro: () => ro,
  pl: () => pl,
  hr: () => hr,
  ru: () => ru,
  uk: () => uk,
  bg: () => bg,
  it: () => it,
  es: () => es,
  pt: () => pt,
};

export function loadTranslation(language: Language): Translation {
  return LOADERS[language]();
}
