import { setTimeout as sleep } from 'node:timers/promises';
import {
  attemptCounterSchema,
  hashPassword,
} from '../../functions/src/auth/credentials';
import type { Company } from '../../src/domain/schemas/company';
import type { Role, User } from '../../src/domain/schemas/user';
import { SECOND_MS } from '../../src/domain/time/units';
import {
  type Account,
  getCredentialReference,
  synchronizeAuthUsers,
} from './accounts';
import { planAuditEvent } from './audit-events';
import { addChangeToBatch, isEffective, planChange } from './changes';
import type { AdminContext } from './context';

/**
 * A token's `auth_time` has whole seconds. Waiting for the next one makes every earlier sign-in older
 * than the result, and every later sign-in at least as new.
 */
async function waitForNextSecond(): Promise<number> {
  const nextSecond = (Math.floor(Date.now() / SECOND_MS) + 1) * SECOND_MS;
  while (Date.now() < nextSecond) {
    await sleep(nextSecond - Date.now());
  }
  return nextSecond;
}

/**
 * Stores `fields` and ends the user's sessions. The rules compare `sessionsValidFrom` on every request,
 * which takes effect at once; revoking tokens alone would leave an ID token valid for an hour.
 */
async function endSessions(
  context: AdminContext,
  action: string,
  user: User,
  fields: Partial<User>,
  batch = context.firestore.batch(),
): Promise<void> {
  const change = planChange('users', user, {
    ...fields,
    sessionsValidFrom: await waitForNextSecond(),
  });
  // Written whatever was read, because the phone may have stored a token since.
  change.changedFields.pushToken = null;
  addChangeToBatch(context, batch, change);
  addChangeToBatch(context, batch, planAuditEvent(action, user, change));
  await batch.commit();
  await synchronizeAuthUsers(context, [change.document]);
  await context.auth.revokeRefreshTokens(user.id);
}

/** Returns whether the user changed. A repeated call only completes the Auth side of an interrupted one. */
async function changeAccess(
  context: AdminContext,
  action: string,
  user: User,
  fields: Partial<Pick<User, 'role' | 'isActive'>>,
): Promise<boolean> {
  if (!isEffective(planChange('users', user, fields))) {
    await synchronizeAuthUsers(context, [user]);
    return false;
  }
  await endSessions(context, action, user, fields);
  return true;
}

/** Also lifts a lock after failed sign-ins. */
export async function resetPassword(
  context: AdminContext,
  company: Company,
  { username, user }: Account,
  password: string,
): Promise<void> {
  const batch = context.firestore.batch();
  batch.update(getCredentialReference(context, company, username), {
    ...attemptCounterSchema.parse({}),
    passwordHash: await hashPassword(password),
  });
  await endSessions(context, 'reset-password', user, {}, batch);
}

export function setRole(
  context: AdminContext,
  { user }: Account,
  role: Role,
): Promise<boolean> {
  return changeAccess(context, 'set-role', user, { role });
}

export function deactivateUser(
  context: AdminContext,
  { user }: Account,
): Promise<boolean> {
  return changeAccess(context, 'deactivate-user', user, { isActive: false });
}

/** The password is valid again; the sessions from before the deactivation are not. */
export function activateUser(
  context: AdminContext,
  { user }: Account,
): Promise<boolean> {
  return changeAccess(context, 'activate-user', user, { isActive: true });
}
