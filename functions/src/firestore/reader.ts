import type {
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import {
  type CollectionName,
  type DocumentTypes,
  parseStoredDocument,
} from '../../../src/domain/collections';
import type { ListQuery } from '../../../src/domain/query';
import { toAdminQuery } from './admin-query';

/** Reads documents and parses them with the domain's schemas. */
export interface Reader {
  getDocument<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<DocumentTypes[Name] | null>;
  listDocuments<Name extends CollectionName>(
    query: ListQuery<Name>,
  ): Promise<DocumentTypes[Name][]>;
}

/** Returns `null` for a missing document. One that does not parse is logged and treated as missing. */
export function parseSnapshot<Name extends CollectionName>(
  collection: Name,
  snapshot: DocumentSnapshot | undefined,
): DocumentTypes[Name] | null {
  const data = snapshot?.data();
  if (!snapshot || !data) {
    return null;
  }
  const result = parseStoredDocument(collection, snapshot.id, data);
  if (!result.success) {
    const fields = result.error.issues.map(({ path }) => path.join('.'));
    console.error(
      `Skipped document ${snapshot.ref.path}: invalid ${fields.join(', ')}.`,
    );
    return null;
  }
  return result.data;
}

/** Reads within `transaction` if one is given. */
export function createReader(
  firestore: Firestore,
  transaction?: Transaction,
): Reader {
  return {
    async getDocument(collection, id) {
      const reference = firestore.collection(collection).doc(id);
      const snapshot = await (transaction?.get(reference) ?? reference.get());
      return parseSnapshot(collection, snapshot);
    },
    async listDocuments(listQuery) {
      const query = toAdminQuery(firestore, listQuery);
      const { docs } = await (transaction?.get(query) ?? query.get());
      return docs
        .map(snapshot => parseSnapshot(listQuery.collection, snapshot))
        .filter(document => document !== null);
    },
  };
}
