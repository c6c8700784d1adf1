import {
  deleteDoc,
  doc,
  type DocumentData,
  type Firestore,
  where,
} from 'firebase/firestore/lite';
import { collectionNameSchema } from '../../src/domain/collections';
import { ACCOUNTS, buildUser, type Caller } from './support/callers';
import {
  buildAbsence,
  buildLiveEntry,
  buildMessage,
  buildOrder,
  buildReceipt,
  buildReport,
  buildServerDocument,
  buildTaskCheck,
  getId,
  reviseRecord,
} from './support/records';
import {
  clients,
  getDocument,
  isAllowed,
  listDocuments,
  mergeDocument,
  seedDocuments,
  sendRecords,
  setUpRulesEnvironment,
  type TestDocument,
} from './support/rules-environment';

setUpRulesEnvironment();

const CALLERS = ['signedOut', ...Object.keys(ACCOUNTS)] as Caller[];
/** These callers own their target and claim the office role, so only the session can deny them. */
const INVALID_SESSIONS: Caller[] = ['deactivated', 'demoted', 'revoked'];

const NOBODY: Caller[] = [];
const OWNER: Caller[] = ['owner'];
const OFFICE: Caller[] = ['office'];
const OWNER_AND_OFFICE: Caller[] = ['owner', 'office'];
const MEMBERS: Caller[] = ['owner', 'colleague', 'office'];

interface Row {
  name: string;
  /** Returns the target last, after any document that the rules look up for it. */
  build(userId: string): TestDocument[];
  getFilter?(userId: string): ReturnType<typeof where>;
  change?: DocumentData;
  read: Caller[];
  create?: Caller[];
  update?: Caller[];
}

const filterByUser = (userId: string) => where('userId', '==', userId);

function describeRecords(
  name: string,
  buildRecord: (fields: DocumentData) => TestDocument,
): Row {
  return {
    name,
    build: userId => [buildRecord({ userId })],
    getFilter: filterByUser,
    read: OWNER_AND_OFFICE,
    create: OWNER,
  };
}

function describeServerDocuments(
  name: string,
  read: Caller[],
  getFields: (userId: string) => DocumentData = () => ({}),
): Row {
  return {
    name,
    build: userId => [buildServerDocument(name, getFields(userId))],
    read,
  };
}

const ROWS: Row[] = [
  describeServerDocuments('companies', MEMBERS),
  describeServerDocuments('sites', MEMBERS),
  describeServerDocuments('products', MEMBERS),
  describeServerDocuments('auditEvents', OFFICE),
  describeServerDocuments('credentials', NOBODY),
  describeServerDocuments('unknownCollection', NOBODY),
  {
    ...describeServerDocuments('shifts', OWNER_AND_OFFICE, userId => ({
      userId,
    })),
    getFilter: filterByUser,
  },
  {
    ...describeServerDocuments('documents', OWNER, userId => ({ userId })),
    getFilter: filterByUser,
  },
  {
    ...describeServerDocuments('coverRequests', OWNER_AND_OFFICE, userId => ({
      sentTo: [userId],
    })),
    getFilter: userId => where('sentTo', 'array-contains', userId),
  },
  {
    ...describeServerDocuments('chatThreads', OWNER, userId => ({
      kind: 'team',
      memberIds: [userId],
    })),
    getFilter: userId => where('memberIds', 'array-contains', userId),
  },
  {
    name: 'messages',
    build: userId => {
      const thread = buildServerDocument('chatThreads', {
        kind: 'office',
        memberIds: [userId],
      });
      const threadId = getId(thread);
      return [thread, buildMessage({ threadId, senderId: userId })];
    },
    read: OWNER_AND_OFFICE,
    create: OWNER,
  },
  { ...describeRecords('timeEntries', buildLiveEntry), update: OWNER },
  { ...describeRecords('taskChecks', buildTaskCheck), update: OWNER },
  {
    ...describeRecords('absences', buildAbsence),
    change: { status: 'withdrawn' },
    update: OWNER,
  },
  describeRecords('orders', buildOrder),
  describeRecords('reports', buildReport),
  {
    ...describeRecords('readReceipts', buildReceipt),
    read: OWNER,
    update: OWNER,
  },
];

