import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import {
  type PersistedState,
  persistReducer,
  type Storage,
} from 'redux-persist';
import type { Services } from '../services/services';
import { CACHE_FORMAT_VERSION, restoreCache } from './cache/cache-format';
import { cacheSlice } from './cache/cache-slice';
import { subscriptionSlice } from './cache/subscription-slice';
import { clockSlice } from './clock/clock-slice';
import { deviceSlice } from './device/device-slice';
import { orderDraftSlice } from './orders/order-draft-slice';
import { queueSlice } from './queue/queue-slice';
import { sessionSlice } from './session/session-slice';
import { settingsSlice } from './settings/settings-slice';

const SETTINGS_FORMAT_VERSION = 1;
const ORDER_DRAFT_FORMAT_VERSION = 1;

/** The queue and the session are absent from redux-persist: their thunks store them synchronously. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- RootState is inferred from it
export function createRootReducer(storage: Storage, { logger }: Services) {
  function persist<State>(
    slice: { name: string; reducer: Reducer<State> },
    version: number,
    restore?: (state: PersistedState) => PersistedState,
  ): ReturnType<typeof persistReducer<State>> {
    return persistReducer(
      {
        key: slice.name,
        version,
        storage,
        timeout: 0,
        migrate: async state => (restore ? restore(state) : state),
        writeFailHandler: error =>
          logger.logError(`Could not persist the slice ${slice.name}`, error),
      },
      slice.reducer,
    );
  }

  return combineReducers({
    cache: persist(cacheSlice, CACHE_FORMAT_VERSION, restoreCache),
    clock: clockSlice.reducer,
    device: deviceSlice.reducer,
    orderDraft: persist(orderDraftSlice, ORDER_DRAFT_FORMAT_VERSION),
    queue: queueSlice.reducer,
    session: sessionSlice.reducer,
    settings: persist(settingsSlice, SETTINGS_FORMAT_VERSION),
    subscriptions: subscriptionSlice.reducer,
  });
}
