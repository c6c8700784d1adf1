import { deleteApp } from 'firebase/app';
import { signInWithCustomToken, signOut, type User } from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  getCountFromServer,
} from 'firebase/firestore';
import {
  doc,
  getDoc,
  serverTimestamp,
  updateDoc,
  writeBatch,
} from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';
import { signInResultSchema } from '../../domain/callables';
import { getRecordPath, parseStoredDocument } from '../../domain/collections';
import { identitySchema } from '../../domain/schemas/user';
import type { Logger } from '../logger/logger';
import type { Backend } from './backend';
import { BackendError } from './backend-error';
import {
  createFirebaseClients,
  type FirebaseSettings,
} from './firebase-clients';
import { toBackendError } from './firebase-errors';
import { toFirestoreQuery } from './firestore-queries';
import { subscribeToQuery } from './firestore-subscription';

const REQUEST_TIMEOUT_MS = 10_000;
/** Allows for the cold start of a function. */
const FUNCTION_TIMEOUT_MS = 30_000;

export interface FirebaseBackend extends Backend {
  dispose(): Promise<void>;
}

/** The SDKs hang on a stalled connection, so every request gets a timeout. */
async function runRequest<Result>(
  request: () => Promise<Result>,
  {
    milliseconds = REQUEST_TIMEOUT_MS,
    signal,
  }: { milliseconds?: number; signal?: AbortSignal } = {},
): Promise<Result> {
  try {
    return await pTimeout(request(), { milliseconds, signal });
  } catch (error) {
    throw toBackendError(error);
  }
}

export function createFirebaseBackend({
  logger,
  ...settings
}: FirebaseSettings & { logger: Logger }): FirebaseBackend {
  const { app, auth, firestore, liteFirestore, functions } =
    createFirebaseClients(settings);
  // Aborted on reconnect: a write on the old connection would hold up the queue until its timeout.
  let connection = new AbortController();

  async function getCurrentUser(): Promise<User | null> {
    await auth.authStateReady();
    return auth.currentUser;
  }

  return {
    signIn: credentials =>
      runRequest(
        async () => {
          const response = await httpsCallable(
            functions,
            'signInWithCredentials',
          )(credentials);
          const { user } = await signInWithCustomToken(
            auth,
            signInResultSchema.parse(response.data).token,
          );
          const { claims } = await user.getIdTokenResult();
          return identitySchema.parse({ ...claims, userId: user.uid });
        },
        { milliseconds: FUNCTION_TIMEOUT_MS },
      ),

    signOut: () => runRequest(() => signOut(auth)),

    getSignedInUserId: () =>
      runRequest(async () => (await getCurrentUser())?.uid ?? null, {
        signal: connection.signal,
      }),

    getIdToken: () =>
      runRequest(async () => {
        const user = await getCurrentUser();
        if (!user) {
          throw new BackendError('session_expired', 'no user is signed in');
        }
        return user.getIdToken();
      }),

    subscribe: (query, observer) =>
      subscribeToQuery(firestore, query, observer, logger),

    countDocuments: query =>
      runRequest(
        async () =>
          (await getCountFromServer(toFirestoreQuery(firestore, query))).data()
            .count,
      ),

    writeRecords: (writes, attemptedAt) =>
      runRequest(
        async () => {
          const batch = writeBatch(liteFirestore);
          for (const write of writes) {
            // eslint-disable-next-line @typescript-eslint/no-unused-vars -- the id is in the path, not a field
            const { id, ...fields } = write.record;
            const data = {
              ...fields,
              attemptedAt,
              receivedAt: serverTimestamp(),
            };
            batch.set(doc(liteFirestore, getRecordPath(write)), data, {
              merge: true,
            });
          }
          await batch.commit();
        },
        { signal: connection.signal },
      ),

    readRecord: write =>
      runRequest(async () => {
        const data = (
          await getDoc(doc(liteFirestore, getRecordPath(write)))
        ).data();
        if (!data) {
          return null;
        }
        const result = parseStoredDocument(
          write.collection,
          write.record.id,
          data,
        );
        if (!result.success) {
          throw new BackendError(
            'invalid_input',
            `${getRecordPath(write)} does not parse: ${result.error.message}`,
          );
        }
        return result.data;
      }),

    async isSessionValid(userId) {
      try {
        await runRequest(() => getDoc(doc(liteFirestore, 'users', userId)));
        return true;
      } catch (error) {
        if (toBackendError(error).reason === 'network') {
          throw error;
        }
        return false;
      }
    },

    updatePreferences: (userId, preferences) =>
      runRequest(() =>
        updateDoc(doc(liteFirestore, 'users', userId), preferences),
      ),

    async callFunction(name, input) {
      await runRequest(() => httpsCallable(functions, name)(input), {
        milliseconds: FUNCTION_TIMEOUT_MS,
      });
    },

    reconnect() {
      connection.abort();
      connection = new AbortController();
      // The SDK runs both in order, so the network ends up enabled even if this call times out.
      return runRequest(async () => {
        await Promise.all([
          disableNetwork(firestore),
          enableNetwork(firestore),
        ]);
      });
    },

    dispose: () => deleteApp(app),
  };
}
