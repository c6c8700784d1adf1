import { type DocumentSnapshot, getFirestore } from 'firebase-admin/firestore';
import type { ChatThread, Message } from '../../../src/domain/schemas/chat';
import { toAdminQuery } from '../firestore/admin-query';
import { createReader, parseSnapshot } from '../firestore/reader';
import { runTransaction } from '../firestore/run-transaction';
import {
  buildActiveOfficeUsersQuery,
  buildSenderMessagesQuery,
} from '../firestore/server-queries';
import type { Notifier } from '../push/notify-users';

const PREVIEW_CHARACTER_COUNT = 120;

type ThreadSummary = Pick<ChatThread, 'lastMessage' | 'lastMessageAt'>;

function getSummary(message: Message, receivedAt: number): ThreadSummary {
  const { id, senderId, senderName, text, photoPath } = message;
  // Splitting by code point keeps a surrogate pair intact.
  const preview = text && [...text].slice(0, PREVIEW_CHARACTER_COUNT).join('');
  return {
    lastMessage: {
      id,
      senderId,
      senderName,
      text: preview,
      hasPhoto: photoPath !== null,
      receivedAt,
    },
    lastMessageAt: receivedAt,
  };
}

/** The messages of one batch share `receivedAt`, and then follow the order of saving. */
async function isNewestMessage(
  { id: threadId, lastMessage }: ChatThread,
  message: Message,
  receivedAt: number,
): Promise<boolean> {
  if (lastMessage?.receivedAt !== receivedAt) {
    return lastMessage === null || lastMessage.receivedAt < receivedAt;
  }
  const snapshot = await getFirestore()
    .doc(`chatThreads/${threadId}/messages/${lastMessage.id}`)
    .get();
  const storedMessage = parseSnapshot('messages', snapshot);
  return !storedMessage || storedMessage.recordedAt < message.recordedAt;
}

/** Returns the thread if it changed, and `null` if it already reflects `message`. */
async function updateThread(
  message: Message,
  receivedAt: number,
): Promise<ChatThread | null> {
  const firestore = getFirestore();
  const { threadId, senderId } = message;
  // A count, unlike an increment, is also right after a repeated event.
  const countSnapshot = await toAdminQuery(
    firestore,
    buildSenderMessagesQuery(threadId, senderId),
  )
    .count()
    .get();
  const messageCount = countSnapshot.data().count;

  return runTransaction(firestore, async transaction => {
    const snapshot = await transaction.get(
      firestore.doc(`chatThreads/${threadId}`),
    );
    const thread = parseSnapshot('chatThreads', snapshot);
    if (!thread) {
      return null;
    }
    const isNewest = await isNewestMessage(thread, message, receivedAt);
    const hasHigherCount = messageCount > (thread.messageCounts[senderId] ?? 0);
    if (!isNewest && !hasHigherCount) {
      return null;
    }
    transaction.update(snapshot.ref, {
      ...(isNewest && getSummary(message, receivedAt)),
      ...(hasHigherCount && {
        messageCounts: { ...thread.messageCounts, [senderId]: messageCount },
      }),
    });
    return thread;
  });
}

/** The office hears of an employee's message in an office thread, but not of a colleague's reply. */
async function listRecipientIds(
  thread: ChatThread,
  senderId: string,
): Promise<string[]> {
  const officeUsers =
    thread.kind === 'office' && thread.memberIds.includes(senderId)
      ? await createReader(getFirestore()).listDocuments(
          buildActiveOfficeUsersQuery(thread.companyId),
        )
      : [];
  const userIds = [...thread.memberIds, ...officeUsers.map(user => user.id)];
  return [...new Set(userIds)].filter(userId => userId !== senderId);
}

export async function summarizeThread(
  snapshot: DocumentSnapshot | undefined,
  notify: Notifier,
): Promise<void> {
  const message = parseSnapshot('messages', snapshot);
  if (!message || message.receivedAt === null) {
    return;
  }
  const thread = await updateThread(message, message.receivedAt);
  if (!thread) {
    return;
  }
  const recipientIds = await listRecipientIds(thread, message.senderId);
  await notify(
    recipientIds.map(recipientId => ({
      type: 'chat_message',
      targetId: thread.id,
      recipientId,
    })),
  );
}
