import { selectUnreadCount } from '../redux/chat/chat-selectors';
import { useAccount } from './useAccount';
import { useAppSelector } from './useAppSelector';
import { useChatThreads } from './useChatThreads';

export function useUnreadMessageCount(): number {
  const { userId } = useAccount();
  const { threads } = useChatThreads();
  return useAppSelector(state =>
    threads.reduce(
      (total, thread) => total + selectUnreadCount(state, thread, userId),
      0,
    ),
  );
}
