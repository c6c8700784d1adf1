import { useTranslation } from 'react-i18next';
import { chooseLanguage, type Language } from '../domain/schemas/language';

export function useLanguage(): Language {
  return chooseLanguage([useTranslation().i18n.language]);
}
