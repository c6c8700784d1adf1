import { randomUUID } from 'node:crypto';
import { deleteApp, type FirebaseApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  signInWithCustomToken,
} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  serverTimestamp,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore/lite';
import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';
import {
  EMULATORS,
  FIREBASE_OPTIONS,
  getFunctionsUrl,
} from '../../../dev/emulators';
import { FUNCTIONS_REGION } from '../../../src/domain/callables';

// The SDK would log each write that a test expects to be denied.
setLogLevel('silent');

const apps: FirebaseApp[] = [];

afterAll(() => Promise.all(apps.map(deleteApp)));

/** A client of the emulators that uses the same SDK as the app. It starts signed out. */
export function createClient() {
  const { host, authPort, firestorePort, functionsPort } = EMULATORS;
  const app = initializeApp(FIREBASE_OPTIONS, randomUUID());
  apps.push(app);
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectAuthEmulator(auth, `http://${host}:${authPort}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, host, firestorePort);
  connectFunctionsEmulator(functions, host, functionsPort);

  async function call(name: string, input: unknown): Promise<any> {
    const callable = httpsCallable(functions, name, { timeout: 170_000 });
    return (await callable(input)).data;
  }

  return {
    auth,
    firestore,
    call,
    signIn: (token: string) => signInWithCustomToken(auth, token),
    /** Returns `ok`, or the `details.reason` of the refusal. */
    async getOutcome(name: string, input: unknown): Promise<string> {
      try {
        await call(name, input);
        return 'ok';
      } catch (error: any) {
        return error.details?.reason ?? error.code;
      }
    },
    /** Writes records by path in one batch, as the offline queue does. */
    writeRecords(recordsByPath: Record<string, object>) {
      const batch = writeBatch(firestore);
      for (const [path, record] of Object.entries(recordsByPath)) {
        batch.set(
          doc(firestore, path),
          { attemptedAt: Date.now(), receivedAt: serverTimestamp(), ...record },
          { merge: true },
        );
      }
      return batch.commit();
    },
    async requestMedia(method: string, key: string, body?: Buffer) {
      const idToken = await auth.currentUser?.getIdToken();
      return fetch(
        `${getFunctionsUrl(EMULATORS)}/media?key=${encodeURIComponent(key)}`,
        {
          method,
          body,
          headers: {
            'Content-Type': 'application/octet-stream',
            ...(idToken && { Authorization: `Bearer ${idToken}` }),
          },
        },
      );
    },
  };
}

export type Client = ReturnType<typeof createClient>;
