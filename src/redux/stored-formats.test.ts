import { createFakeDevice } from '../../dev/fakes/fake-device';
import fixture from '../../tests/fixtures/device-format-1.json';
import { getBerlinInstant } from '../domain/time/berlin-time';
import { selectQueryStatus } from './cache/cache-selectors';
import { getShiftsQuery } from './cache/employee-queries';
import { selectRunningEntry } from './clock/clock-selectors';
import { selectFailedCount, selectWaitingCount } from './queue/queue-selectors';
import { verifyPin } from './session/pin-thunks';
import { getAppStore } from './store';

// The fixture is what release 0.1.0 leaves on a phone. Never regenerate it: add a file for a new format.

const weekQuery = getShiftsQuery(
  { companyId: 'rheinrein', userId: 'elif' },
  { from: '2027-01-11', to: '2027-01-17' },
);

async function openStore(changedValues: Record<string, string> = {}) {
  const device = createFakeDevice();
  Object.entries({ ...fixture.storage, ...changedValues }).forEach(
    ([key, value]) => device.storage.setItem(key, value),
  );
  await device.secureStorage.setItem('pin', fixture.secureStorage.pin);
  const store = getAppStore(device as any);
  await store.ready;
  await store.flushState();
  return store;
}

describe('format 1', () => {
  test('the PIN is accepted', async () => {
    const store = await openStore();

    expect(await store.dispatch(verifyPin('4719'))).toBe(true);
  });

  test('the queue opens whole and in order', async () => {
    const { queue } = (await openStore()).getState();

    expect(queue.records.map(({ write }) => write.record.id)).toEqual([
      'running',
      'elif_shift_task',
      'report',
      'absence',
      'order',
      'message',
      'elif_briefing',
    ]);
    expect(queue.photos).toMatchObject([{ recordKey: 'reports/report' }]);
    expect(queue.damagedKeys).toEqual([]);
  });

  test('the running entry keeps its times', async () => {
    expect(selectRunningEntry((await openStore()).getState())).toMatchObject({
      clockIn: getBerlinInstant('2027-01-13', '05:58'),
      breaks: [
        {
          start: getBerlinInstant('2027-01-13', '08:00'),
          end: getBerlinInstant('2027-01-13', '08:15'),
        },
      ],
    });
  });

  test('the cache opens whole', async () => {
    const storedCache = JSON.parse(fixture.storage['persist:cache']);

    const { cache } = (await openStore()).getState();

    expect(cache.documents).toMatchObject(JSON.parse(storedCache.documents));
    expect(cache.queries).toEqual(JSON.parse(storedCache.queries));
  });

  test('the settings open', async () => {
    expect((await openStore()).getState().settings).toMatchObject({
      language: 'tr',
      theme: 'dark',
    });
  });
});

describe('damage', () => {
  test('a damaged queue item is reported and leaves the others', async () => {
    const state = (
      await openStore({ 'queue/elif/orders/order': '{"formatVersion":1,"ty' })
    ).getState();

    expect(selectWaitingCount(state)).toBe(5);
    expect(selectFailedCount(state)).toBe(2);
  });

  test('an unreadable cache counts as not loaded and leaves the queue', async () => {
    const state = (await openStore({ 'persist:cache': 'garbage' })).getState();

    expect(selectQueryStatus(state, weekQuery)).toBe('loading');
    expect(selectRunningEntry(state)?.id).toBe('running');
  });

  test('a damaged document unloads its query and leaves the other documents', async () => {
    const damagedCache = fixture.storage['persist:cache'].replace(
      'planned',
      'p',
    );

    const state = (
      await openStore({ 'persist:cache': damagedCache })
    ).getState();

    expect(selectQueryStatus(state, weekQuery)).toBe('loading');
    expect(state.cache.documents.sites.site?.name).toBe('Bürohaus Rheinufer');
  });
});
