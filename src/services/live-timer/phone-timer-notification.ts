import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  type Event,
  EventType,
} from '@notifee/react-native';
import { ANDROID_NOTIFICATION_OPTIONS } from '../notifications/phone-notifications';
import type { LiveTimer, LiveTimerEvent } from './live-timer';

const NOTIFICATION_ID = 'live-timer';
const CHANNEL_ID = 'live-timer';
const BREAK_ACTION_ID = 'toggle_break';
const END_ACTION_ID = 'end';

/** Returns `null` for an event of another notification, or one that needs no handling. */
export function parseLiveTimerEvent({
  type,
  detail,
}: Event): LiveTimerEvent | null {
  if (detail.notification?.id !== NOTIFICATION_ID) {
    return null;
  }
  if (type === EventType.DISMISSED) {
    return 'dismissed';
  }
  const actionId = detail.pressAction?.id;
  const isKnownAction =
    actionId === BREAK_ACTION_ID || actionId === END_ACTION_ID;
  return type === EventType.ACTION_PRESS && isKnownAction ? actionId : null;
}

/** Android: the system's chronometer counts, so the notification needs no running service. */
export function createTimerNotification(): LiveTimer {
  return {
    async show({ isOnBreak, timerOrigin, labels }) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: labels.channelName,
        // The lock screen hides notifications of a lower importance by default.
        importance: AndroidImportance.DEFAULT,
        visibility: AndroidVisibility.PUBLIC,
        vibration: false,
        badge: false,
      });
      await notifee.displayNotification({
        id: NOTIFICATION_ID,
        title: labels.title,
        body: labels.status,
        android: {
          ...ANDROID_NOTIFICATION_OPTIONS,
          channelId: CHANNEL_ID,
          category: AndroidCategory.STATUS,
          visibility: AndroidVisibility.PUBLIC,
          // Wear OS does not mirror an `ongoing` notification. A dismissed one is shown again.
          ongoing: false,
          autoCancel: false,
          onlyAlertOnce: true,
          // A chronometer cannot pause. During a break `labels.status` holds the time worked.
          showChronometer: !isOnBreak,
          showTimestamp: !isOnBreak,
          timestamp: timerOrigin,
          actions: [
            { title: labels.breakAction, pressAction: { id: BREAK_ACTION_ID } },
            {
              title: labels.endAction,
              pressAction: { id: END_ACTION_ID, launchActivity: 'default' },
            },
          ],
        },
      });
    },
    hide: () => notifee.cancelDisplayedNotification(NOTIFICATION_ID),
    // Events in the background arrive in src/phone/background-tasks.ts.
    onEvent: listener =>
      notifee.onForegroundEvent(event => {
        const timerEvent = parseLiveTimerEvent(event);
        if (timerEvent) {
          listener(timerEvent);
        }
      }),
  };
}
