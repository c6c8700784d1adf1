import notifee, { AndroidVisibility, EventType } from '@notifee/react-native';
import validateAndroidNotification from '@notifee/react-native/dist/validators/validateAndroidNotification';
import {
  createTimerNotification,
  parseLiveTimerEvent,
} from './phone-timer-notification';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const content = {
  entryId: 'entry',
  isOnBreak: false,
  timerOrigin: 1_800_000_000_000,
  workedMs: 0,
  labels: {
    title: 'Working',
    status: 'since 05:58',
    breakAction: 'Break',
    endAction: 'End',
    channelName: 'Timer',
  },
};

/** Returns the Android options as the library's own validation passes them to native code. */
async function showNotification(overrides = {}) {
  await createTimerNotification().show({ ...content, ...overrides });
  const [{ android }] = notifee.displayNotification.mock.lastCall;
  return validateAndroidNotification(android);
}

it('counts from the timer origin on the lock screen', async () => {
  expect(await showNotification()).toMatchObject({
    showChronometer: true,
    timestamp: content.timerOrigin,
    visibility: AndroidVisibility.PUBLIC,
  });
});

it('shows no chronometer during a break', async () => {
  const { showChronometer } = await showNotification({ isOnBreak: true });

  expect(showChronometer).toBe(false);
});

it('has the options under which Wear OS mirrors it', async () => {
  expect(await showNotification()).toMatchObject({
    ongoing: false,
    localOnly: false,
  });
});

it('opens the app for End but not for Break', async () => {
  const { actions } = await showNotification();

  expect(
    actions.map(({ title, pressAction }) => [
      title,
      pressAction.launchActivity,
    ]),
  ).toEqual([
    ['Break', undefined],
    ['End', 'default'],
  ]);
});

it('rejects if the library cannot display', async () => {
  notifee.displayNotification.mockRejectedValueOnce(new Error('No channel'));

  await expect(showNotification()).rejects.toThrow('No channel');
});

it.each([
  ['ACTION_PRESS', 'live-timer', 'toggle_break', 'toggle_break'],
  ['ACTION_PRESS', 'live-timer', 'end', 'end'],
  ['DISMISSED', 'live-timer', undefined, 'dismissed'],
  ['PRESS', 'live-timer', 'default', null],
  ['DELIVERED', 'live-timer', undefined, null],
  ['DISMISSED', 'reminder', undefined, null],
])(
  'parses %s of the notification %s with the action %s as %s',
  (type, id, actionId, expectedEvent) => {
    const detail = { notification: { id }, pressAction: { id: actionId } };

    expect(parseLiveTimerEvent({ type: EventType[type], detail })).toBe(
      expectedEvent,
    );
  },
);
