import type { CallableInput, CallableName } from '../../domain/callables';
import { BackendError } from '../../services/backend/backend-error';
import type { AppThunk } from '../types';
import { requireAccount } from './session-selectors';
import { verifySession } from './verify-session';

/** Runs an action that needs the server. Rejects with a `BackendError`; the result arrives through the listeners. */
export function callFunction<Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { backend }) => {
    const account = requireAccount(getState());
    try {
      await backend.callFunction(name, input);
    } catch (error) {
      if (error instanceof BackendError && error.reason === 'session_expired') {
        await dispatch(verifySession(account));
      }
      throw error;
    }
  };
}
