import {
  chooseLanguage,
  DEFAULT_LANGUAGE,
  type Language,
} from '../../domain/schemas/language';
import type { AppInfo } from '../../services/app-info/app-info';
import { selectCurrentUser } from '../session/session-selectors';
import type { RootState } from '../types';

/**
 * The user's choice on this phone, else the language of the account, else the phone's. German on the
 * account is only the default, so the phone's language outranks it.
 */
export function selectLanguage(
  state: RootState,
  { languageCodes }: AppInfo,
): Language {
  const accountLanguage =
    selectCurrentUser(state)?.language ?? DEFAULT_LANGUAGE;
  return (
    state.settings.language ??
    (accountLanguage === DEFAULT_LANGUAGE
      ? chooseLanguage(languageCodes)
      : accountLanguage)
  );
}
