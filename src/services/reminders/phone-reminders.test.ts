import notifee, {
  AlarmType,
  AndroidNotificationSetting,
} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { HOUR_MS } from '../../domain/time/units';
import { createPhoneReminders } from './phone-reminders';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const permission = { request: jest.fn() };
const reminders = createPhoneReminders(permission);
const reminder = {
  id: 'shift',
  firesAt: Date.now() + HOUR_MS,
  title: 'Title',
  body: 'Body',
};
let scheduled = [];

function setAlarmSetting(alarm) {
  notifee.getNotificationSettings.mockResolvedValue({ android: { alarm } });
}

beforeEach(() => {
  jest.clearAllMocks();
  scheduled = [{ id: 'previous' }];
  permission.request.mockResolvedValue(true);
  setAlarmSetting(AndroidNotificationSetting.ENABLED);
  notifee.cancelTriggerNotifications.mockImplementation(async () => {
    scheduled = [];
  });
  notifee.createTriggerNotification.mockImplementation(
    async (notification, trigger) => {
      scheduled.push({
        ...validateNotification(notification),
        ...validateTrigger(trigger),
      });
    },
  );
});

it('replaces the scheduled reminders', async () => {
  await reminders.replaceAll([reminder], 'Reminders');

  expect(scheduled).toMatchObject([
    { id: 'shift', title: 'Title', body: 'Body', timestamp: reminder.firesAt },
  ]);
});

it.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])('with exact alarms %s uses %s', async (setting, expectedType) => {
  setAlarmSetting(AndroidNotificationSetting[setting]);

  await reminders.replaceAll([reminder], 'Reminders');

  expect(scheduled[0].alarmManager.type).toBe(AlarmType[expectedType]);
});

it('skips a reminder whose time has passed and schedules the rest', async () => {
  const pastReminder = { ...reminder, id: 'past', firesAt: Date.now() - 1 };

  await reminders.replaceAll([pastReminder, reminder], 'Reminders');

  expect(scheduled.map(({ id }) => id)).toEqual(['shift']);
});

it('schedules nothing without the permission', async () => {
  permission.request.mockResolvedValue(false);

  await reminders.replaceAll([reminder], 'Reminders');

  expect(scheduled).toEqual([]);
});

it('clears the reminders without asking for the permission', async () => {
  await reminders.replaceAll([], 'Reminders');

  expect(scheduled).toEqual([]);
  expect(permission.request).not.toHaveBeenCalled();
});

it('rejects if the library cannot schedule', async () => {
  notifee.createTriggerNotification.mockRejectedValue(new Error('Disk full'));

  await expect(reminders.replaceAll([reminder], 'Reminders')).rejects.toThrow(
    'Disk full',
  );
});
