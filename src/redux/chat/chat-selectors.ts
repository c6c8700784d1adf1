import { countUnreadMessages } from '../../domain/chat/unread-count';
import type { ChatThread, Message } from '../../domain/schemas/chat';
import { selectDocument, selectQueryStatus } from '../cache/cache-selectors';
import { getRecordKey } from '../queue/queue-format';
import { selectQueuedRecord } from '../queue/queue-selectors';
import type { RootState } from '../types';
import { getThreadReceiptQuery } from './chat-queries';

/** Returns 0 while the receipt is loading, so that read messages never flash as unread. */
export function selectUnreadCount(
  state: RootState,
  thread: ChatThread,
  userId: string,
): number {
  const receiptQuery = getThreadReceiptQuery(userId, thread.id);
  if (selectQueryStatus(state, receiptQuery) === 'loading') {
    return 0;
  }
  return countUnreadMessages(
    thread,
    userId,
    selectDocument(state, 'readReceipts', receiptQuery.id),
  );
}

/** The user's latest message in `threadId` that the server has not accepted yet. */
export function selectLatestQueuedMessage(
  state: RootState,
  threadId: string,
): Message | undefined {
  const item = state.queue.records
    .filter(
      ({ write }) =>
        write.collection === 'messages' && write.record.threadId === threadId,
    )
    .at(-1);
  return selectDocument(state, 'messages', item?.write.record.id ?? null);
}

/** The messages that have left the queue, but whose `receivedAt` no snapshot has reported yet. */
export function selectUnconfirmedMessages(
  state: RootState,
  messages: readonly Message[],
): Message[] {
  return messages.filter(
    ({ id, receivedAt }) =>
      receivedAt === null &&
      !selectQueuedRecord(state, getRecordKey('messages', id)),
  );
}
