import type { DecodedIdToken } from 'firebase-admin/auth';
import type { User } from '../../../src/domain/schemas/user';
import { SECOND_MS } from '../../../src/domain/time/units';
import type { Reader } from '../firestore/reader';
import { Refusal } from '../refusal';

/**
 * Returns the user of a verified ID token. A token stays valid for an hour, so its claims are compared
 * with the user document, as in `hasValidSession` of firestore.rules.
 */
export async function getCaller(
  reader: Reader,
  token: DecodedIdToken | undefined,
): Promise<User> {
  const user = token && (await reader.getDocument('users', token.uid));
  if (!token || !user) {
    throw new Refusal('session_expired', 'The request has no signed-in user.');
  }
  if (!user.isActive) {
    throw new Refusal('account_inactive', 'The user is deactivated.');
  }
  if (
    token.companyId !== user.companyId ||
    token.role !== user.role ||
    token.auth_time * SECOND_MS < (user.sessionsValidFrom ?? 0)
  ) {
    throw new Refusal(
      'session_expired',
      'The ID token predates a password reset or role change.',
    );
  }
  return user;
}
