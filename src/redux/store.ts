import { configureStore, type Store } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import type { Services } from '../services/services';
import {
  createSubscriptionManager,
  type SubscriptionManager,
} from './cache/subscription-manager';
import { createPersistStorage } from './persist-storage';
import { createQueueSender, type QueueSender } from './queue/queue-sender';
import { createRootReducer } from './root-reducer';
import { restoreSession } from './session/session-thunks';
import type { AppDispatch, RootState } from './types';

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
  /** Resolves once the stored state is loaded. It never waits for the network. */
  ready: Promise<void>;
  subscriptions: SubscriptionManager;
  sender: QueueSender;
  /** Sends what is queued. Resolves when nothing is left or an attempt has failed. */
  flushQueue(): Promise<void>;
  /** Writes the persisted slices now, and rejects if that fails. */
  flushState(): Promise<void>;
}

function createAppStore(services: Services): AppStore {
  const persistStorage = createPersistStorage(services.storage);
  const store = configureStore({
    reducer: createRootReducer(persistStorage, services),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });

  let markRehydrated = (): void => {};
  const rehydration = new Promise<void>(resolve => {
    markRehydrated = resolve;
  });
  const persistor = persistStore(store, null, () => markRehydrated());
  const ready = rehydration.then(() => store.dispatch(restoreSession()));

  async function flushState(): Promise<void> {
    await persistor.flush();
    persistStorage.retryFailedWrites();
  }

  const sender = createQueueSender(store, services, flushState);
  return {
    ...store,
    ready,
    sender,
    subscriptions: createSubscriptionManager(store, services),
    flushQueue: sender.flush,
    flushState,
  };
}

const storesByServices = new WeakMap<Services, AppStore>();

/** The screens and the background tasks share one store, so that there is one queue. */
export function getAppStore(services: Services): AppStore {
  const store = storesByServices.get(services) ?? createAppStore(services);
  storesByServices.set(services, store);
  return store;
}
