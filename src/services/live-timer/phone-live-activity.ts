import { AppState } from 'react-native';
import { HOUR_MS } from '../../domain/time/units';
import type { LiveActivity, Spec } from '../native/NativeLiveActivityIOS';
import type { LiveTimer, LiveTimerContent } from './live-timer';

/** iOS ends an activity after 8 hours. One older than this is replaced when the app is open. */
const RENEWAL_AGE_MS = HOUR_MS;

function serializeState(content: LiveTimerContent): string {
  const { isOnBreak, timerOrigin, workedMs, labels } = content;
  return JSON.stringify({
    isOnBreak,
    timerOrigin,
    workedMs,
    title: labels.title,
    status: labels.status,
  });
}

/** iOS: the lock screen, the Dynamic Island and the Apple Watch. A tap opens the app. */
export function createLiveActivity(nativeModule: Spec): LiveTimer {
  async function endActivities(activities: LiveActivity[]): Promise<void> {
    await Promise.all(activities.map(({ id }) => nativeModule.endActivity(id)));
  }

  return {
    async show(content) {
      if (!nativeModule.isEnabled()) {
        return;
      }
      const activities = await nativeModule.listActivities();
      const current = activities.find(
        ({ entryId, isActive }) => isActive && entryId === content.entryId,
      );
      const needsStart =
        !current || Date.now() - current.startedAt > RENEWAL_AGE_MS;
      if (needsStart && AppState.currentState !== 'background') {
        // In this order, a refused start leaves the previous activity on the lock screen.
        await nativeModule.startActivity(
          content.entryId,
          serializeState(content),
        );
        await endActivities(activities);
        return;
      }
      if (current) {
        await nativeModule.updateActivity(current.id, serializeState(content));
      }
      await endActivities(activities.filter(activity => activity !== current));
    },
    async hide() {
      await endActivities(await nativeModule.listActivities());
    },
    onEvent: () => () => {},
  };
}
