import type { Services } from '../services/services';
import type { Unsubscribe } from '../services/unsubscribe';
import { startSubscriptionRetry } from './cache/subscription-retry';
import { connectivityChanged } from './device/device-slice';
import { startLiveTimer } from './live-timer/live-timer-sync';
import { removeOrphanedPhotos } from './media/draft-photos';
import { startReminders } from './reminders/reminder-sync';
import { startAutoLock } from './session/auto-lock';
import { startPreferenceSync } from './settings/preference-sync';
import type { AppStore } from './store';

/** Retries the listeners and the queue at once, skipping their back-off. */
export async function reconnect(
  store: AppStore,
  { backend, logger }: Services,
): Promise<void> {
  const reconnection = backend.reconnect();
  store.subscriptions.retryFailed();
  void store.flushQueue();
  await reconnection.catch(error =>
    logger.logError('Could not reopen the connection', error),
  );
}

/** Starts everything that runs beside the screens. `store.ready` must have resolved. */
export function startApp(store: AppStore, services: Services): Unsubscribe {
  void removeOrphanedPhotos(services);
  const stopFunctions = [
    store.sender.start(),
    store.subscriptions.start(),
    startSubscriptionRetry(store, () => reconnect(store, services)),
    startAutoLock(store, services),
    startPreferenceSync(store, services),
    startLiveTimer(store, services),
    startReminders(store, services),
    services.connectivity.onChange(isOnline => {
      const wasOnline = store.getState().device.isOnline;
      store.dispatch(connectivityChanged(isOnline));
      if (isOnline && !wasOnline) {
        void reconnect(store, services);
      }
    }),
    services.lifecycle.onChange(state => {
      if (state === 'foreground') {
        void reconnect(store, services);
      } else {
        store
          .flushState()
          .catch(error =>
            services.logger.logError('Could not store the state', error),
          );
      }
    }),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
