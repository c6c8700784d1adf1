import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { hashPin, MAX_PIN_ATTEMPT_COUNT } from '../../domain/app-lock';
import type { BiometricPrompt } from '../../services/biometrics/biometrics';
import { parseStoredValue } from '../parse-stored-value';
import type { AppThunk } from '../types';
import { saveSession } from './save-session';
import type { Lock } from './session-format';
import { sessionChanged } from './session-slice';

export const PIN_STORAGE_KEY = 'pin';

const storedPinSchema = z.object({ salt: z.string(), hash: z.string() });

function updateLock(change: Partial<Lock>): AppThunk {
  return (dispatch, getState) => {
    const { lock } = getState().session;
    dispatch(saveSession({ lock: lock && { ...lock, ...change } }));
  };
}

/** Sets or changes the PIN. After the first PIN, `openApp` leaves the set-up. */
export function setPin(pin: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { secureStorage }) => {
    const salt = createUuid();
    await secureStorage.setItem(
      PIN_STORAGE_KEY,
      JSON.stringify({ salt, hash: hashPin(pin, salt) }),
    );
    const isBiometricEnabled =
      getState().session.lock?.isBiometricEnabled ?? false;
    dispatch(
      saveSession({
        lock: {
          pinLength: pin.length,
          failedAttemptCount: 0,
          isBiometricEnabled,
        },
      }),
    );
  };
}

export function openApp(): AppThunk {
  return (dispatch, getState) => {
    if (getState().session.lock) {
      dispatch(sessionChanged({ stage: 'unlocked' }));
    }
  };
}

/** Keeps the cache and the queue, which waits for the same user's next sign-in. */
function requirePassword(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { backend, secureStorage }) => {
    dispatch(saveSession({ lock: null, stage: 'passwordRequired' }));
    await Promise.all([
      secureStorage.removeItem(PIN_STORAGE_KEY),
      backend.signOut(),
    ]);
  };
}

/**
 * Returns whether `pin` is right. The fifth wrong PIN requires the password. Rejects without using up
 * an attempt if the secure storage is unavailable.
 */
export function verifyPin(pin: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { secureStorage }) => {
    const storedPin = parseStoredValue(
      storedPinSchema,
      await secureStorage.getItem(PIN_STORAGE_KEY),
    );
    const { lock } = getState().session;
    if (!storedPin || !lock) {
      await dispatch(requirePassword());
      return false;
    }
    // Stored before the comparison, so that killing the app does not save an attempt.
    const failedAttemptCount = lock.failedAttemptCount + 1;
    dispatch(updateLock({ failedAttemptCount }));
    if (hashPin(pin, storedPin.salt) === storedPin.hash) {
      dispatch(updateLock({ failedAttemptCount: 0 }));
      return true;
    }
    if (failedAttemptCount >= MAX_PIN_ATTEMPT_COUNT) {
      await dispatch(requirePassword());
    }
    return false;
  };
}

export function unlockWithBiometrics(
  prompt: BiometricPrompt,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { biometrics }) => {
    if (
      getState().session.lock?.isBiometricEnabled &&
      (await biometrics.authenticate(prompt))
    ) {
      dispatch(updateLock({ failedAttemptCount: 0 }));
      dispatch(openApp());
    }
  };
}

/** Enables face unlock only after one successful recognition. Returns whether it is enabled. */
export function enableBiometrics(
  prompt: BiometricPrompt,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { biometrics }) => {
    const isRecognised = await biometrics.authenticate(prompt);
    dispatch(updateLock({ isBiometricEnabled: isRecognised }));
    return isRecognised;
  };
}

export function disableBiometrics(): AppThunk {
  return updateLock({ isBiometricEnabled: false });
}
