import { configureStore } from '@reduxjs/toolkit';
import { connectivityChanged, deviceSlice } from '../device/device-slice';
import { startSubscriptionRetry } from './subscription-retry';
import { subscriptionFailed, subscriptionSlice } from './subscription-slice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startWithFailedSubscription() {
  const store = configureStore({
    reducer: {
      device: deviceSlice.reducer,
      subscriptions: subscriptionSlice.reducer,
    },
  });
  const reconnect = jest.fn();
  startSubscriptionRetry(store as any, reconnect);
  store.dispatch(subscriptionFailed({ key: 'query', failure: 'unreachable' }));
  return { store, reconnect };
}

test('a listener without an answer leads to a reconnect', () => {
  const { reconnect } = startWithFailedSubscription();

  jest.advanceTimersByTime(10_000);

  expect(reconnect).toHaveBeenCalledTimes(1);
});

test('there is no reconnect while the phone is offline', () => {
  const { store, reconnect } = startWithFailedSubscription();

  store.dispatch(connectivityChanged(false));
  jest.advanceTimersByTime(3_600_000);

  expect(reconnect).not.toHaveBeenCalled();
});
