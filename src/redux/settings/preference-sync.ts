import { createSelector } from '@reduxjs/toolkit';
import { isNetworkError } from '../../services/backend/backend-error';
import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../services/unsubscribe';
import { selectIsOnline } from '../device/device-selectors';
import {
  selectActiveAccount,
  selectCurrentUser,
} from '../session/session-selectors';
import type { ReduxStore, RootState } from '../types';
import { watchState } from '../watch-state';
import { selectLanguage } from './settings-selectors';

/** Copies the language and the face-unlock switch to the user document. Pushes use that language. */
export function startPreferenceSync(
  store: ReduxStore,
  { appInfo, backend, logger }: Services,
): Unsubscribe {
  // A change of the user document is no trigger, or two phones would overwrite each other for ever.
  const selectLocalPreferences = createSelector(
    [
      (state: RootState) =>
        selectActiveAccount(state) !== null &&
        selectCurrentUser(state) !== undefined &&
        selectIsOnline(state),
      (state: RootState) => selectLanguage(state, appInfo),
      (state: RootState) => state.session.lock?.isBiometricEnabled ?? false,
    ],
    (canSend, language, faceUnlock) =>
      canSend ? { language, faceUnlock } : null,
  );

  return watchState(store, selectLocalPreferences, preferences => {
    const user = selectCurrentUser(store.getState());
    if (
      !preferences ||
      !user ||
      (user.language === preferences.language &&
        user.faceUnlock === preferences.faceUnlock)
    ) {
      return;
    }
    backend.updatePreferences(user.id, preferences).catch(error => {
      if (!isNetworkError(error)) {
        logger.logError(
          `Could not store the preferences of user ${user.id}`,
          error,
        );
      }
    });
  });
}
