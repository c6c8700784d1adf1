import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PIN_ATTEMPT_COUNT, MIN_PIN_LENGTH } from '../../domain/app-lock';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { verifyPin } from '../../redux/session/pin-thunks';

interface CurrentPinCheck {
  pinLength: number;
  error: string | undefined;
  onSubmit(pin: string): Promise<void>;
}

/** Returns the props of a `PinEntry` that asks for the stored PIN. Every wrong PIN counts towards the lockout. */
export function useCurrentPinCheck(onCorrect: () => void): CurrentPinCheck {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { logger, system } = useServices();
  const lock = useAppSelector(state => state.session.lock);
  const [isStorageUnavailable, setIsStorageUnavailable] = useState(false);
  const failedAttemptCount = lock?.failedAttemptCount ?? 0;

  async function checkPin(pin: string): Promise<void> {
    try {
      const isCorrect = await dispatch(verifyPin(pin));
      setIsStorageUnavailable(false);
      if (isCorrect) {
        onCorrect();
      } else {
        system.vibrate();
      }
    } catch (error) {
      logger.logError('Could not verify the PIN', error);
      setIsStorageUnavailable(true);
    }
  }

  function getErrorMessage(): string | undefined {
    if (isStorageUnavailable) {
      return t('auth.unlock.storageUnavailable');
    }
    return failedAttemptCount > 0
      ? t('auth.unlock.wrongPin', {
          count: MAX_PIN_ATTEMPT_COUNT - failedAttemptCount,
        })
      : undefined;
  }

  return {
    pinLength: lock?.pinLength ?? MIN_PIN_LENGTH,
    error: getErrorMessage(),
    onSubmit: checkPin,
  };
}
