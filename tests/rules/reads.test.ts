import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  and,
  collection,
  collectionGroup,
  getCount,
  getDocs,
  or,
  query,
  where,
} from 'firebase/firestore/lite';
import { COMPANY_ID } from './support/callers';
import {
  buildReceipt,
  buildServerDocument,
  getId,
  TEAM_THREAD,
} from './support/records';
import {
  buildCompanyQuery,
  clients,
  getDocument,
  listDocuments,
  seedDocuments,
  setUpRulesEnvironment,
} from './support/rules-environment';

setUpRulesEnvironment();
beforeAll(() => seedDocuments(TEAM_THREAD));

const OFFICE_COLLECTIONS = [
  'timeEntries',
  'taskChecks',
  'absences',
  'orders',
  'reports',
  'shifts',
  'coverRequests',
];

describe.each([
  ...OFFICE_COLLECTIONS,
  'readReceipts',
  'sites',
  'products',
  'documents',
  'chatThreads',
])('get of a missing document in %s', name => {
  test('is allowed with a valid session', async () => {
    const snapshot = await getDocument(clients.owner, `${name}/missing`);
    expect(snapshot.exists()).toBe(false);
  });

  test('is denied with a revoked session', async () => {
    await assertFails(getDocument(clients.revoked, `${name}/missing`));
  });
});

describe.each([...OFFICE_COLLECTIONS, 'users'])('all %s', name => {
  test('can be counted by the office', async () => {
    await assertSucceeds(getCount(buildCompanyQuery(clients.office, name)));
  });

  test('cannot be counted by an employee', async () => {
    await assertFails(getCount(buildCompanyQuery(clients.owner, name)));
  });
});

test.each([
  ...OFFICE_COLLECTIONS,
  'users',
  'companies',
  'sites',
  'products',
  'auditEvents',
  `${TEAM_THREAD.path}/messages`,
])('denies a list of %s without a filter on companyId', async path => {
  await assertFails(getDocs(collection(clients.office, path)));
});

test('denies a query across the messages of all threads', async () => {
  await assertFails(
    getDocs(
      query(
        collectionGroup(clients.office, 'messages'),
        where('companyId', '==', COMPANY_ID),
      ),
    ),
  );
});

describe('documents', () => {
  const payslip = buildServerDocument('documents', { userId: 'owner' });
  const briefing = buildServerDocument('documents', { userId: null });

  beforeAll(() => seedDocuments(payslip, briefing));

  function listOwnAndShared(caller: 'owner' | 'office', userId: string) {
    return getDocs(
      query(
        collection(clients[caller], 'documents'),
        and(
          where('companyId', '==', COMPANY_ID),
          or(where('userId', '==', userId), where('userId', '==', null)),
        ),
      ),
    );
  }

  test('an employee lists own and shared documents in one query', async () => {
    const { docs } = await listOwnAndShared('owner', 'owner');
    expect(docs.map(({ id }) => id).sort()).toEqual(
      [payslip, briefing].map(getId).sort(),
    );
  });

  test('the office cannot send that query for an employee', async () => {
    await assertFails(listOwnAndShared('office', 'owner'));
  });

  test('the office cannot list all documents', async () => {
    await assertFails(listDocuments(clients.office, 'documents'));
  });

  test('a colleague gets a shared document', async () => {
    await assertSucceeds(getDocument(clients.colleague, briefing.path));
  });

  test('another company cannot get a shared document', async () => {
    await assertFails(getDocument(clients.otherOffice, briefing.path));
  });
});

describe('read receipts', () => {
  const isBriefing = where('targetType', '==', 'briefing');

  test('the office lists the confirmations of briefings', async () => {
    await assertSucceeds(
      listDocuments(clients.office, 'readReceipts', isBriefing),
    );
  });

  test('an employee cannot list the confirmations of others', async () => {
    await assertFails(listDocuments(clients.owner, 'readReceipts', isBriefing));
  });

  test('the office cannot see whether a payslip was opened', async () => {
    const receipt = buildReceipt({ targetType: 'document' });
    await seedDocuments(receipt);
    await assertFails(getDocument(clients.office, receipt.path));
  });
});
