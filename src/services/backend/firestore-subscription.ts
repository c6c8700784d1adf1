import {
  doc,
  type DocumentSnapshot,
  type Firestore,
  onSnapshot,
  type QuerySnapshot,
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

  function reportDocument(snapshot: DocumentSnapshot): void {
    if (!snapshot.metadata.fromCache) {
      observer.onDocuments(parseSnapshot(snapshot));
    }
  }

  // Only changed documents are parsed: in the office, one clock-in changes one of 1,000 entries.
  const parsedDocuments = new Map<string, DocumentTypes[Name][]>();

  function reportList(snapshot: QuerySnapshot): void {
    for (const change of snapshot.docChanges()) {
      parsedDocuments.delete(change.doc.id);
    }
    if (!snapshot.metadata.fromCache) {
      observer.onDocuments(
        snapshot.docs.flatMap(item => {
          const parsed = parsedDocuments.get(item.id) ?? parseSnapshot(item);
          parsedDocuments.set(item.id, parsed);
          return parsed;
        }),
      );
    }
  }

  function reportError(error: unknown): void {
    observer.onError(toBackendError(error));
  }

  if ('id' in query) {
    return onSnapshot(
      doc(firestore, query.collection, query.id),
      LISTEN_OPTIONS,
      reportDocument,
      reportError,
    );
  }
  return onSnapshot(
    toFirestoreQuery(firestore, query),
    LISTEN_OPTIONS,
    reportList,
    reportError,
  );
}
