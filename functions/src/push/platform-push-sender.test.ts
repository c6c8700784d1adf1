import { ApnsError, Notification } from 'apns2';
import { FirebaseMessagingError } from 'firebase-admin/messaging';
import { createPlatformPushSender } from './platform-push-sender';

const message = {
  type: 'chat_message',
  targetId: 'thread',
  recipientId: 'user',
} as const;
const body = 'You have a new message.';
const sendFcm = jest.fn();
const sendApns = jest.fn();

function sendPush(token: string) {
  return createPlatformPushSender({
    messaging: { send: sendFcm },
    getApnsClient: () => ({ send: sendApns }),
  })({ token, message, body });
}

function createFcmError(code: string) {
  // The SDK's types hide this constructor.
  return Reflect.construct(FirebaseMessagingError, [{ code, message: code }]);
}

function createApnsError(reason: string) {
  return new ApnsError({
    statusCode: 400,
    notification: new Notification('token'),
    response: { reason, timestamp: 0 },
  });
}

beforeEach(() => {
  sendFcm.mockReset();
  sendApns.mockReset();
});

test('an fcm token gets the message as data, with a notification', async () => {
  expect(await sendPush('fcm:instance:token')).toBe('sent');

  expect(sendFcm).toHaveBeenCalledWith({
    token: 'instance:token',
    data: message,
    notification: { body },
    android: { priority: 'high' },
  });
});

test('an apns token gets the message beside `aps`', async () => {
  expect(await sendPush('apns:0a1b')).toBe('sent');

  const [notification] = sendApns.mock.calls[0];
  expect(notification.deviceToken).toBe('0a1b');
  expect(notification.buildApnsOptions()).toEqual({
    aps: { alert: body, sound: 'default' },
    ...message,
  });
});

test.each([
  ['fcm:a', createFcmError('registration-token-not-registered')],
  ['fcm:a', createFcmError('invalid-registration-token')],
  ['apns:a', createApnsError('Unregistered')],
  ['apns:a', createApnsError('BadDeviceToken')],
])('%s is dead after %s', async (token, error) => {
  sendFcm.mockRejectedValue(error);
  sendApns.mockRejectedValue(error);

  expect(await sendPush(token)).toBe('dead_token');
});

test.each([
  ['fcm:a', createFcmError('server-unavailable')],
  ['apns:a', createApnsError('InvalidProviderToken')],
])('%s is not dead after %s', async (token, error) => {
  sendFcm.mockRejectedValue(error);
  sendApns.mockRejectedValue(error);

  await expect(sendPush(token)).rejects.toBe(error);
});

test('a token of an unknown channel is dead', async () => {
  expect(await sendPush('sms:123')).toBe('dead_token');
});
