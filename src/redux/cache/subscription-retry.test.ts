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
  const retryFailed = jest.fn();
  startSubscriptionRetry(store as any, { retryFailed });
  store.dispatch(subscriptionFailed({ key: 'query', failure: 'unreachable' }));
  return { store, retryFailed };
}

test('a listener without an answer is restarted', () => {
  const { retryFailed } = startWithFailedSubscription();

  jest.advanceTimersByTime(10_000);

  expect(retryFailed).toHaveBeenCalledTimes(1);
});

test('no listener is restarted while the phone is offline', () => {
  const { store, retryFailed } = startWithFailedSubscription();

  store.dispatch(connectivityChanged(false));
  jest.advanceTimersByTime(3_600_000);

  expect(retryFailed).not.toHaveBeenCalled();
});
