import type { z } from 'zod';
import { recordWriteSchema } from '../../domain/collections';
import { selectDocument } from '../cache/cache-selectors';
import { getUploadPath } from '../media/media-paths';
import {
  requireAccount,
  selectCurrentUser,
} from '../session/session-selectors';
import type { AppThunk, RootState } from '../types';
import {
  getRecordKey,
  QUEUE_FORMAT_VERSION,
  type QueuedPhoto,
  type QueuedRecord,
  type QueueItem,
} from './queue-format';
import { selectQueuedRecord } from './queue-selectors';
import { itemsRemoved, itemsStored, queueLoaded } from './queue-slice';
import { deleteItems, readQueue, storeItems } from './queue-storage';

type WithoutQueueFields<Write> = Write extends {
  collection: infer Name;
  record: infer Fields;
}
  ? {
      collection: Name;
      record: Omit<Fields, 'companyId' | 'revision' | 'recordedAt'>;
    }
  : never;

/** A whole record as the owner wants it stored. Other fields, such as a document's server fields, are dropped. */
export type RecordDraft = WithoutQueueFields<z.input<typeof recordWriteSchema>>;

export function loadQueue(userId: string | null): AppThunk {
  return (dispatch, _getState, { storage }) => {
    dispatch(
      queueLoaded(
        userId === null
          ? { items: [], damagedKeys: [] }
          : readQueue(storage, userId),
      ),
    );
  };
}

export function putQueueItems(items: readonly QueueItem[]): AppThunk {
  return (dispatch, getState, services) => {
    storeItems(services, requireAccount(getState()).userId, items);
    dispatch(itemsStored(items));
  };
}

export function removeQueueItems(items: readonly QueueItem[]): AppThunk {
  return (dispatch, getState, services) => {
    deleteItems(services, requireAccount(getState()).userId, items);
    dispatch(itemsRemoved(items));
  };
}

function getNextSequence(items: readonly QueueItem[]): number {
  return (items.at(-1)?.sequence ?? 0) + 1;
}

/** A record that is already queued keeps its position instead of `sequence`. */
function createQueuedRecord(
  state: RootState,
  draft: RecordDraft,
  sequence: number,
  now: number,
): QueuedRecord {
  const recordKey = getRecordKey(draft.collection, draft.record.id);
  const queued = selectQueuedRecord(state, recordKey);
  const current = selectDocument(state, draft.collection, draft.record.id);
  const previousRevision = Math.max(
    current?.revision ?? 0,
    queued?.write.record.revision ?? 0,
  );
  const write = recordWriteSchema.parse({
    collection: draft.collection,
    record: {
      ...draft.record,
      companyId: requireAccount(state).companyId,
      revision: Math.max(previousRevision + 1, now),
      recordedAt: current?.recordedAt ?? now,
    },
  });
  return {
    formatVersion: QUEUE_FORMAT_VERSION,
    type: 'record',
    recordKey,
    sequence: queued?.sequence ?? sequence,
    write,
    failure: null,
  };
}

/**
 * Stores `drafts` on the device, all or none, before it returns; the sender delivers them later.
 * `photoKeys` belong to the first draft, and their files must be at `getUploadPath(key)`.
 * Throws a `QueueStorageError` if nothing was saved.
 */
export function saveRecords(
  drafts: readonly [RecordDraft, ...RecordDraft[]],
  photoKeys: readonly string[] = [],
): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const now = clock.getNow();
    const records = drafts.map((draft, index) =>
      createQueuedRecord(
        state,
        draft,
        getNextSequence(state.queue.records) + index,
        now,
      ),
    );
    const photos = photoKeys.map((mediaKey, index): QueuedPhoto => ({
      formatVersion: QUEUE_FORMAT_VERSION,
      type: 'photo',
      recordKey: getRecordKey(drafts[0].collection, drafts[0].record.id),
      sequence: getNextSequence(state.queue.photos) + index,
      mediaKey,
      failure: null,
    }));
    dispatch(putQueueItems([...records, ...photos]));
  };
}

function listItemsOf({ queue }: RootState, recordKey: string): QueueItem[] {
  return [...queue.records, ...queue.photos].filter(
    item => item.recordKey === recordKey,
  );
}

/** The rules refuse a message whose sender has been renamed since it was written. */
function prepareRetry(state: RootState, item: QueueItem): QueueItem {
  const senderName = selectCurrentUser(state)?.displayName;
  if (
    item.type === 'record' &&
    item.write.collection === 'messages' &&
    senderName
  ) {
    return {
      ...item,
      failure: null,
      write: { ...item.write, record: { ...item.write.record, senderName } },
    };
  }
  return { ...item, failure: null };
}

/** Sends a failed record, and its failed photos, again. */
export function retryRecord(recordKey: string): AppThunk {
  return (dispatch, getState) => {
    const failedItems = listItemsOf(getState(), recordKey).filter(
      ({ failure }) => failure !== null,
    );
    if (failedItems.length > 0) {
      dispatch(
        putQueueItems(failedItems.map(item => prepareRetry(getState(), item))),
      );
    }
  };
}

/** Gives up a record and its unsent photos, at the user's request. */
export function discardRecord(recordKey: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { files }) => {
    const items = listItemsOf(getState(), recordKey);
    dispatch(removeQueueItems(items));
    await Promise.all(
      items
        .filter(item => item.type === 'photo')
        .map(({ mediaKey }) => files.removePath(getUploadPath(mediaKey))),
    );
  };
}

export function discardDamagedItems(): AppThunk {
  return (dispatch, getState, { storage }) => {
    getState().queue.damagedKeys.forEach(key => storage.removeItem(key));
    dispatch(loadQueue(requireAccount(getState()).userId));
  };
}
