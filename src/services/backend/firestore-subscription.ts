import {
  doc,
  type DocumentSnapshot,
  type Firestore,
  onSnapshot,
} from 'firebase/firestore';
import {
  type CollectionName,
  type DocumentTypes,
  parseStoredDocument,
} from '../../domain/collections';
import type { Query } from '../../domain/query';
import type { Logger } from '../logger/logger';
import type { Unsubscribe } from '../unsubscribe';
import type { QueryObserver } from './backend';
import { toBackendError } from './firebase-errors';
import { toFirestoreQuery } from './firestore-queries';

// Offline, the SDK reports an empty result with `fromCache`. Such snapshots are ignored, and the
// server's confirmation of an unchanged result arrives only as a metadata change.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function subscribeToQuery<Name extends CollectionName>(
  firestore: Firestore,
  query: Query<Name>,
  observer: QueryObserver<Name>,
  logger: Logger,
): Unsubscribe {
  function parseSnapshot(snapshot: DocumentSnapshot): DocumentTypes[Name][] {
    const data = snapshot.data();
    if (!data) {
      return [];
    }
    const result = parseStoredDocument(query.collection, snapshot.id, data);
    if (!result.success) {
      logger.logError(
        `Skipped the invalid document ${snapshot.ref.path}`,
        result.error,
      );
      return [];
    }
    return [result.data];
  }

  function reportSnapshots(
    isFromCache: boolean,
    snapshots: DocumentSnapshot[],
  ): void {
    if (!isFromCache) {
      observer.onDocuments(snapshots.flatMap(parseSnapshot));
    }
  }

  function reportError(error: unknown): void {
    observer.onError(toBackendError(error));
  }

  if ('id' in query) {
    return onSnapshot(
      doc(firestore, query.collection, query.id),
      LISTEN_OPTIONS,
      snapshot => reportSnapshots(snapshot.metadata.fromCache, [snapshot]),
      reportError,
    );
  }
  return onSnapshot(
    toFirestoreQuery(firestore, query),
    LISTEN_OPTIONS,
    snapshot => reportSnapshots(snapshot.metadata.fromCache, snapshot.docs),
    reportError,
  );
}
