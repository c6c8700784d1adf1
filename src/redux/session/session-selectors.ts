import type { Company } from '../../domain/schemas/company';
import type { User } from '../../domain/schemas/user';
import type { RootState } from '../types';
import type { Account } from './session-format';

/** The account whose data is on this phone, even if it must sign in again. */
export function selectAccount(state: RootState): Account | null {
  return state.session.account;
}

/**
 * The account in whose name requests may be sent. Each sign-in makes a new object, so asynchronous
 * work compares it by identity to detect that its session has ended.
 */
export function selectActiveAccount({ session }: RootState): Account | null {
  return session.isExpired || session.stage === 'passwordRequired'
    ? null
    : session.account;
}

export function requireAccount(state: RootState): Account {
  const account = selectAccount(state);
  if (!account) {
    throw new Error(
      `Expected an account, but the session stage is ${state.session.stage}`,
    );
  }
  return account;
}

export function selectCurrentUser({
  session,
  cache,
}: RootState): User | undefined {
  return session.account
    ? cache.documents.users[session.account.userId]
    : undefined;
}

export function selectCompany({
  session,
  cache,
}: RootState): Company | undefined {
  return session.account
    ? cache.documents.companies[session.account.companyId]
    : undefined;
}

/** Whether Sign-in, the PIN set-up or Unlock stands in front of the app. */
export function selectIsAppCovered({ session }: RootState): boolean {
  return (
    session.stage !== 'unlocked' ||
    (session.isExpired && !session.isSignInPostponed)
  );
}
