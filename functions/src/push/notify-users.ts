import type { Firestore } from 'firebase-admin/firestore';
import pTimeout from 'p-timeout';
import type { PushMessage } from '../../../src/domain/push-message';
import { getTranslator } from '../../../src/i18n/translator';
import { createReader } from '../firestore/reader';
import type { PushSender } from './push-sender';
import { removePushToken } from './remove-push-token';

/** A callable answers after its pushes, so a stalled channel must fail before the app's request does. */
const SEND_TIMEOUT_MS = 5000;

/** Never rejects: a push is a hint, and everything that it announces is also in a list. */
export type Notifier = (messages: readonly PushMessage[]) => Promise<void>;

async function notifyUser(
  firestore: Firestore,
  sendPush: PushSender,
  message: PushMessage,
): Promise<void> {
  const user = await createReader(firestore).getDocument(
    'users',
    message.recipientId,
  );
  if (!user?.isActive || user.pushToken === null) {
    return;
  }
  const body = getTranslator(user.language).t(`push.${message.type}`);
  const result = await pTimeout(
    sendPush({ token: user.pushToken, message, body }),
    { milliseconds: SEND_TIMEOUT_MS },
  );
  if (result === 'dead_token') {
    await removePushToken(firestore, user.id, user.pushToken);
  }
}

export function createNotifier(
  firestore: Firestore,
  sendPush: PushSender,
): Notifier {
  return async messages => {
    await Promise.all(
      messages.map(message =>
        notifyUser(firestore, sendPush, message).catch(error =>
          console.error(
            `Push ${message.type} to user ${message.recipientId} failed.`,
            error,
          ),
        ),
      ),
    );
  };
}
