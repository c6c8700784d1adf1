import {
  type ChatThread,
  getOfficeThreadId,
  type Message,
} from '../../src/domain/schemas/chat';
import type { User } from '../../src/domain/schemas/user';
import { readDocuments, storeDocument } from './database';
import { createCompany, createUser } from './factories';
import { fillField, launchSignedInApp, openTab, pressButton } from './flows';
import type { TestApp } from './test-app';
import { waitUntil } from './wait-until';

export function createOfficeThread(employee: User): Promise<ChatThread> {
  return storeDocument('chatThreads', {
    id: getOfficeThreadId(employee.id),
    companyId: employee.companyId,
    kind: 'office',
    title: employee.displayName,
    memberIds: [employee.id],
  });
}

export function createMessage(
  thread: ChatThread,
  sender: User,
  fields: Partial<Message>,
): Promise<Message> {
  const now = Date.now();
  return storeDocument('messages', {
    companyId: thread.companyId,
    threadId: thread.id,
    senderId: sender.id,
    senderName: sender.displayName,
    revision: 1,
    sentAt: now,
    recordedAt: now,
    attemptedAt: now,
    receivedAt: now,
    ...fields,
  });
}

export function readMessages(thread: ChatThread): Promise<Message[]> {
  return readDocuments('messages', { threadId: thread.id });
}

export async function openThread(app: TestApp, title: string): Promise<void> {
  await openTab(app, 'Chat');
  await pressButton(app, new RegExp(`^${title},`));
  await app.findByLabelText('Message');
}

export async function sendText(app: TestApp, text: string): Promise<void> {
  await fillField(app, 'Message', text);
  await pressButton(app, 'Send');
}

export async function createChat() {
  const company = await createCompany();
  const [employee, dispatcher] = await Promise.all([
    createUser(company),
    createUser(company, { role: 'office', displayName: 'Sabine Roth' }),
  ]);
  return {
    company,
    employee,
    dispatcher,
    thread: await createOfficeThread(employee),
  };
}

export async function launchInThread() {
  const chat = await createChat();
  const app = await launchSignedInApp(chat.employee);
  await openThread(app, 'Office');
  return { ...chat, app };
}

export async function waitForMessages(
  thread: ChatThread,
  expectedMessages: Partial<Message>[],
): Promise<void> {
  await waitUntil(async () =>
    expect(await readMessages(thread)).toMatchObject(expectedMessages),
  );
}
