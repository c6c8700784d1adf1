import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import { PROJECT_ID } from '../../dev/emulators';
import {
  type CollectionName,
  documentSchemas,
  type DocumentTypes,
  getCollectionPath,
  parseStoredDocument,
} from '../../src/domain/collections';

// Named, so that code under test can still create the default app.
const adminApp = initializeApp({ projectId: PROJECT_ID }, 'test-support');

/** Both bypass the security rules. */
export const firestore = getFirestore(adminApp);
export const auth = getAuth(adminApp);

const MAX_COMMIT_ATTEMPT_COUNT = 20;
const CLOSED_STREAM_CODES: unknown[] = [
  GrpcStatus.CANCELLED,
  GrpcStatus.UNKNOWN,
];

/** The emulator fails a commit when it notifies a listener whose connection has just been closed. */
async function commitWithRetry(commit: () => Promise<unknown>): Promise<void> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      await commit();
      return;
    } catch (error: any) {
      if (
        !CLOSED_STREAM_CODES.includes(error.code) ||
        attemptCount === MAX_COMMIT_ATTEMPT_COUNT
      ) {
        throw error;
      }
    }
  }
}

/** Completes `fields` with a random id and the schema's defaults, validates them and stores the document. */
export async function storeDocument<Name extends CollectionName>(
  collection: Name,
  fields: Partial<DocumentTypes[Name]>,
): Promise<DocumentTypes[Name]> {
  const document = documentSchemas[collection].parse({
    id: randomUUID(),
    ...fields,
  });
  const { id, ...data }: Record<string, any> = document;
  if (typeof data.receivedAt === 'number') {
    data.receivedAt = Timestamp.fromMillis(data.receivedAt);
  }
  const threadId = collection === 'messages' ? data.threadId : undefined;
  await commitWithRetry(() =>
    firestore
      .collection(getCollectionPath(collection, threadId))
      .doc(id)
      .set(data),
  );
  return document;
}

export async function updateDocument<Name extends CollectionName>(
  collection: Name,
  id: string,
  fields: Partial<DocumentTypes[Name]>,
): Promise<void> {
  await commitWithRetry(() =>
    firestore.collection(collection).doc(id).update(fields),
  );
}

function parseSnapshot<Name extends CollectionName>(
  collection: Name,
  snapshot: FirebaseFirestore.DocumentSnapshot,
): DocumentTypes[Name] {
  const data = snapshot.data();
  if (!data) {
    throw new Error(`Document ${snapshot.ref.path} does not exist`);
  }
  const result = parseStoredDocument(collection, snapshot.id, data);
  if (!result.success) {
    throw result.error;
  }
  return result.data;
}

/** Throws if the document does not exist. */
export async function readDocument<Name extends CollectionName>(
  collection: Name,
  id: string,
): Promise<DocumentTypes[Name]> {
  const snapshot = await firestore.collection(collection).doc(id).get();
  return parseSnapshot(collection, snapshot);
}

/** Returns the documents whose fields equal `filter`. For `messages`, `filter` needs `threadId`. */
export async function readDocuments<Name extends CollectionName>(
  collection: Name,
  filter: Partial<DocumentTypes[Name]> & { threadId?: string },
): Promise<DocumentTypes[Name][]> {
  const threadId = collection === 'messages' ? filter.threadId : undefined;
  const query = Object.entries(filter).reduce<FirebaseFirestore.Query>(
    (filtered, [field, value]) => filtered.where(field, '==', value),
    firestore.collection(getCollectionPath(collection, threadId)),
  );
  const { docs } = await query.get();
  return docs.map(snapshot => parseSnapshot(collection, snapshot));
}
