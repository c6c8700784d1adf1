import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { Message } from '../../domain/schemas/chat';
import { useAccount } from '../../hooks/useAccount';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useQuery, useSubscriptions } from '../../hooks/useQuery';
import type { QueryStatus } from '../../redux/cache/cache-selectors';
import {
  getMessagesQuery,
  getStoredMessageQuery,
  MESSAGE_PAGE_SIZE,
} from '../../redux/chat/chat-queries';
import { selectUnconfirmedMessages } from '../../redux/chat/chat-selectors';

export interface ThreadMessages {
  /** Newest first. */
  messages: Message[];
  status: QueryStatus;
  loadOlderMessages(): void;
}

/**
 * Pages backwards by widening one listener, which cannot leave a gap between pages. The limit doubles,
 * so all pages together cost less than twice the reads of the last one.
 */
export function useMessages(threadId: string): ThreadMessages {
  const { companyId } = useAccount();
  const [limit, setLimit] = useState(MESSAGE_PAGE_SIZE);
  const { documents: messages, status } = useQuery(
    getMessagesQuery(companyId, threadId, limit),
  );
  const hasOlderMessages = messages.length === limit;

  // A message delivered while the thread was closed can lie before the page, and would stay at the bottom.
  const unconfirmedMessages = useAppSelector(
    state => selectUnconfirmedMessages(state, messages),
    shallowEqual,
  );
  useSubscriptions(
    hasOlderMessages ? unconfirmedMessages.map(getStoredMessageQuery) : [],
  );

  function loadOlderMessages(): void {
    if (hasOlderMessages) {
      setLimit(limit * 2);
    }
  }

  return { messages, status, loadOlderMessages };
}
