import { isNetworkError } from '../../services/backend/backend-error';
import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../services/unsubscribe';
import { selectIsOnline } from '../device/device-selectors';
import type { Account } from '../session/session-format';
import { selectActiveAccount } from '../session/session-selectors';
import type { ReduxStore, RootState } from '../types';
import { watchState } from '../watch-state';

function selectOnlineAccount(state: RootState): Account | null {
  return selectIsOnline(state) ? selectActiveAccount(state) : null;
}

/**
 * Stores the device's push token in the user document. It tries again on reconnect and on each return
 * to the foreground, which also picks up a rotated token and a permission granted in the system settings.
 */
export function startPushRegistration(
  store: ReduxStore,
  { backend, lifecycle, logger, push }: Services,
): Unsubscribe {
  let stored: { account: Account; pushToken: string } | null = null;

  async function registerDevice(): Promise<void> {
    const account = selectOnlineAccount(store.getState());
    if (!account) {
      return;
    }
    try {
      const pushToken = await push.register();
      const hasSessionEnded = selectActiveAccount(store.getState()) !== account;
      const isStored =
        stored?.account === account && stored.pushToken === pushToken;
      if (!hasSessionEnded && !isStored) {
        await backend.updatePreferences(account.userId, { pushToken });
        stored = { account, pushToken };
      }
    } catch (error) {
      if (!isNetworkError(error)) {
        logger.logError(
          `Could not register user ${account.userId} for pushes`,
          error,
        );
      }
    }
  }

  const stopFunctions = [
    watchState(store, selectOnlineAccount, () => {
      void registerDevice();
    }),
    lifecycle.onChange(state => {
      if (state === 'foreground') {
        void registerDevice();
      }
    }),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
