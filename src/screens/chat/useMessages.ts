import { useState } from 'react';
import type { Message } from '../../domain/schemas/chat';
import { useAccount } from '../../hooks/useAccount';
import { useQuery } from '../../hooks/useQuery';
import type { QueryStatus } from '../../redux/cache/cache-selectors';
import {
  getMessagesQuery,
  MESSAGE_PAGE_SIZE,
} from '../../redux/chat/chat-queries';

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

  function loadOlderMessages(): void {
    if (hasOlderMessages) {
      setLimit(limit * 2);
    }
  }

  return { messages, status, loadOlderMessages };
}
