import {
  type AnyDocument,
  collectionNameSchema,
  isRecordDocument,
} from '../../domain/collections';
import { DAY_MS } from '../../domain/time/units';
import type { CacheState, LoadedQuery } from './cache-format';

const MAX_DOCUMENT_COUNT = 5000;
const MAX_QUERY_AGE_MS = 45 * DAY_MS;
const MAX_UNLISTED_RECORD_AGE_MS = 14 * DAY_MS;

function isStillNeeded(document: AnyDocument, latestLoadedAt: number): boolean {
  if (!isRecordDocument(document)) {
    return false;
  }
  const isRunning = 'status' in document && document.status === 'running';
  return (
    isRunning ||
    latestLoadedAt - document.recordedAt < MAX_UNLISTED_RECORD_AGE_MS
  );
}

/**
 * Drops the least recently loaded queries and the documents that no query lists. Age is measured from
 * the latest snapshot, so that neither weeks offline nor a wrong device time empties the cache.
 */
export function pruneCache(
  cache: CacheState,
  activeKeys: readonly string[],
): CacheState {
  const queriesByRecency = Object.entries(cache.queries).sort(
    ([, left], [, right]) => right.loadedAt - left.loadedAt,
  );
  const latestLoadedAt = queriesByRecency[0]?.[1].loadedAt ?? 0;

  const queries: Record<string, LoadedQuery> = {};
  const listedPaths = new Set<string>();
  for (const [key, query] of queriesByRecency) {
    const isRecent =
      latestLoadedAt - query.loadedAt < MAX_QUERY_AGE_MS &&
      listedPaths.size < MAX_DOCUMENT_COUNT;
    if (isRecent || activeKeys.includes(key)) {
      queries[key] = query;
      query.ids.forEach(id => listedPaths.add(`${query.collection}/${id}`));
    }
  }

  let { documents } = cache;
  for (const collection of collectionNameSchema.options) {
    const entries = Object.entries<AnyDocument>(documents[collection]);
    const keptEntries = entries.filter(
      ([id, document]) =>
        listedPaths.has(`${collection}/${id}`) ||
        isStillNeeded(document, latestLoadedAt),
    );
    if (keptEntries.length < entries.length) {
      documents = {
        ...documents,
        [collection]: Object.fromEntries(keptEntries),
      };
    }
  }
  return { ...cache, documents, queries };
}
