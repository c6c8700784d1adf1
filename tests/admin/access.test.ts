import {
  activateUser,
  deactivateUser,
  resetPassword,
  setRole,
} from '../../admin/operations/access';
import {
  getCredentialReference,
  readAccount,
} from '../../admin/operations/accounts';
import {
  auth,
  readDocument,
  readDocuments,
  updateDocument,
} from '../support/database';
import { createCompany, createUser } from '../support/factories';
import { context } from './support/context';
import { createDirectory, readSlipPasswords } from './support/files';
import { runAdmin } from './support/run-admin';
import { getReadStatus, signIn } from './support/sign-in';

async function createAccount() {
  const company = await createCompany();
  const { id, credentials } = await createUser(company, {
    pushToken: 'fcm:token',
  });
  const account = await readAccount(context, company, credentials.username);
  return { company, userId: id, credentials, account };
}
type Fixture = Awaited<ReturnType<typeof createAccount>>;

describe.each([
  [
    'reset-password',
    ({ company, account }: Fixture) =>
      resetPassword(context, company, account, 'new-password'),
  ],
  ['set-role', ({ account }: Fixture) => setRole(context, account, 'office')],
  [
    'deactivate-user',
    ({ account }: Fixture) => deactivateUser(context, account),
  ],
])('%s', (action, runAction) => {
  it('ends a session that has just begun', async () => {
    const fixture = await createAccount();
    const idToken = await signIn(fixture.credentials);
    await runAction(fixture);
    expect(await getReadStatus(idToken, fixture.company.id)).toBe(403);
  });

  it('removes the push token', async () => {
    const fixture = await createAccount();
    await runAction(fixture);
    expect((await readDocument('users', fixture.userId)).pushToken).toBeNull();
  });

  it('writes an audit event', async () => {
    const fixture = await createAccount();
    await runAction(fixture);
    expect(
      await readDocuments('auditEvents', { recordId: fixture.userId }),
    ).toMatchObject([{ action, actorId: null }]);
  });
});

it('reset-password replaces the old password with the one on the slip', async () => {
  const { company, credentials } = await createAccount();
  const slipDirectory = createDirectory();

  await runAdmin(
    'reset-password',
    '--company',
    company.code,
    '--username',
    credentials.username,
    '--output-directory',
    slipDirectory,
  );

  const [password = ''] = await readSlipPasswords(slipDirectory);
  expect(
    await getReadStatus(await signIn({ ...credentials, password }), company.id),
  ).toBe(200);
  await expect(signIn(credentials)).rejects.toThrow('invalid_credentials');
});

it('reset-password lifts the lock after failed sign-ins', async () => {
  const { company, credentials, account } = await createAccount();
  await getCredentialReference(context, company, account.username).update({
    lockedUntil: Date.now() + 900_000,
  });

  await resetPassword(context, company, account, 'new-password');

  const idToken = await signIn({ ...credentials, password: 'new-password' });
  expect(await getReadStatus(idToken, company.id)).toBe(200);
});

it('set-role gives the next session the new role', async () => {
  const { company, credentials } = await createAccount();
  await runAdmin(
    'set-role',
    '--company',
    company.code,
    '--username',
    credentials.username,
    '--role',
    'office',
  );
  expect((await auth.verifyIdToken(await signIn(credentials))).role).toBe(
    'office',
  );
});

it('set-role completes a run that was interrupted before the claims were set', async () => {
  const { company, userId, credentials } = await createAccount();
  await updateDocument('users', userId, { role: 'office' });

  await setRole(
    context,
    await readAccount(context, company, credentials.username),
    'office',
  );

  expect((await auth.getUser(userId)).customClaims?.role).toBe('office');
});

it('deactivate-user refuses the next sign-in', async () => {
  const { company, credentials } = await createAccount();
  await runAdmin(
    'deactivate-user',
    '--company',
    company.code,
    '--username',
    credentials.username,
  );
  await expect(signIn(credentials)).rejects.toThrow('account_inactive');
});

it('activate-user accepts the password again, but not the earlier session', async () => {
  const { company, credentials, account } = await createAccount();
  const earlierToken = await signIn(credentials);
  await deactivateUser(context, account);

  await activateUser(
    context,
    await readAccount(context, company, account.username),
  );

  expect(await getReadStatus(await signIn(credentials), company.id)).toBe(200);
  expect(await getReadStatus(earlierToken, company.id)).toBe(403);
});

it("does not find another company's user", async () => {
  const { account } = await createAccount();
  await expect(
    readAccount(context, await createCompany(), account.username),
  ).rejects.toThrow('has no user');
});
