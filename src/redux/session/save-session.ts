import type { AppThunk } from '../types';
import { SESSION_STORAGE_KEY } from './session-format';
import { sessionChanged, type SessionState } from './session-slice';

/** Stores the change before it takes effect, and throws if it cannot be stored. */
export function saveSession(change: Partial<SessionState>): AppThunk {
  return (dispatch, getState, { storage }) => {
    const { account, lock, isExpired } = { ...getState().session, ...change };
    storage.setItem(
      SESSION_STORAGE_KEY,
      JSON.stringify({ formatVersion: 1, account, lock, isExpired }),
    );
    dispatch(sessionChanged(change));
  };
}
