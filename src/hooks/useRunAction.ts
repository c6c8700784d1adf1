import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { QueueStorageError } from '../redux/queue/queue-storage';
import type { AppThunk } from '../redux/types';
import { BackendError } from '../services/backend/backend-error';
import { useAppDispatch } from './useAppDispatch';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns a function that dispatches a thunk at once and resolves to whether it succeeded. A failure shows a toast. */
export function useRunAction(): (thunk: AppThunk<unknown>) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { logger } = useServices();
  const { t } = useTranslation();

  return useCallback(
    async thunk => {
      try {
        await dispatch(thunk);
        return true;
      } catch (error) {
        if (error instanceof BackendError) {
          showToast(t(`common.errors.${error.reason}`), 'danger');
        } else {
          logger.logError('An action failed', error);
          showToast(
            t(
              error instanceof QueueStorageError
                ? 'common.storageFull'
                : 'common.error.message',
            ),
            'danger',
          );
        }
        return false;
      }
    },
    [dispatch, logger, showToast, t],
  );
}
