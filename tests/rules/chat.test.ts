import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { where } from 'firebase/firestore/lite';
import { getDisplayName, OTHER_COMPANY_ID } from './support/callers';
import {
  buildMessage,
  buildPhotoKey,
  buildServerDocument,
  buildThreadPhotoKey,
  getId,
  withFields,
} from './support/records';
import {
  clients,
  getDocument,
  listDocuments,
  seedDocuments,
  sendAsOwner,
  sendRecords,
  setUpRulesEnvironment,
} from './support/rules-environment';

setUpRulesEnvironment();

const buildThread = (fields: object) =>
  buildServerDocument('chatThreads', { memberIds: ['owner'], ...fields });
const teamThread = buildThread({ kind: 'team' });
const officeThread = buildThread({ kind: 'office' });
const threadId = getId(teamThread);

beforeAll(() => seedDocuments(teamThread, officeThread));

describe('the office role without membership', () => {
  test('can get an office thread', async () => {
    await assertSucceeds(getDocument(clients.office, officeThread.path));
  });

  test('can list the office threads', async () => {
    await assertSucceeds(
      listDocuments(
        clients.office,
        'chatThreads',
        where('kind', '==', 'office'),
      ),
    );
  });

  test('can post in an office thread', async () => {
    const fields = { threadId: getId(officeThread), senderId: 'office' };
    await assertSucceeds(sendRecords(clients.office, buildMessage(fields)));
  });

  test('cannot list all threads', async () => {
    await assertFails(listDocuments(clients.office, 'chatThreads'));
  });

  test('cannot read the messages of a team thread', async () => {
    await assertFails(
      listDocuments(clients.office, `${teamThread.path}/messages`),
    );
  });

  test('cannot post in a team thread', async () => {
    const message = buildMessage({ threadId, senderId: 'office' });
    await assertFails(sendRecords(clients.office, message));
  });

  test('cannot post in an office thread of another company', async () => {
    const message = buildMessage({
      threadId: getId(officeThread),
      senderId: 'otherOffice',
      companyId: OTHER_COMPANY_ID,
    });
    await assertFails(sendRecords(clients.otherOffice, message));
  });
});

describe('an employee without membership', () => {
  test('cannot list the office threads', async () => {
    await assertFails(
      listDocuments(
        clients.colleague,
        'chatThreads',
        where('kind', '==', 'office'),
      ),
    );
  });

  test('cannot post', async () => {
    const message = buildMessage({ threadId, senderId: 'colleague' });
    await assertFails(sendRecords(clients.colleague, message));
  });

  test('cannot get a missing message', async () => {
    await assertFails(
      getDocument(clients.colleague, buildMessage({ threadId }).path),
    );
  });
});

describe('a member', () => {
  test('can get a missing message', async () => {
    await assertSucceeds(
      getDocument(clients.owner, buildMessage({ threadId }).path),
    );
  });

  test.each([
    ['a text', {}],
    ['a photo', { text: null, photoPath: buildThreadPhotoKey(threadId) }],
  ])('can post %s', async (_, fields) => {
    await assertSucceeds(sendAsOwner(buildMessage({ threadId, ...fields })));
  });

  test.each([
    ['no content', { text: null }],
    ['a blank text', { text: ' \n' }],
    ['the id of another sender', { senderId: 'colleague' }],
    ['the name of another sender', { senderName: getDisplayName('colleague') }],
    ['a threadId that differs from the path', { threadId: 'other' }],
    ['a photo of another thread', { photoPath: buildThreadPhotoKey('other') }],
    [
      'a photo of another sender',
      { photoPath: buildThreadPhotoKey(threadId, 'colleague') },
    ],
    ['a photo outside the threads', { photoPath: buildPhotoKey() }],
  ])('cannot post a message with %s', async (_, fields) => {
    await assertFails(
      sendAsOwner(withFields(buildMessage({ threadId }), fields)),
    );
  });
});

test('denies a message in a missing thread', async () => {
  await assertFails(sendAsOwner(buildMessage({ threadId: 'missing' })));
});
