import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  TriggerType,
} from '@notifee/react-native';
import {
  ANDROID_NOTIFICATION_OPTIONS,
  type NotificationPermission,
} from '../notifications/phone-notifications';
import type { Reminders } from './reminders';

const CHANNEL_ID = 'reminders';

/** Without the "Alarms & reminders" permission, notifee drops an exact alarm silently. */
async function getAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

export function createPhoneReminders(
  permission: NotificationPermission,
): Reminders {
  return {
    async replaceAll(reminders, channelName) {
      await notifee.cancelTriggerNotifications();
      if (reminders.length === 0 || !(await permission.request())) {
        return;
      }
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      const alarmType = await getAlarmType();
      for (const { id, firesAt, title, body } of reminders) {
        // notifee throws on a past timestamp, and the prompt may have been open for minutes.
        if (firesAt > Date.now()) {
          await notifee.createTriggerNotification(
            {
              id,
              title,
              body,
              android: {
                ...ANDROID_NOTIFICATION_OPTIONS,
                channelId: CHANNEL_ID,
              },
              ios: { sound: 'default' },
            },
            {
              type: TriggerType.TIMESTAMP,
              timestamp: firesAt,
              alarmManager: { type: alarmType },
            },
          );
        }
      }
    },
  };
}