function getTargetOwnerId(caller: Caller) {
  return INVALID_SESSIONS.includes(caller) ? caller : 'owner';
}

async function listAllowedCallers(
  sendRequest: (client: Firestore, caller: Caller) => Promise<unknown>,
) {
  const results = await Promise.all(
    CALLERS.map(caller => isAllowed(sendRequest(clients[caller], caller))),
  );
  return CALLERS.filter((_, index) => results[index]);
}

/** Gives each caller a target of its own, so that the requests do not affect each other. */
async function prepareTargets({ build }: Row, { isStored = true } = {}) {
  const targets = {} as Record<Caller, TestDocument>;
  const storedDocuments: TestDocument[] = [];
  for (const caller of CALLERS) {
    const documents = build(getTargetOwnerId(caller));
    targets[caller] = documents[documents.length - 1]!;
    storedDocuments.push(...(isStored ? documents : documents.slice(0, -1)));
  }
  await seedDocuments(...storedDocuments);
  return targets;
}

test('the matrix covers every collection of the domain', () => {
  expect(['users', ...ROWS.map(({ name }) => name)]).toEqual(
    expect.arrayContaining(collectionNameSchema.options),
  );
});

describe.each(ROWS)('$name', row => {
  const { read, create = NOBODY, update = NOBODY } = row;
  let targets: Record<Caller, TestDocument>;

  beforeAll(async () => {
    targets = await prepareTargets(row);
  });

  test(`get is allowed for [${read}] only`, async () => {
    const allowedCallers = await listAllowedCallers((client, caller) =>
      getDocument(client, targets[caller].path),
    );
    expect(allowedCallers).toEqual(read);
  });

  test(`list is allowed for [${read}] only`, async () => {
    const allowedCallers = await listAllowedCallers((client, caller) => {
      const { path } = doc(client, targets[caller].path).parent;
      const filter = row.getFilter?.(getTargetOwnerId(caller));
      return listDocuments(client, path, ...(filter ? [filter] : []));
    });
    expect(allowedCallers).toEqual(read);
  });

  test(`create is allowed for [${create}] only`, async () => {
    const newTargets = await prepareTargets(row, { isStored: false });
    const allowedCallers = await listAllowedCallers((client, caller) =>
      sendRecords(client, newTargets[caller]),
    );
    expect(allowedCallers).toEqual(create);
  });

  test(`update is allowed for [${update}] only`, async () => {
    const allowedCallers = await listAllowedCallers((client, caller) =>
      sendRecords(
        client,
        reviseRecord(targets[caller], { revision: 2, ...row.change }),
      ),
    );
    expect(allowedCallers).toEqual(update);
  });

  test('delete is denied for everyone', async () => {
    const allowedCallers = await listAllowedCallers((client, caller) =>
      deleteDoc(doc(client, targets[caller].path)),
    );
    expect(allowedCallers).toEqual(NOBODY);
  });
});

describe('users', () => {
  const getPath = (caller: Caller) => `users/${getTargetOwnerId(caller)}`;

  test('get is allowed for [owner,office] only', async () => {
    const allowedCallers = await listAllowedCallers((client, caller) =>
      getDocument(client, getPath(caller)),
    );
    expect(allowedCallers).toEqual(OWNER_AND_OFFICE);
  });

  test('list is allowed for [office] only', async () => {
    const allowedCallers = await listAllowedCallers(client =>
      listDocuments(client, 'users'),
    );
    expect(allowedCallers).toEqual(OFFICE);
  });

  test('create is denied for everyone', async () => {
    const allowedCallers = await listAllowedCallers((client, caller) =>
      mergeDocument(client, {
        path: `users/new-${caller}`,
        data: buildUser(caller),
      }),
    );
    expect(allowedCallers).toEqual(NOBODY);
  });

  test('update is allowed for [owner] only', async () => {
    const allowedCallers = await listAllowedCallers((client, caller) =>
      mergeDocument(client, {
        path: getPath(caller),
        data: { language: 'tr' },
      }),
    );
    expect(allowedCallers).toEqual(OWNER);
  });

  test('delete is denied for everyone', async () => {
    const allowedCallers = await listAllowedCallers((client, caller) =>
      deleteDoc(doc(client, getPath(caller))),
    );
    expect(allowedCallers).toEqual(NOBODY);
  });
});
