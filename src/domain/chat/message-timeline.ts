import type { Message } from '../schemas/chat';
import { getBerlinDate } from '../time/berlin-time';

export interface TimelineItem {
  message: Message;
  /** The date, if `message` is the earliest loaded one of its day. */
  separatorDate: string | null;
  /** The previous message has another sender or another date. */
  isFirstOfSender: boolean;
}

/**
 * `messages` and the result are ordered newest first. Dates follow the server's clock; a message
 * that the server has not confirmed belongs to `today`.
 */
export function buildTimeline(
  messages: readonly Message[],
  today: string,
): TimelineItem[] {
  const dates = messages.map(({ receivedAt }) =>
    receivedAt === null ? today : getBerlinDate(receivedAt),
  );
  return messages.map((message, index) => {
    const isFirstOfDay = dates[index] !== dates[index + 1];
    return {
      message,
      separatorDate: isFirstOfDay ? (dates[index] ?? null) : null,
      isFirstOfSender:
        isFirstOfDay || messages[index + 1]?.senderId !== message.senderId,
    };
  });
}
