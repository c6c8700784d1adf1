import {
  buildRunningEntry,
  buildShift,
} from '../../../tests/support/domain/factories';
import { DAY_MS } from '../../domain/time/units';
import { createEmptyCache } from './cache-format';
import { pruneCache } from './prune-cache';

const LATEST_LOADED_AT = Date.UTC(2027, 5, 1);

/** Each element of `ageDaysById` makes a shift with a query of the same name. */
function buildCache(ageDaysById: Record<string, number>) {
  const cache = createEmptyCache('owner');
  for (const [id, ageDays] of Object.entries(ageDaysById)) {
    cache.documents.shifts[id] = buildShift('08:00', '12:00', { id });
    cache.queries[id] = {
      collection: 'shifts',
      ids: [id],
      loadedAt: LATEST_LOADED_AT - ageDays * DAY_MS,
    };
  }
  return cache;
}

test('drops a query that was not loaded for 45 days, with its documents', () => {
  expect(pruneCache(buildCache({ current: 0, old: 45 }), [])).toEqual(
    buildCache({ current: 0 }),
  );
});

test('keeps an old query that is subscribed', () => {
  const cache = buildCache({ current: 0, old: 45 });

  expect(pruneCache(cache, ['old'])).toEqual(cache);
});

test('keeps a running entry that no query lists', () => {
  const cache = buildCache({ current: 0 });
  cache.documents.timeEntries.entry = buildRunningEntry('08:00', {
    id: 'entry',
  });

  expect(pruneCache(cache, [])).toEqual(cache);
});
