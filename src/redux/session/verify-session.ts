import type { AppThunk } from '../types';
import { saveSession } from './save-session';
import type { Account } from './session-format';
import { selectActiveAccount } from './session-selectors';

/** Pauses the queue and the listeners and asks for sign-in, unless `account` is no longer the active one. */
export function expireSession(account: Account): AppThunk {
  return (dispatch, getState) => {
    if (selectActiveAccount(getState()) === account) {
      dispatch(saveSession({ isExpired: true, isSignInPostponed: false }));
    }
  };
}

/** After a denied request, tells a revoked sign-in from one forbidden document. */
export function verifySession(account: Account): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { backend }) => {
    const isValid = await backend.isSessionValid(account.userId);
    if (!isValid) {
      dispatch(expireSession(account));
    }
    return isValid;
  };
}
