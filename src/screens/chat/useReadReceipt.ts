import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ChatThread, Message } from '../../domain/schemas/chat';
import { useAccount } from '../../hooks/useAccount';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSubscriptions } from '../../hooks/useQuery';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import { getThreadReceiptQuery } from '../../redux/chat/chat-queries';
import { selectUnreadCount } from '../../redux/chat/chat-selectors';
import { markThreadRead } from '../../redux/chat/chat-thunks';
import { selectIsAppCovered } from '../../redux/session/session-selectors';

/** A screen stays mounted under another screen, under the lock and in the background. */
function useIsScreenVisible(): boolean {
  const { lifecycle } = useServices();
  const isFocused = useIsFocused();
  const isCovered = useAppSelector(selectIsAppCovered);
  const [isForeground, setIsForeground] = useState(true);
  useEffect(
    () => lifecycle.onChange(state => setIsForeground(state === 'foreground')),
    [lifecycle],
  );
  return isFocused && isForeground && !isCovered;
}

/** Marks `thread` as read while the screen is visible and `messages` include its last message. */
export function useReadReceipt(
  thread: ChatThread,
  messages: readonly Message[],
): void {
  const { userId } = useAccount();
  const runAction = useRunAction();
  const isVisible = useIsScreenVisible();
  useSubscriptions([getThreadReceiptQuery(userId, thread.id)]);
  const hasUnread = useAppSelector(
    state => selectUnreadCount(state, thread, userId) > 0,
  );
  const hasLastMessage = messages.some(
    ({ id }) => id === thread.lastMessage?.id,
  );

  useEffect(() => {
    if (isVisible && hasUnread && hasLastMessage) {
      void runAction(markThreadRead(thread));
    }
  }, [hasLastMessage, hasUnread, isVisible, runAction, thread]);
}
