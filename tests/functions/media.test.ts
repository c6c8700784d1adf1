import { randomUUID } from 'node:crypto';
import { EMULATORS, getFunctionsUrl } from '../../dev/emulators';
import { createLocalBucket } from '../../dev/functions/local-bucket';
import {
  getPublicMediaKey,
  getThreadPhotoKey,
  getUserDocumentKey,
  getUserPhotoKey,
  MAX_UPLOAD_BYTES,
} from '../../src/domain/media-keys';
import type { ChatThread } from '../../src/domain/schemas/chat';
import { storeDocument } from '../support/database';
import type { Client } from './support/client';
import {
  buildMessage,
  createAbsence,
  createReport,
  createThread,
} from './support/records';
import {
  type Callers,
  createCallers,
  createTeam,
  type Member,
} from './support/team';

const bucket = createLocalBucket();
const PDF = Buffer.from('%PDF-1.4\n%%EOF\n');
const PNG = Buffer.from('\x89PNG\r\n\x1A\nIEND', 'latin1');

function createJpeg(sizeBytes = 64) {
  const padding = Buffer.alloc(sizeBytes - 5, 1);
  return Buffer.concat([
    Buffer.from('ffd8ff', 'hex'),
    padding,
    Buffer.from('ffd9', 'hex'),
  ]);
}
const JPEG = createJpeg();

let callers: Callers;
let owner: Member;
let officeThread: ChatThread;
let teamThread: ChatThread;
const usedKeys: string[] = [];

beforeAll(async () => {
  callers = await createCallers(await createTeam());
  owner = callers.owner;
  officeThread = await createThread('office', [owner]);
  teamThread = await createThread('team', [owner, callers.colleague]);
});

afterAll(() => Promise.all(usedKeys.map(key => bucket.delete(key))));

const KEY_BUILDERS = {
  public: (fileName: string) => getPublicMediaKey(owner.companyId, fileName),
  document: (fileName: string) => getUserDocumentKey(owner, fileName),
  photo: (fileName: string) => getUserPhotoKey(owner, fileName),
  officeThread: (fileName: string) =>
    getThreadPhotoKey(owner, officeThread.id, fileName),
  teamThread: (fileName: string) =>
    getThreadPhotoKey(owner, teamThread.id, fileName),
};

function createKey(area: keyof typeof KEY_BUILDERS = 'photo') {
  const key = KEY_BUILDERS[area](`${randomUUID()}.jpg`);
  usedKeys.push(key);
  return key;
}

async function getResponseStatus(
  caller: Client,
  method: string,
  key: string,
  body?: Buffer,
) {
  const response = await caller.requestMedia(method, key, body);
  await response.arrayBuffer();
  return response.status;
}

async function downloadContent(key: string) {
  return Buffer.from(
    await (await owner.requestMedia('GET', key)).arrayBuffer(),
  );
}

describe.each([
  { area: 'public', readers: ['owner', 'colleague', 'office'], writers: [] },
  { area: 'document', readers: ['owner'], writers: [] },
  { area: 'photo', readers: ['owner', 'office'], writers: ['owner'] },
  { area: 'officeThread', readers: ['owner', 'office'], writers: ['owner'] },
  { area: 'teamThread', readers: ['owner', 'colleague'], writers: ['owner'] },
] as const)('a key of the area $area', ({ area, readers, writers }) => {
  test.each([
    ['GET', readers, 200],
    ['PUT', writers, 204],
    ['DELETE', writers, 204],
  ] as const)(
    'allows %s to %j only',
    async (method, allowedKinds, successStatus) => {
      const key = createKey(area);
      await bucket.create(key, JPEG, 'image/jpeg');
      const body = method === 'PUT' ? JPEG : undefined;

      const statuses: Record<string, number> = {};
      for (const [kind, caller] of Object.entries(callers)) {
        statuses[kind] = await getResponseStatus(caller, method, key, body);
      }

      expect(statuses).toEqual({
        signedOut: 401,
        deactivated: 401,
        demoted: 401,
        revoked: 401,
        foreignOffice: 403,
        owner: 403,
        colleague: 403,
        office: 403,
        ...Object.fromEntries(allowedKinds.map(kind => [kind, successStatus])),
      });
    },
  );
});

