import pTimeout from 'p-timeout';
import { type Notification, Notifications } from 'react-native-notifications';
import { type PushMessage, pushMessageSchema } from '../../domain/push-message';
import { SECOND_MS } from '../../domain/time/units';
import type { Connectivity } from '../connectivity/connectivity';
import type { Logger } from '../logger/logger';
import { fcmTokenModule } from '../native/NativeFcmTokenAndroid';
import type { NotificationPermission } from '../notifications/phone-notifications';
import type { KeyValueStorage } from '../storage/key-value-storage';
import { createApnsTokens, createFcmTokens } from './phone-push-tokens';
import type { PushService } from './push-service';

/** APNs reports neither a token nor an error while the phone is offline. */
const TOKEN_TIMEOUT_MS = 30 * SECOND_MS;

type MessageListener = (message: PushMessage) => void;

export interface PhonePushDependencies {
  connectivity: Connectivity;
  logger: Logger;
  notificationPermission: NotificationPermission;
  storage: KeyValueStorage;
}

export function createPhonePushService(
  dependencies: PhonePushDependencies,
): PushService {
  const { logger, notificationPermission } = dependencies;
  const tokens = fcmTokenModule
    ? createFcmTokens(fcmTokenModule, dependencies)
    : createApnsTokens();
  const messageListeners = new Set<MessageListener>();
  const openListeners = new Set<MessageListener>();
  let lastOpenedPushId: string | undefined;
  let undeliveredOpen: PushMessage | null = null;

  function parseMessage({ payload }: Notification): PushMessage | null {
    const result = pushMessageSchema.safeParse(payload);
    if (!result.success) {
      logger.logError('The push payload is invalid.', result.error);
    }
    return result.data ?? null;
  }

  function deliverOpen(): void {
    const message = undeliveredOpen;
    if (message && openListeners.size > 0) {
      undeliveredOpen = null;
      openListeners.forEach(listener => listener(message));
    }
  }

  function handleOpen(notification: Notification): void {
    // Android can report one tap both as an event and as the initial notification.
    const { identifier } = notification;
    if (identifier === undefined || identifier !== lastOpenedPushId) {
      lastOpenedPushId = identifier;
      undeliveredOpen = parseMessage(notification);
      deliverOpen();
    }
  }

  // These stay registered, because iOS waits up to 30 s for each `complete` call.
  Notifications.events().registerNotificationReceivedForeground(
    (notification, complete) => {
      complete({ alert: false, sound: false, badge: false });
      const message = parseMessage(notification);
      if (message) {
        messageListeners.forEach(listener => listener(message));
      }
    },
  );
  Notifications.events().registerNotificationOpened(
    (notification, complete) => {
      complete();
      handleOpen(notification);
    },
  );

  return {
    async register() {
      if (!(await notificationPermission.request())) {
        throw new Error('The notification permission is not granted.');
      }
      return pTimeout(tokens.requestToken(), {
        milliseconds: TOKEN_TIMEOUT_MS,
      });
    },
    async unregister() {
      await tokens.deleteToken();
      Notifications.removeAllDeliveredNotifications();
    },
    onMessage(listener) {
      messageListeners.add(listener);
      return () => messageListeners.delete(listener);
    },
    onOpen(listener) {
      openListeners.add(listener);
      deliverOpen();
      Notifications.getInitialNotification()
        .then(notification => notification && handleOpen(notification))
        .catch(error =>
          logger.logError('Reading the initial push failed.', error),
        );
      return () => openListeners.delete(listener);
    },
  };
}
