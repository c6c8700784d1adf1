import {
  type ChatThread,
  getOfficeThreadId,
  type Message,
} from '../../src/domain/schemas/chat';
import type { User } from '../../src/domain/schemas/user';
import { readDocuments, storeDocument } from './database';
import { fillField, openTab, pressButton } from './flows';
import type { TestApp } from './test-app';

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
