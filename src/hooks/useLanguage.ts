import { useContext } from 'react';
import { I18nContext } from 'react-i18next';
import { chooseLanguage, type Language } from '../domain/schemas/language';

/** Each language has its own instance, so the context suffices. `useTranslation` copies it on every mount. */
export function useLanguage(): Language {
  return chooseLanguage([useContext(I18nContext).i18n.language]);
}
