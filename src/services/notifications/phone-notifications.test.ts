import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { AppState } from 'react-native';
import { createNotificationPermission } from './phone-notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

function setStatus(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  setStatus(AuthorizationStatus.AUTHORIZED);
});

it.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('answers the status %s with %s', async (status, expectedIsAllowed) => {
  setStatus(AuthorizationStatus[status]);

  expect(await createNotificationPermission().request()).toBe(
    expectedIsAllowed,
  );
});

it('shows one prompt for simultaneous requests', async () => {
  const permission = createNotificationPermission();

  await Promise.all([permission.request(), permission.request()]);

  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});

it('shows no prompt in the background', async () => {
  AppState.currentState = 'background';

  await createNotificationPermission().request();

  expect(notifee.requestPermission).not.toHaveBeenCalled();
});

it('answers from the settings if the prompt rejects', async () => {
  notifee.requestPermission.mockRejectedValueOnce(new Error('No activity'));

  expect(await createNotificationPermission().request()).toBe(true);
});
