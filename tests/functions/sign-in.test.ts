import {
  CREDENTIALS_COLLECTION,
  getCredentialId,
} from '../../functions/src/auth/credentials';
import type { Credentials } from '../../src/domain/callables';
import type { Company } from '../../src/domain/schemas/company';
import { MINUTE_MS } from '../../src/domain/time/units';
import { firestore } from '../support/database';
import { type Account, createCompany, createUser } from '../support/factories';
import { createClient } from './support/client';

const client = createClient();
let company: Company;
let account: Account;

beforeAll(async () => {
  company = await createCompany();
});

beforeEach(async () => {
  account = await createUser(company);
});

function attemptSignIn(changes: Record<string, unknown> = {}) {
  return client.getOutcome('signInWithCredentials', {
    ...account.credentials,
    ...changes,
  });
}

function getCredentialReference({ companyCode, username }: Credentials) {
  return firestore
    .collection(CREDENTIALS_COLLECTION)
    .doc(getCredentialId(companyCode, username));
}

test('the returned token signs the user in with the claims companyId and role', async () => {
  const { token } = await client.call(
    'signInWithCredentials',
    account.credentials,
  );

  const { user } = await createClient().signIn(token);

  expect((await user.getIdTokenResult()).claims).toMatchObject({
    sub: account.id,
    companyId: company.id,
    role: 'employee',
  });
});

test('company code and username ignore case and surrounding spaces', async () => {
  const outcome = await attemptSignIn({
    companyCode: ` ${company.code.toLowerCase()} `,
    username: ` ${account.credentials.username.toUpperCase()} `,
  });

  expect(outcome).toBe('ok');
});

test('an unknown company, an unknown user and a wrong password get the same error', async () => {
  const errors = [];
  for (const field of ['companyCode', 'username', 'password']) {
    const { code, message, details } = await client
      .call('signInWithCredentials', { ...account.credentials, [field]: 'a/b' })
      .catch(error => error);
    errors.push({ code, message, details });
  }

  expect(errors[0].details).toEqual({ reason: 'invalid_credentials' });
  expect(errors).toEqual([errors[0], errors[0], errors[0]]);
});

test('the tenth failure locks the account for 15 minutes', async () => {
  const reference = getCredentialReference(account.credentials);
  await reference.update({ failedAttemptCount: 8 });
  const startedAt = Date.now();

  expect(await attemptSignIn({ password: 'x' })).toBe('invalid_credentials');
  expect(await attemptSignIn({ password: 'x' })).toBe('invalid_credentials');

  expect(await attemptSignIn()).toBe('account_locked');
  const lockedAt = (await reference.get()).get('lockedUntil') - 15 * MINUTE_MS;
  expect(lockedAt).toBeGreaterThanOrEqual(startedAt);
  expect(lockedAt).toBeLessThanOrEqual(Date.now());
});

test('an unknown username is locked after ten failures like a known one', async () => {
  const outcomes = [];
  for (let attempt = 1; attempt <= 11; attempt += 1) {
    outcomes.push(await attemptSignIn({ username: 'unknown' }));
  }

  expect(outcomes).toEqual([
    ...Array(10).fill('invalid_credentials'),
    'account_locked',
  ]);
});

test('parallel guesses do not exceed the attempt limit', async () => {
  await getCredentialReference(account.credentials).update({
    failedAttemptCount: 9,
  });

  const outcomes = await Promise.all(
    ['a', 'b', 'c'].map(password => attemptSignIn({ password })),
  );

  expect(outcomes.sort()).toEqual([
    'account_locked',
    'account_locked',
    'invalid_credentials',
  ]);
});

test('an expired lock lets the user sign in', async () => {
  await getCredentialReference(account.credentials).update({
    lockedUntil: Date.now() - 1,
  });

  expect(await attemptSignIn()).toBe('ok');
});

test('a correct password on the tenth attempt resets the counter', async () => {
  const reference = getCredentialReference(account.credentials);
  await reference.update({ failedAttemptCount: 9 });

  expect(await attemptSignIn()).toBe('ok');

  expect((await reference.get()).data()).toMatchObject({
    failedAttemptCount: 0,
    lockedUntil: null,
  });
});

test('only the correct password reveals that a user is deactivated', async () => {
  account = await createUser(company, { isActive: false });

  expect(await attemptSignIn({ password: 'x' })).toBe('invalid_credentials');
  expect(await attemptSignIn()).toBe('account_inactive');
});

test.each([
  ['an extra field', { role: 'office' }],
  ['a missing field', { password: undefined }],
  ['a mistyped field', { username: 7 }],
  ['an oversized field', { password: 'x'.repeat(201) }],
])('%s is refused', async (_, changes) => {
  expect(await attemptSignIn(changes)).toBe('invalid_input');
});
