import { randomUUID } from 'node:crypto';
import { doc, updateDoc } from 'firebase/firestore/lite';
import { EMULATORS, getFunctionsUrl } from '../../dev/emulators';
import { createNotifier } from '../../functions/src/push/notify-users';
import type { PushMessage } from '../../src/domain/push-message';
import { firestore, readDocument, updateDocument } from '../support/database';
import { createCompany } from '../support/factories';
import { waitUntil } from '../support/wait-until';
import { createAbsence, createOrder } from './support/records';
import {
  createMember,
  createTeam,
  type Member,
  readPushes,
  type Team,
} from './support/team';

let team: Team;
let employee: Member;

beforeAll(async () => {
  team = await createTeam();
});

beforeEach(async () => {
  employee = await createMember(team.company);
});

afterEach(() => jest.restoreAllMocks());

async function readPushToken(user: Member) {
  return (await readDocument('users', user.id)).pushToken;
}

test('a sick note is pushed to the office, and a vacation request is not', async () => {
  await createAbsence(employee, { type: 'vacation' });
  const sickNote = await createAbsence(employee, { type: 'sick' });

  const expected = [{ type: 'sick_note', targetId: sickNote.id }];
  await waitUntil(async () => {
    expect(await readPushes(team.office)).toEqual(expected);
    expect(await readPushes(team.secondOffice)).toEqual(expected);
  });
});

test('registering a token takes it from its former holder, also in another company', async () => {
  const newHolder = await createMember(await createCompany());

  await updateDoc(doc(newHolder.firestore, 'users', newHolder.id), {
    pushToken: employee.pushToken,
  });

  await waitUntil(async () => expect(await readPushToken(employee)).toBeNull());
  expect(await readPushToken(newHolder)).toBe(employee.pushToken);
});

test('devPushFeed returns a push once', async () => {
  const { id } = await createOrder(employee);
  await team.office.call('decideOrder', { orderId: id, decision: 'approved' });
  const url = `${getFunctionsUrl(EMULATORS)}/devPushFeed?token=${employee.pushToken}`;

  expect(await (await fetch(url)).json()).toEqual([
    {
      message: {
        type: 'order_decision',
        targetId: id,
        recipientId: employee.id,
      },
      body: 'The office has updated your order.',
    },
  ]);
  expect(await (await fetch(url)).json()).toEqual([]);
});

describe('the notifier', () => {
  function buildPushMessage(recipient = employee): PushMessage {
    return {
      type: 'cover_request',
      targetId: 'request',
      recipientId: recipient.id,
    };
  }

  test("sends ids and a sentence in the recipient's language", async () => {
    const recipient = await createMember(team.company, { language: 'de' });
    const sendPush = jest.fn().mockResolvedValue('sent');

    await createNotifier(firestore, sendPush)([buildPushMessage(recipient)]);

    expect(sendPush).toHaveBeenCalledWith({
      token: recipient.pushToken,
      message: buildPushMessage(recipient),
      body: 'Kannst du eine Schicht übernehmen?',
    });
  });

  test.each([{ pushToken: null }, { isActive: false }])(
    'skips a user with %j',
    async fields => {
      await updateDocument('users', employee.id, fields);
      const sendPush = jest.fn();

      await createNotifier(firestore, sendPush)([buildPushMessage()]);

      expect(sendPush).not.toHaveBeenCalled();
    },
  );

  test('removes a dead token', async () => {
    await createNotifier(
      firestore,
      async () => 'dead_token',
    )([buildPushMessage()]);

    expect(await readPushToken(employee)).toBeNull();
  });

  test('keeps a token that has replaced the dead one', async () => {
    const pushToken = `fcm:${randomUUID()}`;
    const notify = createNotifier(firestore, async () => {
      await updateDocument('users', employee.id, { pushToken });
      return 'dead_token';
    });

    await notify([buildPushMessage()]);

    expect(await readPushToken(employee)).toBe(pushToken);
  });

  test('logs a failed send, keeps the token and serves the other recipients', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation();
    const sendPush = jest.fn().mockRejectedValue(new Error('Unavailable'));

    await createNotifier(
      firestore,
      sendPush,
    )([buildPushMessage(), buildPushMessage(team.office)]);

    expect(sendPush).toHaveBeenCalledTimes(2);
    expect(logError).toHaveBeenCalledTimes(2);
    expect(await readPushToken(employee)).toBe(employee.pushToken);
  });
});
