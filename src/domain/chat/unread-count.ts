import type { ChatThread } from '../schemas/chat';
import type { ReadReceipt } from '../schemas/read-receipt';

type ThreadCounts = Pick<ChatThread, 'messageCounts'>;

/** Counts the messages of all senders except `readerId`. */
export function countReceivedMessages(
  { messageCounts }: ThreadCounts,
  readerId: string,
): number {
  return Object.entries(messageCounts)
    .filter(([senderId]) => senderId !== readerId)
    .reduce((total, [, count]) => total + count, 0);
}

/** A receipt from another phone can be ahead of the cached `thread`, so the result is clamped at 0. */
export function countUnreadMessages(
  thread: ThreadCounts,
  readerId: string,
  receipt: Pick<ReadReceipt, 'readMessageCount'> | undefined,
): number {
  return Math.max(
    0,
    countReceivedMessages(thread, readerId) - (receipt?.readMessageCount ?? 0),
  );
}
