import type { ChatThread, Message } from '../../../src/domain/schemas/chat';

type ThreadSummary = Pick<
  ChatThread,
  'lastMessage' | 'lastMessageAt' | 'messageCounts'
>;

/**
 * Returns, by thread id, what the message trigger would write. The trigger then finds each thread up to
 * date and sends no push. `messages` are in the order of `sentAt` per thread.
 */
export function createThreadSummaries(
  messages: readonly Message[],
): Map<string, ThreadSummary> {
  const summaries = new Map<string, ThreadSummary>();
  for (const {
    id,
    threadId,
    senderId,
    senderName,
    text,
    photoPath,
    sentAt,
  } of messages) {
    const messageCounts = summaries.get(threadId)?.messageCounts ?? {};
    summaries.set(threadId, {
      lastMessage: {
        id,
        senderId,
        senderName,
        text,
        hasPhoto: photoPath !== null,
        receivedAt: sentAt,
      },
      lastMessageAt: sentAt,
      messageCounts: {
        ...messageCounts,
        [senderId]: (messageCounts[senderId] ?? 0) + 1,
      },
    });
  }
  return summaries;
}
