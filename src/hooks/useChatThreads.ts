import { countReceivedMessages } from '../domain/chat/unread-count';
import type { ChatThread } from '../domain/schemas/chat';
import {
  combineStatuses,
  type QueryStatus,
} from '../redux/cache/cache-selectors';
import {
  getMemberThreadsQuery,
  getOfficeThreadsQuery,
  getThreadReceiptQuery,
  OFFICE_THREAD_PAGE_SIZE,
} from '../redux/chat/chat-queries';
import { useAccount } from './useAccount';
import { useQuery, useSubscriptions } from './useQuery';

interface ChatThreads {
  threads: ChatThread[];
  status: QueryStatus;
  hasMoreOfficeThreads: boolean;
}

/** Subscribes to the user's threads, latest message first, and to the receipts that `selectUnreadCount` reads. */
export function useChatThreads(
  officeThreadLimit = OFFICE_THREAD_PAGE_SIZE,
): ChatThreads {
  const account = useAccount();
  const isOffice = account.role === 'office';
  const memberThreads = useQuery(getMemberThreadsQuery(account));
  const officeThreads = useQuery(
    isOffice
      ? getOfficeThreadsQuery(account.companyId, officeThreadLimit)
      : null,
  );
  const threads = [
    // An office user's own office thread is listed like any other, once it has a message.
    ...memberThreads.documents.filter(
      ({ kind }) => !isOffice || kind === 'team',
    ),
    ...officeThreads.documents,
  ].sort(
    (left, right) =>
      (right.lastMessageAt ?? 0) - (left.lastMessageAt ?? 0) ||
      left.kind.localeCompare(right.kind),
  );

  useSubscriptions(
    threads
      .filter(thread => countReceivedMessages(thread, account.userId) > 0)
      .map(thread => getThreadReceiptQuery(account.userId, thread.id)),
  );

  return {
    threads,
    status: combineStatuses([memberThreads.status, officeThreads.status]),
    hasMoreOfficeThreads: officeThreads.documents.length === officeThreadLimit,
  };
}
