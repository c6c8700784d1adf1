import {
  type FirebaseApp,
  type FirebaseOptions,
  initializeApp,
} from 'firebase/app';
import {
  type Auth,
  connectAuthEmulator,
  initializeAuth,
  type Persistence,
} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  type Firestore,
  getFirestore,
} from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import {
  connectFunctionsEmulator,
  type Functions,
  getFunctions,
} from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../domain/callables';

export interface EmulatorAddress {
  host: string;
  authPort: number;
  firestorePort: number;
  functionsPort: number;
}

export interface FirebaseSettings {
  options: FirebaseOptions;
  persistence: Persistence;
  appName?: string;
  emulators?: EmulatorAddress;
}

export interface FirebaseClients {
  app: FirebaseApp;
  auth: Auth;
  /** For listeners only: offline, its writes hang and are replayed later. */
  firestore: Firestore;
  /** For writes and single reads: one HTTP request each, which fails when offline. */
  liteFirestore: lite.Firestore;
  functions: Functions;
}

export function createFirebaseClients({
  options,
  persistence,
  appName = 'glanzzeit',
  emulators,
}: FirebaseSettings): FirebaseClients {
  const app = initializeApp(options, {
    name: appName,
    automaticDataCollectionEnabled: false,
  });
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const liteFirestore = lite.getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  if (emulators) {
    const { host, authPort, firestorePort, functionsPort } = emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, {
      disableWarnings: true,
    });
    connectFirestoreEmulator(firestore, host, firestorePort);
    lite.connectFirestoreEmulator(liteFirestore, host, firestorePort);
    connectFunctionsEmulator(functions, host, functionsPort);
  }
  return { app, auth, firestore, liteFirestore, functions };
}
