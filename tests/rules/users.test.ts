import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { LANGUAGES } from '../../src/domain/schemas/language';
import {
  ACCOUNTS,
  AUTH_TIME_MS,
  buildUser,
  COMPANY_ID,
  OTHER_COMPANY_ID,
} from './support/callers';
import {
  clients,
  connectUser,
  getDocument,
  mergeDocument,
  seedDocuments,
  setUpRulesEnvironment,
} from './support/rules-environment';

setUpRulesEnvironment();

const updateOwnUser = (data: object) =>
  mergeDocument(clients.owner, { path: 'users/owner', data });

describe('update of the own user document', () => {
  test.each([
    ...LANGUAGES.map(language => ({ language })),
    { pushToken: 'fcm:token' },
    { pushToken: null },
    { faceUnlock: true },
  ])('accepts %j', async data => {
    await assertSucceeds(updateOwnUser(data));
  });

  test.each([
    { role: 'office' },
    { role: 'office', language: 'en' },
    { companyId: OTHER_COMPANY_ID },
    { isActive: false },
    { sessionsValidFrom: 0 },
    { displayName: 'Chefin' },
    { annualVacationDays: 99 },
    { extra: true },
    { language: 'xx' },
    { language: null },
    { pushToken: 1 },
    { faceUnlock: 'yes' },
  ])('denies %j', async data => {
    await assertFails(updateOwnUser(data));
  });

  test('denies an oversized pushToken', async () => {
    await assertFails(updateOwnUser({ pushToken: 'x'.repeat(4097) }));
  });
});

test('denies a role change by the office', async () => {
  await assertFails(
    mergeDocument(clients.office, {
      path: 'users/owner',
      data: { role: 'office' },
    }),
  );
});

describe('session', () => {
  const employeeClaims = ACCOUNTS.owner.claims;

  async function getOwnUser(claims: object, storedFields: object) {
    const userId = randomUUID();
    const path = `users/${userId}`;
    await seedDocuments({ path, data: buildUser(userId, storedFields) });
    return getDocument(connectUser(userId, claims), path);
  }

  test('is valid for a sign-in in the second of the revocation', async () => {
    await assertSucceeds(
      getOwnUser(employeeClaims, { sessionsValidFrom: AUTH_TIME_MS }),
    );
  });

  test.each([
    ['no claims', {}],
    ['no role', { companyId: COMPANY_ID }],
    ['no companyId', { role: 'employee' }],
    ['a role that the user document lacks', ACCOUNTS.office.claims],
  ])('is invalid with %s', async (_, claims) => {
    await assertFails(getOwnUser(claims, {}));
  });

  test('is invalid if the user document names another company', async () => {
    const userId = randomUUID();
    await seedDocuments({
      path: `users/${userId}`,
      data: buildUser(userId, { companyId: OTHER_COMPANY_ID }),
    });
    const client = connectUser(userId, employeeClaims);
    await assertFails(getDocument(client, 'sites/missing'));
  });

  test('is invalid without a user document', async () => {
    const client = connectUser('deleted', employeeClaims);
    await assertFails(getDocument(client, 'users/deleted'));
  });
});
