import type { TimeEntry } from '../../src/domain/schemas/time-entry';
import { getAppStore } from '../../src/redux/store';
import { readDocuments } from './database';
import type { Account } from './factories';
import { pressButton } from './flows';
import type { TestApp } from './test-app';
import { waitUntil } from './wait-until';

/** Taps Start for the first time on this phone, and closes the explanation of the location request. */
export async function startFirstShift(app: TestApp): Promise<void> {
  await pressButton(app, 'Start');
  await pressButton(app, 'Got it');
}

/** Taps End and closes the summary. */
export async function endShift(app: TestApp): Promise<void> {
  await pressButton(app, 'End');
  await pressButton(app, 'Done');
}

export function readEntries(account: Account): Promise<TimeEntry[]> {
  return readDocuments('timeEntries', { userId: account.id });
}

/** Waits until the server has exactly one entry of `account`, with the `expected` fields. */
export function waitForEntry(
  account: Account,
  expected: object,
): Promise<TimeEntry> {
  return waitUntil(async () => {
    const entries = await readEntries(account);
    expect(entries).toMatchObject([expected]);
    return entries[0]!;
  });
}

/** Also waits for a position that is on its way, since it queues the entry again. */
export async function waitForEmptyQueue(app: TestApp): Promise<void> {
  await waitUntil(() => {
    const { queue, clock } = getAppStore(app.services).getState();
    expect([
      ...clock.locatingEntryIds,
      ...queue.records,
      ...queue.photos,
    ]).toEqual([]);
  });
}

/** Waits until a kill would no longer lose what the app has loaded. */
export async function waitForStoredCache(app: TestApp): Promise<void> {
  await getAppStore(app.services).flushState();
}
