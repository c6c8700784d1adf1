import { Notifications } from 'react-native-notifications';
import type { Connectivity } from '../connectivity/connectivity';
import type { Logger } from '../logger/logger';
import type { Spec as FcmTokenModule } from '../native/NativeFcmTokenAndroid';
import type { KeyValueStorage } from '../storage/key-value-storage';

const PENDING_DELETION_KEY = 'push.isTokenDeletionPending';

export interface PushTokens {
  /** Returns `<channel>:<token>`. */
  requestToken(): Promise<string>;
  /** Resolves offline too. */
  deleteToken(): Promise<void>;
}

export function createApnsTokens(): PushTokens {
  let settleRequest: (token: string | Error) => void = () => {};
  const events = Notifications.events();
  events.registerRemoteNotificationsRegistered(({ deviceToken }) =>
    settleRequest(`apns:${deviceToken}`),
  );
  events.registerRemoteNotificationsRegistrationFailed(error =>
    settleRequest(
      new Error(`APNs registration failed: ${error.localizedDescription}`),
    ),
  );
  return {
    requestToken: () =>
      new Promise((resolve, reject) => {
        settleRequest = result =>
          result instanceof Error ? reject(result) : resolve(result);
        Notifications.ios.registerRemoteNotifications();
      }),
    async deleteToken() {
      Notifications.ios.abandonPermissions();
    },
  };
}

/** FCM deletes a token only online, so a deletion is stored and repeated until it succeeds. */
export function createFcmTokens(
  nativeModule: FcmTokenModule,
  {
    storage,
    connectivity,
    logger,
  }: { storage: KeyValueStorage; connectivity: Connectivity; logger: Logger },
): PushTokens {
  let lastDeletion = Promise.resolve();

  async function deleteTokenIfPending(): Promise<void> {
    if (storage.getItem(PENDING_DELETION_KEY) !== null) {
      await nativeModule.deleteToken();
      storage.removeItem(PENDING_DELETION_KEY);
    }
  }

  function scheduleDeletion(): void {
    lastDeletion = lastDeletion
      .then(deleteTokenIfPending)
      .catch(error => logger.logError('Deleting the FCM token failed.', error));
  }

  connectivity.onChange(isOnline => {
    if (isOnline) {
      scheduleDeletion();
    }
  });

  return {
    async requestToken() {
      // A deletion that ran after this request would remove the new user's token.
      await lastDeletion;
      await deleteTokenIfPending();
      return `fcm:${await nativeModule.getToken()}`;
    },
    async deleteToken() {
      storage.setItem(PENDING_DELETION_KEY, 'true');
      scheduleDeletion();
    },
  };
}
