import { type ApnsClient, ApnsError, Errors, Notification } from 'apns2';
import {
  FirebaseMessagingError,
  type Messaging,
} from 'firebase-admin/messaging';
import type { Push, PushResult, PushSender } from './push-sender';

const DEAD_FCM_TOKEN_CODES = [
  'messaging/registration-token-not-registered',
  'messaging/invalid-registration-token',
];
const DEAD_APNS_TOKEN_REASONS: string[] = [
  Errors.unregistered,
  Errors.badDeviceToken,
];

export interface PushChannels {
  messaging: Pick<Messaging, 'send'>;
  /** A getter, because secrets are readable only while a function runs. */
  getApnsClient(): Pick<ApnsClient, 'send'>;
}

function isDeadTokenError(error: unknown): boolean {
  if (error instanceof ApnsError) {
    return DEAD_APNS_TOKEN_REASONS.includes(error.reason);
  }
  return (
    error instanceof FirebaseMessagingError &&
    DEAD_FCM_TOKEN_CODES.includes(error.code)
  );
}

/** On both platforms, react-native-notifications exposes the fields of `data` at the top level of `payload`. */
async function sendOnChannel(
  { messaging, getApnsClient }: PushChannels,
  { token, message, body }: Push,
): Promise<PushResult> {
  const [, channel, deviceToken] = /^(fcm|apns):(.+)$/.exec(token) ?? [];
  if (deviceToken === undefined) {
    return 'dead_token';
  }
  if (channel === 'fcm') {
    await messaging.send({
      token: deviceToken,
      data: message,
      notification: { body },
      android: { priority: 'high' },
    });
  } else {
    await getApnsClient().send(
      new Notification(deviceToken, {
        data: message,
        alert: body,
        sound: 'default',
      }),
    );
  }
  return 'sent';
}

/** Sends to `fcm:` tokens through Firebase Cloud Messaging and to `apns:` tokens through APNs. */
export function createPlatformPushSender(channels: PushChannels): PushSender {
  return async push => {
    try {
      return await sendOnChannel(channels, push);
    } catch (error) {
      if (isDeadTokenError(error)) {
        return 'dead_token';
      }
      throw error;
    }
  };
}
