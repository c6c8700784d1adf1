import { randomUUID } from 'node:crypto';
import type { ChatThread } from '../../src/domain/schemas/chat';
import { readDocument } from '../support/database';
import { waitUntil } from '../support/wait-until';
import { buildMessage, createThread } from './support/records';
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

/** Returns the thread once it shows the message. */
async function sendMessage(thread: ChatThread, sender: Member, fields = {}) {
  const id = randomUUID();
  await sender.writeRecords({
    [`chatThreads/${thread.id}/messages/${id}`]: buildMessage(
      thread,
      sender,
      fields,
    ),
  });
  return waitUntil(async () => {
    const storedThread = await readDocument('chatThreads', thread.id);
    expect(storedThread.lastMessage?.id).toBe(id);
    return storedThread;
  });
}

async function countPushes(user: Member, thread: ChatThread) {
  const pushes = await readPushes(user);
  return pushes.filter(
    ({ type, targetId }) => type === 'chat_message' && targetId === thread.id,
  ).length;
}

function waitForPush(user: Member, thread: ChatThread) {
  return waitUntil(async () => expect(await countPushes(user, thread)).toBe(1));
}

test("a thread shows the last message received, whatever the senders' clocks, and counts by sender", async () => {
  const thread = await createThread('office', [employee]);
  await sendMessage(thread, employee);
  await sendMessage(thread, employee);

  const { lastMessage, lastMessageAt, messageCounts } = await sendMessage(
    thread,
    team.office,
    {
      text: 'Thanks',
      sentAt: 0,
      recordedAt: 0,
    },
  );

  expect(lastMessage).toMatchObject({
    senderName: 'Sabine Vogt',
    text: 'Thanks',
    hasPhoto: false,
    receivedAt: lastMessageAt,
  });
  expect(messageCounts).toEqual({ [employee.id]: 2, [team.office.id]: 1 });
});

test('the preview of a long message has 120 whole characters', async () => {
  const thread = await createThread('team', [employee]);

  const { lastMessage } = await sendMessage(thread, employee, {
    text: `a${'🧹'.repeat(200)}`,
  });

  expect(lastMessage?.text).toBe(`a${'🧹'.repeat(119)}`);
});

test('a team message is pushed to the other members only', async () => {
  const colleague = await createMember(team.company);
  const thread = await createThread('team', [employee, colleague]);

  await sendMessage(thread, employee);

  await waitForPush(colleague, thread);
  expect(await countPushes(employee, thread)).toBe(0);
  expect(await countPushes(team.office, thread)).toBe(0);
});

test("an employee's message to the office is pushed to every office user", async () => {
  const thread = await createThread('office', [employee]);

  await sendMessage(thread, employee);

  await waitForPush(team.office, thread);
  await waitForPush(team.secondOffice, thread);
});

test("the office's reply is pushed to the employee only", async () => {
  const thread = await createThread('office', [employee]);

  await sendMessage(thread, team.office);

  await waitForPush(employee, thread);
  expect(await countPushes(team.secondOffice, thread)).toBe(0);
});
