import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  type CollectionName,
  documentSchemas,
  type DocumentTypes,
  isRecordDocument,
} from '../../domain/collections';
import { applyQuery, getQueryKey, type Query } from '../../domain/query';
import { selectIsOnline } from '../device/device-selectors';
import type { QueuedRecord } from '../queue/queue-format';
import type { RootState } from '../types';
import type { CachedDocuments, DocumentsById } from './cache-format';

/** `offline` and `error` apply only while nothing is cached for the query. */
export type QueryStatus = 'loading' | 'loaded' | 'offline' | 'error';

const overlayRecord = weakMapMemoize(
  <Name extends CollectionName>(
    collection: Name,
    item: QueuedRecord,
    cached: DocumentTypes[Name] | undefined,
  ): DocumentTypes[Name] => {
    if (cached && isRecordDocument(cached)) {
      const isStored = cached.revision === item.write.record.revision;
      // A failed End must not bring the timer back; any other failed change gives way to the server.
      const isOverruled =
        item.failure !== null &&
        !('status' in cached && cached.status === 'running');
      if (isStored || isOverruled) {
        return cached;
      }
    }
    return documentSchemas[collection].parse({
      ...cached,
      ...item.write.record,
    });
  },
);

const overlayQueue = weakMapMemoize(
  <Name extends CollectionName>(
    collection: Name,
    cached: DocumentsById<Name>,
    items: readonly QueuedRecord[],
  ): DocumentsById<Name> => {
    const overlays = items
      .filter(({ write }) => write.collection === collection)
      .map(item =>
        overlayRecord(collection, item, cached[item.write.record.id]),
      );
    return overlays.length === 0
      ? cached
      : {
          ...cached,
          ...Object.fromEntries(
            overlays.map(document => [document.id, document]),
          ),
        };
  },
);

/** The cached documents of a collection, with the queued revisions on top. */
export function selectDocumentsById<Name extends CollectionName>(
  state: RootState,
  collection: Name,
): DocumentsById<Name> {
  const documents: CachedDocuments = state.cache.documents;
  return overlayQueue(collection, documents[collection], state.queue.records);
}

export function selectDocument<Name extends CollectionName>(
  state: RootState,
  collection: Name,
  id: string | null,
): DocumentTypes[Name] | undefined {
  return id === null ? undefined : selectDocumentsById(state, collection)[id];
}

const evaluateQuery = weakMapMemoize(
  <Name extends CollectionName>(
    query: Query<Name>,
    documents: DocumentsById<Name>,
  ): DocumentTypes[Name][] => {
    if ('id' in query) {
      const document = documents[query.id];
      return document ? [document] : [];
    }
    return applyQuery(Object.values(documents), query);
  },
);

/** Evaluates `query` on the device. The result is memoised for the same `query` object. */
export function selectQueryDocuments<Name extends CollectionName>(
  state: RootState,
  query: Query<Name>,
): DocumentTypes[Name][] {
  return evaluateQuery(query, selectDocumentsById(state, query.collection));
}

const getMemoisedQueryKey = weakMapMemoize(getQueryKey);

export function selectQueryStatus(state: RootState, query: Query): QueryStatus {
  const key = getMemoisedQueryKey(query);
  if (
    key in state.cache.queries ||
    ('id' in query && selectDocument(state, query.collection, query.id))
  ) {
    return 'loaded';
  }
  const failure = state.subscriptions[key];
  if (failure === 'error') {
    return 'error';
  }
  return failure === 'unreachable' || !selectIsOnline(state)
    ? 'offline'
    : 'loading';
}

const STATUSES_BY_PRIORITY: readonly QueryStatus[] = [
  'error',
  'offline',
  'loading',
];

/** Returns `loaded` only if all of `statuses` are. */
export function combineStatuses(statuses: readonly QueryStatus[]): QueryStatus {
  return (
    STATUSES_BY_PRIORITY.find(status => statuses.includes(status)) ?? 'loaded'
  );
}
