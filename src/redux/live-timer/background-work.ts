import type { LiveTimerEvent } from '../../services/live-timer/live-timer';
import type { Services } from '../../services/services';
import { selectRunningEntry } from '../clock/clock-selectors';
import { selectWaitingCount } from '../queue/queue-selectors';
import { updateReminders } from '../reminders/reminder-sync';
import { getAppStore } from '../store';
import type { RootState } from '../types';
import { handleLiveTimerEvent, updateLiveTimer } from './live-timer-sync';

// These run without a screen, and possibly without `startApp`. They never request a position.

/** A running entry counts, because its notification can queue a break while the app is closed. */
export function selectNeedsBackgroundSend(state: RootState): boolean {
  return (
    selectWaitingCount(state) > 0 || selectRunningEntry(state) !== undefined
  );
}

/** Restores the live timer, which a reboot removes, and sends the queue. */
export async function sendInBackground(services: Services): Promise<void> {
  const store = getAppStore(services);
  await store.ready;
  await updateLiveTimer(store, services);
  await store.flushQueue();
}

export async function handleLiveTimerEventInBackground(
  services: Services,
  event: LiveTimerEvent,
): Promise<void> {
  const store = getAppStore(services);
  await store.ready;
  await handleLiveTimerEvent(store, services, event);
  if (event === 'toggle_break') {
    await updateReminders(store, services);
    await store.flushQueue();
  }
}
