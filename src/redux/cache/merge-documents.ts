import isEqual from 'fast-deep-equal';
import {
  type AnyDocument,
  getOwnerId,
  isRecordDocument,
} from '../../domain/collections';
import { applyQuery, matchesQuery, type Query } from '../../domain/query';

type DocumentMap = Readonly<Record<string, AnyDocument>>;

function getRevision(document: AnyDocument): number {
  return isRecordDocument(document) ? document.revision : 0;
}

/** Lists the cached documents that the server would have returned if they still matched `query`. */
function listMissingDocuments(
  merged: DocumentMap,
  query: Query,
  snapshot: readonly AnyDocument[],
): AnyDocument[] {
  const snapshotIds = new Set(snapshot.map(({ id }) => id));
  const isMissing = ({ id }: AnyDocument): boolean => !snapshotIds.has(id);
  if ('id' in query || snapshot.length !== query.limit) {
    return Object.values(merged).filter(
      document => isMissing(document) && matchesQuery(document, query),
    );
  }
  // A full page says nothing about the documents after its last one.
  const matches = applyQuery(Object.values(merged), {
    ...query,
    limit: undefined,
  });
  const lastIndex = matches.map(isMissing).lastIndexOf(false);
  return matches.slice(0, lastIndex + 1).filter(isMissing);
}

/**
 * A snapshot can predate the delivery of the user's own record, so such a record stays. Only an office
 * query over all users removes one, once a snapshot has confirmed it: its status has then changed.
 */
function isProtected(
  document: AnyDocument,
  query: Query,
  userId: string,
): boolean {
  if (!isRecordDocument(document) || getOwnerId(document) !== userId) {
    return false;
  }
  const isOwnQuery =
    'id' in query || query.where.some(([field]) => field === 'userId');
  return isOwnQuery || document.receivedAt === null;
}

function isUpdate(
  document: AnyDocument,
  existing: AnyDocument | undefined,
): boolean {
  return (
    !existing ||
    (getRevision(document) >= getRevision(existing) &&
      !isEqual(document, existing))
  );
}

/**
 * Stores documents from the server, except those with a lower revision. An unchanged document keeps its
 * identity, so that its row does not render again.
 */
export function mergeDocuments(
  cached: DocumentMap,
  documents: readonly AnyDocument[],
): DocumentMap {
  const updates = documents.filter(document =>
    isUpdate(document, cached[document.id]),
  );
  return updates.length === 0
    ? cached
    : {
        ...cached,
        ...Object.fromEntries(updates.map(document => [document.id, document])),
      };
}

/** Replaces the results of `query` with `snapshot`. */
export function mergeSnapshot(
  cached: DocumentMap,
  query: Query,
  snapshot: readonly AnyDocument[],
  userId: string,
): DocumentMap {
  const merged = mergeDocuments(cached, snapshot);
  const removedIds = new Set(
    listMissingDocuments(merged, query, snapshot)
      .filter(document => !isProtected(document, query, userId))
      .map(({ id }) => id),
  );
  return removedIds.size === 0
    ? merged
    : Object.fromEntries(
        Object.entries(merged).filter(([id]) => !removedIds.has(id)),
      );
}

/** Stores a delivered record, unless the cache already has its revision or a higher one. */
export function mergeDelivered(
  cached: DocumentMap,
  document: AnyDocument,
): DocumentMap {
  const existing = cached[document.id];
  return existing && getRevision(existing) >= getRevision(document)
    ? cached
    : { ...cached, [document.id]: document };
}
