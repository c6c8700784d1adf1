import { v4 as createUuid } from 'uuid';
import type { MessageInput } from '../../domain/chat/message-input';
import { countReceivedMessages } from '../../domain/chat/unread-count';
import type { ChatThread } from '../../domain/schemas/chat';
import { getReadReceiptId } from '../../domain/schemas/read-receipt';
import type { User } from '../../domain/schemas/user';
import { saveRecords } from '../queue/queue-thunks';
import { requireAccount } from '../session/session-selectors';
import type { AppThunk } from '../types';

/** Queues the message, so it also works offline. `input` must have passed `findMessageProblem`. */
export function sendMessage(
  threadId: string,
  sender: User,
  { text, photoPath }: MessageInput,
): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const record = {
      id: createUuid(),
      threadId,
      senderId: sender.id,
      senderName: sender.displayName,
      text: text.trim() || null,
      photoPath,
      sentAt: clock.getNow(),
    };
    dispatch(
      saveRecords(
        [{ collection: 'messages', record }],
        photoPath ? [photoPath] : [],
      ),
    );
  };
}

export function markThreadRead(thread: ChatThread): AppThunk {
  return (dispatch, getState, { clock }) => {
    const { userId } = requireAccount(getState());
    dispatch(
      saveRecords([
        {
          collection: 'readReceipts',
          record: {
            id: getReadReceiptId(userId, thread.id),
            userId,
            targetId: thread.id,
            targetType: 'thread',
            readAt: clock.getNow(),
            readMessageCount: countReceivedMessages(thread, userId),
          },
        },
      ]),
    );
  };
}
