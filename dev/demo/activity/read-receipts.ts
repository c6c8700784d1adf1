import type { Message } from '../../../src/domain/schemas/chat';
import {
  getReadReceiptId,
  type ReadReceipt,
} from '../../../src/domain/schemas/read-receipt';
import { DAY_MS } from '../../../src/domain/time/units';
import type { PersonKey } from '../content/people';
import type { MasterData } from '../master-data';
import { createRecordFields } from './record-fields';

const BRIEFING_READER_KEYS: PersonKey[] = [
  'elif',
  'marek',
  'ioana',
  'olena',
  'arben',
];
/** Newer documents are unread. */
const READ_DOCUMENT_AGE_MS = 14 * DAY_MS;

function createReceipt(
  data: MasterData,
  fields: Pick<ReadReceipt, 'userId' | 'targetId' | 'targetType' | 'readAt'>,
  readMessageCount: number | null = null,
): ReadReceipt {
  return {
    ...createRecordFields(data, fields.readAt),
    ...fields,
    id: getReadReceiptId(fields.userId, fields.targetId),
    readMessageCount,
  };
}

export function createDocumentReceipts(data: MasterData): ReadReceipt[] {
  return data.documents
    .filter(({ publishedAt }) => data.now - publishedAt > READ_DOCUMENT_AGE_MS)
    .flatMap(({ id, userId: addresseeId, category, publishedAt }) => {
      const readerIds = addresseeId
        ? [addresseeId]
        : BRIEFING_READER_KEYS.map(key => data.users[key].userId);
      return readerIds.map((userId, index) =>
        createReceipt(data, {
          userId,
          targetId: id,
          targetType: category === 'briefing' ? 'briefing' : 'document',
          readAt: publishedAt + (index + 1) * DAY_MS,
        }),
      );
    });
}

/** A sender has read a thread up to their own last message. `messages` are in the order of `sentAt` per thread. */
export function createThreadReceipts(
  data: MasterData,
  messages: readonly Message[],
): ReadReceipt[] {
  const receipts = messages.map(({ senderId, threadId, sentAt }, index) => {
    const readMessages = messages
      .slice(0, index)
      .filter(
        message =>
          message.threadId === threadId && message.senderId !== senderId,
      );
    return createReceipt(
      data,
      {
        userId: senderId,
        targetId: threadId,
        targetType: 'thread',
        readAt: sentAt,
      },
      readMessages.length,
    );
  });
  return [...new Map(receipts.map(receipt => [receipt.id, receipt])).values()];
}
