import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  type DocumentData,
  type Firestore,
  getDoc,
  getDocs,
  getFirestore,
  query,
  type QueryFieldFilterConstraint,
  serverTimestamp,
  setDoc,
  setLogLevel,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import { EMULATORS } from '../../../dev/emulators';
import {
  ACCOUNTS,
  AUTH_TIME_MS,
  buildUser,
  type Caller,
  COMPANY_ID,
} from './callers';

// The requests go through `firestore/lite`, as the writes of the offline queue do.

export interface TestDocument {
  path: string;
  data: DocumentData;
}

const EMULATOR = { host: EMULATORS.host, port: EMULATORS.firestorePort };
const RULES_PATH = join(__dirname, '../../../firestore.rules');
/** The emulator skips the rules for this bearer token. */
const ADMIN_TOKEN = 'owner';

// Jest loads this module once per test file, so each file has its own database.
const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;

function connectClient(
  options: Parameters<typeof connectFirestoreEmulator>[3],
) {
  const client = getFirestore(initializeApp({ projectId }, randomUUID()));
  connectFirestoreEmulator(client, EMULATOR.host, EMULATOR.port, options);
  return client;
}

export function connectUser(userId: string, claims: object) {
  return connectClient({
    mockUserToken: { sub: userId, auth_time: AUTH_TIME_MS / 1000, ...claims },
  });
}

const adminClient = connectClient({ mockUserToken: ADMIN_TOKEN });

export const clients = Object.fromEntries([
  ['signedOut', connectClient({})],
  ...Object.entries(ACCOUNTS).map(([userId, { claims }]) => [
    userId,
    connectUser(userId, claims),
  ]),
]) as Record<Caller, Firestore>;

/** Stores `documents` as the server does, without the rules. */
export async function seedDocuments(...documents: TestDocument[]) {
  const batch = writeBatch(adminClient);
  for (const { path, data } of documents) {
    batch.set(doc(adminClient, path), data);
  }
  await batch.commit();
}

/** Registers the hooks that load the rules and the users, and that remove this file's database. */
export function setUpRulesEnvironment() {
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK logs a warning for every denied request.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { ...EMULATOR, rules: readFileSync(RULES_PATH, 'utf8') },
    });
    await seedDocuments(
      ...Object.entries(ACCOUNTS).map(([userId, { claims, stored }]) => ({
        path: `users/${userId}`,
        data: buildUser(userId, { ...claims, ...stored }),
      })),
    );
  });

  afterAll(async () => {
    await environment.clearFirestore();
    await environment.cleanup();
    await Promise.all(getApps().map(deleteApp));
  });
}

/** Sends `records` in one batch, as the offline queue does. An `undefined` field is left out. */
export function sendRecords(client: Firestore, ...records: TestDocument[]) {
  const batch = writeBatch(client);
  for (const { path, data } of records) {
    const fields = Object.entries({
      attemptedAt: Date.now(),
      receivedAt: serverTimestamp(),
      ...data,
    }).filter(([, value]) => value !== undefined);
    batch.set(doc(client, path), Object.fromEntries(fields), { merge: true });
  }
  return batch.commit();
}

export function sendAsOwner(...records: TestDocument[]) {
  return sendRecords(clients.owner, ...records);
}

export function mergeDocument(client: Firestore, { path, data }: TestDocument) {
  return setDoc(doc(client, path), data, { merge: true });
}

export function getDocument(client: Firestore, path: string) {
  return getDoc(doc(client, path));
}

export function buildCompanyQuery(
  client: Firestore,
  path: string,
  ...filters: QueryFieldFilterConstraint[]
) {
  return query(
    collection(client, path),
    where('companyId', '==', COMPANY_ID),
    ...filters,
  );
}

export function listDocuments(...args: Parameters<typeof buildCompanyQuery>) {
  return getDocs(buildCompanyQuery(...args));
}

/** Resolves to `false` for `permission-denied`, and rejects with any other error. */
export async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') {
      return false;
    }
    throw error;
  }
}
