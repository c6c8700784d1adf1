import { Notifications } from 'react-native-notifications';
import { FakeLogger } from '../../../dev/fakes/fake-logger';
import { createPhonePushService } from './phone-push-service';

const mockHandlers = {};
jest.mock('react-native-notifications', () => {
  const capture = name => handler => (mockHandlers[name] = handler);
  return {
    Notifications: {
      events: () => ({
        registerRemoteNotificationsRegistered: capture('registered'),
        registerRemoteNotificationsRegistrationFailed: capture('failed'),
        registerNotificationReceivedForeground: capture('received'),
        registerNotificationOpened: capture('opened'),
      }),
      getInitialNotification: jest.fn(),
      removeAllDeliveredNotifications: jest.fn(),
      ios: {
        registerRemoteNotifications: jest.fn(),
        abandonPermissions: jest.fn(),
      },
    },
  };
});
jest.mock('../native/NativeFcmTokenAndroid', () => ({ fcmTokenModule: null }));

const message = { type: 'cover_request', targetId: 'a', recipientId: 'b' };
const notification = { identifier: '1', payload: { ...message, aps: {} } };
const flushPromises = () => new Promise(setImmediate);

function createPush({ isAllowed = true } = {}) {
  return createPhonePushService({
    logger: new FakeLogger(),
    notificationPermission: { request: async () => isAllowed },
  });
}

beforeEach(() => {
  jest.useRealTimers();
  jest.resetAllMocks();
  Notifications.getInitialNotification.mockResolvedValue(undefined);
});

describe('registration on iOS', () => {
  it('returns the APNs token with its channel', async () => {
    Notifications.ios.registerRemoteNotifications.mockImplementation(() =>
      mockHandlers.registered({ deviceToken: 'abc' }),
    );

    expect(await createPush().register()).toBe('apns:abc');
  });

  it('rejects with the reason that APNs gives', async () => {
    Notifications.ios.registerRemoteNotifications.mockImplementation(() =>
      mockHandlers.failed({ localizedDescription: 'no entitlement' }),
    );

    await expect(createPush().register()).rejects.toThrow('no entitlement');
  });

  it('rejects without the notification permission', async () => {
    const push = createPush({ isAllowed: false });

    await expect(push.register()).rejects.toThrow('not granted');
  });

  it('rejects at the timeout if APNs never answers', async () => {
    jest.useFakeTimers();

    const result = createPush()
      .register()
      .catch(error => error);
    await jest.advanceTimersByTimeAsync(30_000);

    expect((await result).name).toBe('TimeoutError');
  });

  it('is withdrawn on the device by unregister', async () => {
    await createPush().unregister();

    expect(Notifications.ios.abandonPermissions).toHaveBeenCalled();
  });
});

describe('a push in the foreground', () => {
  it('reaches the listener without its platform fields', () => {
    const listener = jest.fn();
    createPush().onMessage(listener);

    mockHandlers.received(notification, jest.fn());

    expect(listener.mock.calls).toEqual([[message]]);
  });

  it('is completed but not delivered if its payload is invalid', () => {
    const listener = jest.fn();
    const complete = jest.fn();
    createPush().onMessage(listener);

    mockHandlers.received({ payload: { type: 'unknown' } }, complete);

    expect(complete).toHaveBeenCalled();
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('a tap', () => {
  async function collectOpenedMessages(push) {
    const messages = [];
    push.onOpen(openedMessage => messages.push(openedMessage));
    await flushPromises();
    return messages;
  }

  it('that started the app is reported', async () => {
    Notifications.getInitialNotification.mockResolvedValue(notification);

    expect(await collectOpenedMessages(createPush())).toEqual([message]);
  });

  it('before the first listener is reported to that listener', async () => {
    const push = createPush();
    mockHandlers.opened(notification, jest.fn());

    expect(await collectOpenedMessages(push)).toEqual([message]);
  });

  it('that the library reports in both ways is reported once', async () => {
    Notifications.getInitialNotification.mockResolvedValue(notification);
    const push = createPush();
    mockHandlers.opened(notification, jest.fn());

    expect(await collectOpenedMessages(push)).toEqual([message]);
  });

  it('is reported although the initial push could not be read', async () => {
    Notifications.getInitialNotification.mockRejectedValue(new Error('Failed'));
    const messages = await collectOpenedMessages(createPush());

    mockHandlers.opened(notification, jest.fn());

    expect(messages).toEqual([message]);
  });
});
