import { createFakeDevice } from '../../../dev/fakes/fake-device';
import { HOUR_MS } from '../../domain/time/units';
import { BackendError } from '../../services/backend/backend-error';
import { sessionChanged } from '../session/session-slice';
import { getAppStore } from '../store';
import { UNUSED_LISTENER_TIMEOUT_MS } from './subscription-manager';

const QUERY = { collection: 'sites', id: 'site' } as const;
const ACCOUNT = {
  companyId: 'company',
  userId: 'user',
  role: 'employee',
  companyCode: 'CODE',
  username: 'user',
} as const;

async function startSubscriptions() {
  const device = createFakeDevice();
  const unsubscribe = jest.fn();
  const subscribe = jest.fn((_query, _observer) => unsubscribe);
  const backend = { subscribe, isSessionValid: async () => true };
  const store = getAppStore({ ...device, backend } as any);
  await store.ready;
  jest.useFakeTimers();
  store.dispatch(sessionChanged({ account: ACCOUNT, stage: 'unlocked' }));
  const stop = store.subscriptions.start();
  const release = store.subscriptions.retain(QUERY);
  const observer = subscribe.mock.calls[0][1];
  observer.onDocuments([]);
  return { device, store, subscribe, unsubscribe, observer, release, stop };
}

afterEach(() => {
  jest.useRealTimers();
});

test('a query that is retained again before the timeout keeps its listener', async () => {
  const { store, subscribe, unsubscribe, release } = await startSubscriptions();
  release();
  await jest.advanceTimersByTimeAsync(UNUSED_LISTENER_TIMEOUT_MS - 1);

  store.subscriptions.retain(QUERY);
  await jest.advanceTimersByTimeAsync(UNUSED_LISTENER_TIMEOUT_MS);

  expect(subscribe).toHaveBeenCalledTimes(1);
  expect(unsubscribe).not.toHaveBeenCalled();
});

test('an unused listener closes after the timeout', async () => {
  const { unsubscribe, release } = await startSubscriptions();

  release();
  await jest.advanceTimersByTimeAsync(UNUSED_LISTENER_TIMEOUT_MS);

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test('a listener that fails while unused is replaced on the next retain', async () => {
  const { store, subscribe, observer, release } = await startSubscriptions();
  release();
  await jest.advanceTimersByTimeAsync(0);

  observer.onError(new BackendError('forbidden', 'simulated'));
  store.subscriptions.retain(QUERY);

  expect(subscribe).toHaveBeenCalledTimes(2);
});

test('an unused listener is not reopened for the next account', async () => {
  const { store, subscribe, unsubscribe, release } = await startSubscriptions();
  release();
  await jest.advanceTimersByTimeAsync(0);

  store.dispatch(sessionChanged({ account: { ...ACCOUNT, userId: 'other' } }));

  expect(unsubscribe).toHaveBeenCalledTimes(1);
  expect(subscribe).toHaveBeenCalledTimes(1);
});

test('stopping leaves no timer of an unused listener', async () => {
  const { release, stop } = await startSubscriptions();
  release();
  await jest.advanceTimersByTimeAsync(1000);

  stop();

  expect(jest.getTimerCount()).toBe(0);
});

test('an unchanged result leaves the cache state identical', async () => {
  const { store, observer } = await startSubscriptions();
  const { cache } = store.getState();

  observer.onDocuments([]);

  expect(store.getState().cache).toBe(cache);
});

test('an unchanged result renews loadedAt after an hour', async () => {
  const { device, store, observer } = await startSubscriptions();

  device.clock.advance(HOUR_MS);
  observer.onDocuments([]);

  expect(Object.values(store.getState().cache.queries)).toMatchObject([
    { loadedAt: device.clock.getNow() },
  ]);
});
