import { createSelector } from '@reduxjs/toolkit';
import type { RecordCollectionName } from '../../domain/collections';
import type { RootState } from '../types';
import {
  getRecordKey,
  type QueuedRecord,
  type QueueItem,
} from './queue-format';

/** `uploading`: the record is on the server, but one of its photos is not. */
export type SyncState = 'synced' | 'local' | 'uploading' | 'failed';

/** A record with its photos, which the user sees as one item. */
export interface QueueEntry {
  recordKey: string;
  items: QueueItem[];
  syncState: Exclude<SyncState, 'synced'>;
}

function getSyncState(items: readonly QueueItem[]): QueueEntry['syncState'] {
  if (items.some(({ failure }) => failure !== null)) {
    return 'failed';
  }
  return items.some(({ type }) => type === 'record') ? 'local' : 'uploading';
}

const selectEntriesByKey = createSelector(
  [
    (state: RootState) => state.queue.records,
    (state: RootState) => state.queue.photos,
  ],
  (records, photos) => {
    const entries = new Map<string, QueueEntry>();
    for (const item of [...records, ...photos]) {
      const items = [...(entries.get(item.recordKey)?.items ?? []), item];
      entries.set(item.recordKey, {
        recordKey: item.recordKey,
        items,
        syncState: getSyncState(items),
      });
    }
    return entries;
  },
);

export const selectQueueEntries = createSelector(
  [selectEntriesByKey],
  entries => [...entries.values()],
);

export function selectWaitingCount(state: RootState): number {
  return selectQueueEntries(state).filter(
    ({ syncState }) => syncState !== 'failed',
  ).length;
}

export function selectFailedCount(state: RootState): number {
  return (
    selectQueueEntries(state).length -
    selectWaitingCount(state) +
    state.queue.damagedKeys.length
  );
}

export function selectSyncState(
  state: RootState,
  collection: RecordCollectionName,
  id: string,
): SyncState {
  return (
    selectEntriesByKey(state).get(getRecordKey(collection, id))?.syncState ??
    'synced'
  );
}

export function selectQueuedRecord(
  state: RootState,
  recordKey: string,
): QueuedRecord | undefined {
  return state.queue.records.find(item => item.recordKey === recordKey);
}
