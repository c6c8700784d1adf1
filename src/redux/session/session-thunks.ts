import pTimeout from 'p-timeout';
import { MAX_PIN_ATTEMPT_COUNT } from '../../domain/app-lock';
import type { Credentials } from '../../domain/callables';
import { cacheReset } from '../cache/cache-slice';
import { MEDIA_CACHE_DIRECTORY } from '../media/media-paths';
import { parseStoredValue } from '../parse-stored-value';
import { loadQueue } from '../queue/queue-thunks';
import type { AppThunk } from '../types';
import { PIN_STORAGE_KEY } from './pin-thunks';
import { saveSession } from './save-session';
import {
  type Account,
  SESSION_STORAGE_KEY,
  storedSessionSchema,
} from './session-format';
import { selectActiveAccount } from './session-selectors';
import { sessionChanged } from './session-slice';

/** Loads the queue of `account`, and drops a cache that belongs to another user or role. */
function switchUserData(account: Account | null): AppThunk {
  return (dispatch, getState, { files, logger }) => {
    const ownerKey = account && `${account.userId}/${account.role}`;
    if (getState().cache.ownerKey !== ownerKey) {
      dispatch(cacheReset(ownerKey));
      files
        .removePath(MEDIA_CACHE_DIRECTORY)
        .catch(error =>
          logger.logError('Could not remove the media cache', error),
        );
    }
    dispatch(loadQueue(account?.userId ?? null));
  };
}

/** A cold start reads the device only. */
export function restoreSession(): AppThunk {
  return (dispatch, _getState, { storage }) => {
    const session = parseStoredValue(
      storedSessionSchema,
      storage.getItem(SESSION_STORAGE_KEY),
    );
    dispatch(switchUserData(session?.account ?? null));
    if (session?.account) {
      const { account, lock, isExpired } = session;
      const canUnlock =
        lock !== null && lock.failedAttemptCount < MAX_PIN_ATTEMPT_COUNT;
      dispatch(
        sessionChanged({
          account,
          lock,
          isExpired,
          stage: canUnlock ? 'locked' : 'passwordRequired',
        }),
      );
    }
  };
}

/** Rejects with a `BackendError` if the credentials are refused. Success leads to the PIN set-up. */
export function signIn(credentials: Credentials): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { backend }) => {
    const identity = await backend.signIn(credentials);
    const account = {
      ...identity,
      companyCode: credentials.companyCode,
      username: credentials.username,
    };
    // The account changes last, so that it never meets the previous user's queue or cache.
    dispatch(
      saveSession({
        account: null,
        lock: null,
        isExpired: false,
        stage: 'signedOut',
      }),
    );
    dispatch(switchUserData(account));
    dispatch(saveSession({ account, stage: 'pinSetup' }));
  };
}

/** The longest that sign-out stays signed in to remove the push token from the server. */
const TOKEN_REMOVAL_TIMEOUT_MS = 1500;

/** Works offline. The user's queue and its photos stay on the phone for the next sign-in. */
export function signOut(): AppThunk<Promise<void>> {
  return async (
    dispatch,
    getState,
    { backend, logger, push, secureStorage },
  ) => {
    const account = selectActiveAccount(getState());
    const isOnline = getState().device.isOnline;
    const logFailure = (error: unknown): void =>
      logger.logError('A clean-up step of sign-out failed', error);

    if (account && isOnline) {
      const tokenRemoval = backend.updatePreferences(account.userId, {
        pushToken: null,
      });
      await pTimeout(tokenRemoval, {
        milliseconds: TOKEN_REMOVAL_TIMEOUT_MS,
      }).catch(logFailure);
    }
    dispatch(
      saveSession({
        account: null,
        lock: null,
        isExpired: false,
        stage: 'signedOut',
      }),
    );
    dispatch(switchUserData(null));
    await Promise.all([
      push.unregister().catch(logFailure),
      secureStorage.removeItem(PIN_STORAGE_KEY).catch(logFailure),
      backend.signOut().catch(logFailure),
    ]);
  };
}
