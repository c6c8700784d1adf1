import type { DocumentQuery, ListQueryOf } from '../../domain/query';
import type { Message } from '../../domain/schemas/chat';
import { getReadReceiptId } from '../../domain/schemas/read-receipt';
import type { Identity } from '../../domain/schemas/user';

export const MESSAGE_PAGE_SIZE = 30;
export const OFFICE_THREAD_PAGE_SIZE = 40;
const MAX_MEMBER_THREAD_COUNT = 50;

/** The user's own office thread and team threads. */
export function getMemberThreadsQuery({
  companyId,
  userId,
}: Identity): ListQueryOf<'chatThreads'> {
  return {
    collection: 'chatThreads',
    where: [
      ['companyId', '==', companyId],
      ['memberIds', 'array-contains', userId],
    ],
    limit: MAX_MEMBER_THREAD_COUNT,
  };
}

/** For the office role: the employees' threads that have a message, latest first. */
export function getOfficeThreadsQuery(
  companyId: string,
  limit: number,
): ListQueryOf<'chatThreads'> {
  return {
    collection: 'chatThreads',
    where: [
      ['companyId', '==', companyId],
      ['kind', '==', 'office'],
      ['lastMessageAt', '>', 0],
    ],
    orderBy: ['lastMessageAt', 'desc'],
    limit,
  };
}

/** The latest `limit` messages, newest first by the server's clock. */
export function getMessagesQuery(
  companyId: string,
  threadId: string,
  limit: number,
): ListQueryOf<'messages'> {
  return {
    collection: 'messages',
    threadId,
    where: [['companyId', '==', companyId]],
    orderBy: ['receivedAt', 'desc'],
    limit,
  };
}

/** Finds the stored copy of `message`. A `DocumentQuery` cannot address a subcollection. */
export function getStoredMessageQuery({
  companyId,
  threadId,
  senderId,
  recordedAt,
}: Message): ListQueryOf<'messages'> {
  return {
    collection: 'messages',
    threadId,
    where: [
      ['companyId', '==', companyId],
      ['senderId', '==', senderId],
      ['recordedAt', '==', recordedAt],
    ],
    limit: MESSAGE_PAGE_SIZE,
  };
}

export function getThreadReceiptQuery(
  userId: string,
  threadId: string,
): DocumentQuery<'readReceipts'> {
  return { collection: 'readReceipts', id: getReadReceiptId(userId, threadId) };
}
