import { createAction, type Reducer } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import type { AnyDocument, CollectionName } from '../../domain/collections';
import { getQueryKey, type Query } from '../../domain/query';
import { HOUR_MS } from '../../domain/time/units';
import {
  type CacheState,
  createEmptyCache,
  type LoadedQuery,
} from './cache-format';
import {
  mergeDelivered,
  mergeDocuments,
  mergeSnapshot,
} from './merge-documents';
import { pruneCache } from './prune-cache';

/** Empties the cache for a new owner key. Other slices with user data reset on it too. */
export const cacheReset = createAction<string | null>('cache/reset');
export const snapshotReceived = createAction<{
  query: Query;
  documents: readonly AnyDocument[];
  userId: string;
  loadedAt: number;
}>('cache/snapshotReceived');
export const recordsDelivered = createAction<
  { collection: CollectionName; document: AnyDocument }[]
>('cache/recordsDelivered');
/** The document as the server returned it after refusing a write. */
export const storedRecordRead = createAction<{
  collection: CollectionName;
  document: AnyDocument;
}>('cache/storedRecordRead');
/** The payload lists the keys of the subscribed queries. */
export const cachePruned = createAction<readonly string[]>('cache/pruned');

function replaceCollection(
  state: CacheState,
  collection: CollectionName,
  documents: object,
): CacheState {
  return documents === state.documents[collection]
    ? state
    : { ...state, documents: { ...state.documents, [collection]: documents } };
}

/** Every change stores the whole cache, so an unchanged result renews `loadedAt` only once an hour. */
function markQueryLoaded(
  state: CacheState,
  key: string,
  result: LoadedQuery,
): CacheState {
  const previous = state.queries[key];
  const isCurrent =
    previous !== undefined &&
    Math.abs(result.loadedAt - previous.loadedAt) < HOUR_MS &&
    isEqual(result.ids, previous.ids);
  return isCurrent
    ? state
    : { ...state, queries: { ...state.queries, [key]: result } };
}

// A plain reducer: Immer would proxy and freeze thousands of documents for one snapshot.
const reducer: Reducer<CacheState> = (
  state = createEmptyCache(null),
  action,
) => {
  if (cacheReset.match(action)) {
    return createEmptyCache(action.payload);
  }
  if (snapshotReceived.match(action)) {
    const { query, documents, userId, loadedAt } = action.payload;
    const { collection } = query;
    return markQueryLoaded(
      replaceCollection(
        state,
        collection,
        mergeSnapshot(state.documents[collection], query, documents, userId),
      ),
      getQueryKey(query),
      { collection, ids: documents.map(({ id }) => id), loadedAt },
    );
  }
  if (storedRecordRead.match(action)) {
    const { collection, document } = action.payload;
    return replaceCollection(
      state,
      collection,
      mergeDocuments(state.documents[collection], [document]),
    );
  }
  if (recordsDelivered.match(action)) {
    return action.payload.reduce(
      (cache, { collection, document }) =>
        replaceCollection(
          cache,
          collection,
          mergeDelivered(cache.documents[collection], document),
        ),
      state,
    );
  }
  return cachePruned.match(action) ? pruneCache(state, action.payload) : state;
};

export const cacheSlice = { name: 'cache', reducer };
