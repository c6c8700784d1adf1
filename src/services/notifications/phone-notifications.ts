import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { AppState } from 'react-native';

/** Options of every Android notification. `smallIcon` names a drawable resource. */
export const ANDROID_NOTIFICATION_OPTIONS = {
  smallIcon: 'notification_icon',
  color: '#14753A',
  pressAction: { id: 'default' },
} as const;

export interface NotificationPermission {
  /** Shows the system prompt if it can, and returns whether notifications are allowed. */
  request(): Promise<boolean>;
}

/** Push and reminders share one instance: Android cancels a prompt when a second one is requested. */
export function createNotificationPermission(): NotificationPermission {
  let promptResult: Promise<unknown> | null = null;
  return {
    async request() {
      if (promptResult === null && AppState.currentState === 'active') {
        promptResult = notifee.requestPermission();
      }
      // The settings are the answer, also after a failed prompt or a later change by the user.
      await Promise.allSettled([promptResult]);
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
  };
}
