import { isOverMaxDuration } from '../../domain/working-time/net-time';
import type { LiveTimerEvent } from '../../services/live-timer/live-timer';
import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../services/unsubscribe';
import { selectRunningEntry } from '../clock/clock-selectors';
import { toggleBreak } from '../clock/clock-thunks';
import { runInOrder } from '../run-in-order';
import { selectLanguage } from '../settings/settings-selectors';
import type { ReduxStore } from '../types';
import { watchState } from '../watch-state';
import { createLiveTimerContent } from './live-timer-content';

/** Makes the live timer show the current state. A failure is logged, because the entry itself is safe. */
export function updateLiveTimer(
  store: ReduxStore,
  { appInfo, clock, liveTimer, logger }: Services,
): Promise<void> {
  return runInOrder(liveTimer, () => {
    const state = store.getState();
    const entry = selectRunningEntry(state);
    const now = clock.getNow();
    // After 14 hours an entry takes no Break or End, only a correction.
    return entry && !isOverMaxDuration(entry, now)
      ? liveTimer.show(
          createLiveTimerContent(entry, now, selectLanguage(state, appInfo)),
        )
      : liveTimer.hide();
  }).catch(error => logger.logError('Could not update the live timer', error));
}

export function handleLiveTimerEvent(
  store: ReduxStore,
  services: Services,
  event: LiveTimerEvent,
): Promise<void> {
  if (event === 'toggle_break') {
    try {
      store.dispatch(toggleBreak());
    } catch (error) {
      // The timer keeps its previous state, which shows the user that nothing was saved.
      services.logger.logError('Could not save the break', error);
    }
  }
  return updateLiveTimer(store, services);
}

export function startLiveTimer(
  store: ReduxStore,
  services: Services,
): Unsubscribe {
  const update = (): Promise<void> => updateLiveTimer(store, services);
  const stopFunctions = [
    watchState(store, selectRunningEntry, update),
    watchState(store, state => selectLanguage(state, services.appInfo), update),
    services.liveTimer.onEvent(event =>
      handleLiveTimerEvent(store, services, event),
    ),
    services.lifecycle.onChange(state => {
      // iOS ends a Live Activity after 8 hours, and starts one only in the foreground.
      if (state === 'foreground') {
        void update();
      }
    }),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
