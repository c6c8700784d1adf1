import { useMemo } from 'react';
import { createFormats, type Formats } from '../i18n/formats';
import { useLanguage } from './useLanguage';

export function useFormats(): Formats {
  const language = useLanguage();
  return useMemo(() => createFormats(language), [language]);
}
