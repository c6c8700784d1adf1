import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { checkTimeEntry } from '../../functions/src/triggers/check-time-entry';
import { claimPushToken } from '../../functions/src/triggers/claim-push-token';
import { summarizeThread } from '../../functions/src/triggers/summarize-thread';
import { HOUR_MS } from '../../src/domain/time/units';

// No trigger listens in this project, so each test delivers the events itself, in the order that it chooses.
initializeApp({ projectId: 'demo-trigger-events' });
const firestore = getFirestore();

afterEach(() => jest.restoreAllMocks());

/** Merges `fields` into the document and returns the snapshots of the resulting event. */
async function writeDocument(path: string, fields: object) {
  const reference = firestore.doc(path);
  const before = await reference.get();
  await reference.set(fields, { merge: true });
  return [before, await reference.get()] as const;
}

async function readData(path: string) {
  return (await firestore.doc(path).get()).data();
}

describe('checkTimeEntry', () => {
  const clockIn = Date.parse('2027-01-04T07:00:00Z');
  let path: string;

  beforeEach(() => {
    path = `timeEntries/${randomUUID()}`;
  });

  function writeStart({ skewMs = 0, delayMs = 0 } = {}) {
    return writeDocument(path, {
      companyId: 'company',
      userId: randomUUID(),
      date: '2027-01-04',
      clockIn,
      inLat: 52,
      inLng: 13,
      source: 'live',
      status: 'running',
      revision: 1,
      recordedAt: clockIn,
      attemptedAt: clockIn + delayMs - skewMs,
      receivedAt: Timestamp.fromMillis(clockIn + delayMs),
    });
  }

  function writeEnd({ delayMs = 0 } = {}) {
    const clockOut = clockIn + 4 * HOUR_MS;
    return writeDocument(path, {
      clockOut,
      outLat: 52,
      outLng: 13,
      status: 'done',
      revision: 2,
      attemptedAt: clockOut + delayMs,
      receivedAt: Timestamp.fromMillis(clockOut + delayMs),
    });
  }

  test('a late event of an earlier revision adds its delivery flags and keeps the latest result', async () => {
    const delayMs = 25 * HOUR_MS;
    const startEvent = await writeStart({ skewMs: HOUR_MS, delayMs });
    const endEvent = await writeEnd({ delayMs });

    await checkTimeEntry(...endEvent);
    await checkTimeEntry(...startEvent);

    expect(await readData(path)).toMatchObject({
      checkedRevision: 2,
      netMinutes: 240,
      reviewFlags: ['clock_skew', 'late_sync'],
    });
  });

  test('a repeated event writes nothing', async () => {
    await writeStart();
    const endEvent = await writeEnd();
    await checkTimeEntry(...endEvent);
    const checked = await firestore.doc(path).get();

    await checkTimeEntry(...endEvent);

    expect((await checked.ref.get()).updateTime).toEqual(checked.updateTime);
  });

  test("the event of the check's own write causes no read", async () => {
    const [missing, unchecked] = await writeStart();
    await checkTimeEntry(missing, unchecked);
    const checked = await firestore.doc(path).get();
    const collectionSpy = jest.spyOn(firestore, 'collection');

    await checkTimeEntry(unchecked, checked);

    expect(checked.get('checkedRevision')).toBe(1);
    expect(collectionSpy).not.toHaveBeenCalled();
  });
});

describe('summarizeThread', () => {
  const notify = jest.fn();
  let threadId: string;

  beforeEach(async () => {
    notify.mockReset();
    threadId = randomUUID();
    await writeDocument(`chatThreads/${threadId}`, {
      companyId: 'company',
      kind: 'team',
      title: 'Team',
      memberIds: ['ana', 'ben'],
    });
  });

  async function writeMessage(id: string, receivedAt: number, recordedAt = 0) {
    const [, snapshot] = await writeDocument(
      `chatThreads/${threadId}/messages/${id}`,
      {
        companyId: 'company',
        threadId,
        senderId: 'ana',
        senderName: 'Ana',
        text: id,
        revision: 1,
        recordedAt,
        sentAt: recordedAt,
        receivedAt: Timestamp.fromMillis(receivedAt),
      },
    );
    return snapshot;
  }

  test('a repeated event counts and announces its message once', async () => {
    const message = await writeMessage('first', 1000);

    await summarizeThread(message, notify);
    await summarizeThread(message, notify);

    expect(await readData(`chatThreads/${threadId}`)).toMatchObject({
      messageCounts: { ana: 1 },
    });
    expect(notify).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['receivedAt', [1000, 9], [2000, 1]],
    ['recordedAt within one batch', [1000, 1], [1000, 2]],
  ])(
    'events out of order keep the message with the later %s',
    async (_, firstTimes, secondTimes) => {
      const first = await writeMessage('first', firstTimes[0], firstTimes[1]);
      const second = await writeMessage(
        'second',
        secondTimes[0],
        secondTimes[1],
      );

      await summarizeThread(second, notify);
      await summarizeThread(first, notify);

      expect(await readData(`chatThreads/${threadId}`)).toMatchObject({
        lastMessage: { id: 'second' },
        lastMessageAt: secondTimes[0],
        messageCounts: { ana: 2 },
      });
    },
  );
});

describe('claimPushToken', () => {
  test('a late event of the former holder leaves the token with the new one', async () => {
    const user = {
      companyId: 'company',
      role: 'employee',
      displayName: 'Ana',
      isActive: true,
      pushToken: `fcm:${randomUUID()}`,
    };
    const [formerPath, newPath] = [1, 2].map(() => `users/${randomUUID()}`);
    const formerEvent = await writeDocument(formerPath, user);
    const newEvent = await writeDocument(newPath, user);

    await claimPushToken(...formerEvent);
    await claimPushToken(...newEvent);

    expect(await readData(formerPath)).toMatchObject({ pushToken: null });
    expect(await readData(newPath)).toMatchObject({
      pushToken: user.pushToken,
    });
  });
});
