import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  getDocs,
  getFirestore,
} from 'firebase/firestore';
import { Timestamp } from 'firebase/firestore/lite';
import { EMULATORS } from '../../dev/emulators';
import {
  getMessagesQuery,
  MESSAGE_PAGE_SIZE,
} from '../../src/redux/chat/chat-queries';
import { toFirestoreQuery } from '../../src/services/backend/firestore-queries';
import { ACCOUNTS, AUTH_TIME_MS, COMPANY_ID } from './support/callers';
import {
  buildMessage,
  buildServerDocument,
  getId,
  withFields,
} from './support/records';
import {
  clients,
  seedDocuments,
  setUpRulesEnvironment,
} from './support/rules-environment';

// The rules environment has its own project, in which no trigger runs for the seeded messages.
setUpRulesEnvironment();

const MESSAGE_COUNT = 10_000;
const BATCH_SIZE = 500;

const thread = buildServerDocument('chatThreads', {
  kind: 'team',
  memberIds: ['owner'],
});
const threadId = getId(thread);

/** The senders' clocks run against the server's. */
function buildNumberedMessage(index) {
  return withFields(buildMessage({ threadId }), {
    text: `${index}`,
    sentAt: MESSAGE_COUNT - index,
    receivedAt: Timestamp.fromMillis(index),
  });
}

beforeAll(async () => {
  await seedDocuments(thread);
  for (let offset = 0; offset < MESSAGE_COUNT; offset += BATCH_SIZE) {
    await seedDocuments(
      ...Array.from({ length: BATCH_SIZE }, (_, index) =>
        buildNumberedMessage(offset + index),
      ),
    );
  }
});

test('the query that opens a thread of 10,000 messages reads only the latest page', async () => {
  const app = initializeApp(clients.owner.app.options, 'chat-page');
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, EMULATORS.host, EMULATORS.firestorePort, {
    mockUserToken: {
      sub: 'owner',
      auth_time: AUTH_TIME_MS / 1000,
      ...ACCOUNTS.owner.claims,
    },
  });

  const { docs } = await getDocs(
    toFirestoreQuery(
      firestore,
      getMessagesQuery(COMPANY_ID, threadId, MESSAGE_PAGE_SIZE),
    ),
  );

  expect(docs.map(snapshot => Number(snapshot.get('text')))).toEqual(
    Array.from(
      { length: MESSAGE_PAGE_SIZE },
      (_, index) => MESSAGE_COUNT - 1 - index,
    ),
  );
});