test.each([
  ['image/jpeg', JPEG],
  ['image/png', PNG],
])(
  'an upload of %s is served unchanged, with its type and length and no caching',
  async (contentType, content) => {
    const key = createKey();
    await getResponseStatus(owner, 'PUT', key, content);

    const response = await callers.office.requestMedia('GET', key);

    expect(Buffer.from(await response.arrayBuffer())).toEqual(content);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': contentType,
      'content-length': String(content.length),
      'cache-control': 'private, no-store',
    });
  },
);

test('a stored photo is never replaced', async () => {
  const key = createKey();
  await getResponseStatus(owner, 'PUT', key, JPEG);

  expect(await getResponseStatus(owner, 'PUT', key, PNG)).toBe(409);
  expect(await downloadContent(key)).toEqual(JPEG);
});

test('of two simultaneous uploads under one key, one is stored', async () => {
  const key = createKey();

  const statuses = await Promise.all(
    [JPEG, PNG].map(content => getResponseStatus(owner, 'PUT', key, content)),
  );

  expect(statuses.sort()).toEqual([204, 409]);
});

test('a photo of exactly 10 MB is stored', async () => {
  expect(
    await getResponseStatus(
      owner,
      'PUT',
      createKey(),
      createJpeg(MAX_UPLOAD_BYTES),
    ),
  ).toBe(204);
});

test.each([
  ['an oversized photo', 413, () => createJpeg(MAX_UPLOAD_BYTES + 1)],
  ['a PDF', 415, () => PDF],
  ['a truncated photo', 415, () => JPEG.subarray(0, -2)],
  ['an empty body', 415, () => undefined],
])('%s is refused with %i and not stored', async (_, status, createBody) => {
  const key = createKey();

  expect(await getResponseStatus(owner, 'PUT', key, createBody())).toBe(status);
  expect(await getResponseStatus(owner, 'GET', key)).toBe(404);
});

test.each([
  '../documents/payslip.pdf',
  '..',
  '.',
  '',
  'a/b.jpg',
  '..\\a.jpg',
  '%2e%2e',
  'a.jpg\n',
  'a'.repeat(501),
])('the file name %j is refused with 400', async fileName => {
  const key = getUserPhotoKey(owner, fileName);

  expect(await getResponseStatus(owner, 'GET', key)).toBe(400);
  expect(await getResponseStatus(owner, 'PUT', key, JPEG)).toBe(400);
});

test('a non-member cannot upload to a thread under their own id', async () => {
  const key = getThreadPhotoKey(callers.colleague, officeThread.id, 'a.jpg');

  expect(await getResponseStatus(callers.colleague, 'PUT', key, JPEG)).toBe(
    403,
  );
});

test('a malformed bearer token is refused with 401', async () => {
  const response = await fetch(
    `${getFunctionsUrl(EMULATORS)}/media?key=${createKey()}`,
    {
      headers: { Authorization: 'Bearer not-a-token' },
    },
  );

  expect(response.status).toBe(401);
});

test('another method is refused with 405', async () => {
  expect(await getResponseStatus(owner, 'POST', createKey(), JPEG)).toBe(405);
});

test('deleting an unreferenced photo removes it and can be repeated', async () => {
  const key = createKey();
  await getResponseStatus(owner, 'PUT', key, JPEG);

  await getResponseStatus(owner, 'DELETE', key);

  expect(await getResponseStatus(owner, 'GET', key)).toBe(404);
  expect(await getResponseStatus(owner, 'DELETE', key)).toBe(204);
});

test.each([
  [
    'a report',
    'photo',
    (key: string) => createReport(owner, { photoPaths: [key] }),
  ],
  [
    'an absence',
    'photo',
    (key: string) => createAbsence(owner, { attachmentPath: key }),
  ],
  [
    'a message',
    'teamThread',
    (key: string) =>
      storeDocument(
        'messages',
        buildMessage(teamThread, owner, { photoPath: key }),
      ),
  ],
] as const)(
  'a photo that %s refers to cannot be deleted',
  async (_, area, createRecord) => {
    const key = createKey(area);
    await getResponseStatus(owner, 'PUT', key, JPEG);
    await createRecord(key);

    expect(await getResponseStatus(owner, 'DELETE', key)).toBe(409);
    expect(await downloadContent(key)).toEqual(JPEG);
  },
);
