import isEqual from 'fast-deep-equal';
import type { DocumentReference } from 'firebase-admin/firestore';
import {
  CREDENTIALS_COLLECTION,
  credentialDocumentSchema,
  getCredentialId,
  getInternalEmail,
  normalizeSignInName,
} from '../../functions/src/auth/credentials';
import type { Company } from '../../src/domain/schemas/company';
import type { Identity, User } from '../../src/domain/schemas/user';
import { buildUsersQuery } from './admin-queries';
import { splitIntoChunks } from './changes';
import type { AdminContext } from './context';
import { AdminError } from './errors';
import { indexById } from './keys';
import { readDocument, readDocuments } from './read-documents';

/** The limit of `Auth.getUsers`. */
const AUTH_CHUNK_SIZE = 100;

/** A user with the username, which only the credentials document holds. */
export interface Account {
  username: string;
  user: User;
}

export function getCredentialReference(
  { firestore }: AdminContext,
  company: Company,
  username: string,
): DocumentReference {
  return firestore
    .collection(CREDENTIALS_COLLECTION)
    .doc(getCredentialId(company.code, username));
}

/** Returns the company's accounts, keyed by `normalizeSignInName(username)`. */
export async function readAccounts(
  context: AdminContext,
  company: Company,
): Promise<Map<string, Account>> {
  // Credentials first: a user that another run creates in between is then left out, not half read.
  const { docs } = await context.firestore
    .collection(CREDENTIALS_COLLECTION)
    .where('companyId', '==', company.id)
    .get();
  const usersById = indexById(
    await readDocuments(context, buildUsersQuery(company.id)),
  );
  const accounts = new Map<string, Account>();
  for (const snapshot of docs) {
    const { username, userId } = credentialDocumentSchema.parse(
      snapshot.data(),
    );
    const user = usersById.get(userId);
    if (user) {
      accounts.set(normalizeSignInName(username), { username, user });
    }
  }
  return accounts;
}

export async function readAccount(
  context: AdminContext,
  company: Company,
  username: string,
): Promise<Account> {
  const snapshot = await getCredentialReference(
    context,
    company,
    username,
  ).get();
  if (snapshot.exists) {
    const credential = credentialDocumentSchema.parse(snapshot.data());
    const user = await readDocument(context, 'users', credential.userId);
    if (user) {
      return { username: credential.username, user };
    }
  }
  throw new AdminError(
    `The company "${company.code}" has no user "${username}".`,
  );
}

function getClaims({ companyId, role }: User): Omit<Identity, 'userId'> {
  return { companyId, role };
}

/**
 * Makes the Auth users agree with the user documents. It follows every write to Firestore, so that a
 * repeated command completes one that was interrupted between the two services.
 */
export async function synchronizeAuthUsers(
  { auth }: AdminContext,
  users: readonly User[],
): Promise<void> {
  for (const chunk of splitIntoChunks(users, AUTH_CHUNK_SIZE)) {
    const { users: authUsers } = await auth.getUsers(
      chunk.map(({ id }) => ({ uid: id })),
    );
    const claimsByUserId = new Map(
      authUsers.map(({ uid, customClaims }) => [uid, customClaims]),
    );
    const missingUsers = chunk.filter(({ id }) => !claimsByUserId.has(id));
    if (missingUsers.length > 0) {
      const { errors } = await auth.importUsers(
        missingUsers.map(user => ({
          uid: user.id,
          email: getInternalEmail(user.id),
          customClaims: getClaims(user),
        })),
      );
      if (errors[0]) {
        throw new Error(`Auth.importUsers failed: ${errors[0].error.message}`);
      }
    }
    for (const user of chunk.filter(({ id }) => claimsByUserId.has(id))) {
      if (!isEqual({ ...claimsByUserId.get(user.id) }, getClaims(user))) {
        await auth.setCustomUserClaims(user.id, getClaims(user));
      }
    }
  }
}
