import { getAuth } from 'firebase-admin/auth';
import {
  type DocumentReference,
  type DocumentSnapshot,
  getFirestore,
  Timestamp,
} from 'firebase-admin/firestore';
import { credentialsSchema } from '../../../src/domain/callables';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { createReader } from '../firestore/reader';
import { runTransaction } from '../firestore/run-transaction';
import { parseInput, Refusal } from '../refusal';
import {
  attemptCounterSchema,
  type CredentialDocument,
  credentialDocumentSchema,
  CREDENTIALS_COLLECTION,
  getCredentialId,
  verifyPassword,
} from './credentials';

const MAX_FAILED_ATTEMPT_COUNT = 10;
const LOCK_DURATION_MS = 15 * MINUTE_MS;

/** Unknown names are counted and locked too; otherwise `account_locked` would reveal which names exist. */
const UNKNOWN_NAMES_COLLECTION = 'unknownSignInNames';
const UNKNOWN_NAME_TTL_MS = 30 * DAY_MS;

function incrementAttemptCounter(
  snapshot: DocumentSnapshot,
  now: number,
): Pick<CredentialDocument, 'failedAttemptCount' | 'lockedUntil'> {
  const counter = attemptCounterSchema.parse(snapshot.data() ?? {});
  if (counter.lockedUntil !== null && counter.lockedUntil > now) {
    throw new Refusal(
      'account_locked',
      `Sign-in is locked after ${MAX_FAILED_ATTEMPT_COUNT} failed attempts.`,
    );
  }
  const failedAttemptCount = counter.failedAttemptCount + 1;
  return failedAttemptCount < MAX_FAILED_ATTEMPT_COUNT
    ? { failedAttemptCount, lockedUntil: null }
    : { failedAttemptCount: 0, lockedUntil: now + LOCK_DURATION_MS };
}

/** Counts the attempt as failed before the password is checked, so that parallel guesses cannot exceed the limit. */
function registerAttempt(
  credentialReference: DocumentReference,
): Promise<CredentialDocument | null> {
  const { firestore, id } = credentialReference;
  return runTransaction(firestore, async transaction => {
    const now = Date.now();
    const [credential, unknownName] = await Promise.all([
      transaction.get(credentialReference),
      transaction.get(firestore.collection(UNKNOWN_NAMES_COLLECTION).doc(id)),
    ]);
    if (credential.exists) {
      transaction.update(
        credential.ref,
        incrementAttemptCounter(credential, now),
      );
      return credentialDocumentSchema.parse(credential.data());
    }
    transaction.set(unknownName.ref, {
      ...incrementAttemptCounter(unknownName, now),
      expiresAt: Timestamp.fromMillis(now + UNKNOWN_NAME_TTL_MS),
    });
    return null;
  });
}

export async function signInWithCredentials(
  data: unknown,
): Promise<{ token: string }> {
  const { companyCode, username, password } = parseInput(
    credentialsSchema,
    data,
  );
  const firestore = getFirestore();
  const credentialReference = firestore
    .collection(CREDENTIALS_COLLECTION)
    .doc(getCredentialId(companyCode, username));

  const credential = await registerAttempt(credentialReference);
  const isPasswordCorrect = await verifyPassword(
    password,
    credential?.passwordHash ?? null,
  );
  if (!credential || !isPasswordCorrect) {
    throw new Refusal(
      'invalid_credentials',
      'companyCode, username or password is incorrect.',
    );
  }
  await credentialReference.update({
    failedAttemptCount: 0,
    lockedUntil: null,
  });

  const user = await createReader(firestore).getDocument(
    'users',
    credential.userId,
  );
  if (!user?.isActive) {
    throw new Refusal('account_inactive', 'The user is deactivated.');
  }
  const { uid } = await getAuth().getUserByEmail(credential.email);
  // Claims in the token would override later changes, so they are set on the Auth user instead.
  return { token: await getAuth().createCustomToken(uid) };
}
