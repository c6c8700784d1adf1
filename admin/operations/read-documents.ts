import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { toAdminQuery } from '../../functions/src/firestore/admin-query';
import {
  type CollectionName,
  type DocumentTypes,
  parseStoredDocument,
} from '../../src/domain/collections';
import type { ListQuery } from '../../src/domain/query';
import { BATCH_SIZE, splitIntoChunks } from './changes';
import type { AdminContext } from './context';
import { AdminError } from './errors';

/** Throws where the app would skip the document: an export that lacks an entry would look complete. */
export function parseSnapshotStrictly<Name extends CollectionName>(
  collection: Name,
  snapshot: DocumentSnapshot,
): DocumentTypes[Name] {
  const result = parseStoredDocument(
    collection,
    snapshot.id,
    snapshot.data() ?? {},
  );
  if (!result.success) {
    const fields = result.error.issues.map(({ path }) => path.join('.'));
    throw new AdminError(
      `The document ${snapshot.ref.path} has invalid fields: ${fields.join(', ')}. Correct it in the Firebase console.`,
    );
  }
  return result.data;
}

export async function readDocument<Name extends CollectionName>(
  { firestore }: AdminContext,
  collection: Name,
  id: string,
): Promise<DocumentTypes[Name] | undefined> {
  const snapshot = await firestore.collection(collection).doc(id).get();
  return snapshot.exists
    ? parseSnapshotStrictly(collection, snapshot)
    : undefined;
}

/** Streams the result, so that only the parsed documents stay in memory. */
export async function readDocuments<Name extends CollectionName>(
  { firestore }: AdminContext,
  query: ListQuery<Name>,
): Promise<DocumentTypes[Name][]> {
  const documents: DocumentTypes[Name][] = [];
  await new Promise((resolve, reject) => {
    toAdminQuery(firestore, query)
      .stream()
      .on('data', (snapshot: DocumentSnapshot) => {
        try {
          documents.push(parseSnapshotStrictly(query.collection, snapshot));
        } catch (error) {
          reject(error);
        }
      })
      .on('error', reject)
      .on('end', resolve);
  });
  return documents;
}

/** Returns the documents that exist, by id. */
export async function readDocumentsByIds<Name extends CollectionName>(
  { firestore }: AdminContext,
  collection: Name,
  ids: readonly string[],
): Promise<Map<string, DocumentTypes[Name]>> {
  const documents = new Map<string, DocumentTypes[Name]>();
  for (const chunk of splitIntoChunks(ids, BATCH_SIZE)) {
    const snapshots = await firestore.getAll(
      ...chunk.map(id => firestore.collection(collection).doc(id)),
    );
    for (const snapshot of snapshots.filter(({ exists }) => exists)) {
      documents.set(snapshot.id, parseSnapshotStrictly(collection, snapshot));
    }
  }
  return documents;
}
