import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import type { TimelineItem } from '../../domain/chat/message-timeline';
import type { ChatThread } from '../../domain/schemas/chat';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDocument } from '../../hooks/useQuery';
import { useRefresh } from '../../hooks/useRefresh';
import { selectCompany } from '../../redux/session/session-selectors';
import type { StackScreenProps } from '../routes';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useMessages } from './useMessages';
import { useReadReceipt } from './useReadReceipt';
import { useThreadTitle } from './useThreadTitle';

function Conversation({ thread }: { thread: ChatThread }): ReactElement {
  const { t } = useTranslation();
  const { onRefresh } = useRefresh();
  const title = useThreadTitle(thread);
  const companyName = useAppSelector(state => selectCompany(state)?.name);
  const threadMessages = useMessages(thread.id);
  const listRef = useRef<FlatList<TimelineItem>>(null);
  const isEmpty = threadMessages.messages.length === 0;
  useReadReceipt(thread, threadMessages.messages);

  return (
    <Screen
      title={title}
      subtitle={
        thread.kind === 'team'
          ? t('chat.memberCount', { count: thread.memberIds.length })
          : companyName
      }
      scrollable={isEmpty}
      padded={isEmpty}
      footer={
        <Composer
          threadId={thread.id}
          onSent={() => listRef.current?.scrollToOffset({ offset: 0 })}
        />
      }
    >
      {isEmpty ? (
        // A thread without a last message is known to be empty, even offline.
        <LoadState
          status={thread.lastMessage ? threadMessages.status : 'loaded'}
          onRetry={onRefresh}
        >
          <EmptyState
            illustration="chat"
            title={t('chat.noMessages')}
            message={t('chat.writeFirst')}
          />
        </LoadState>
      ) : (
        <MessageList {...threadMessages} listRef={listRef} />
      )}
    </Screen>
  );
}

export function ChatThreadScreen({
  route,
}: StackScreenProps<'ChatThread'>): ReactElement {
  const { t } = useTranslation();
  const { onRefresh } = useRefresh();
  const { document: thread, status } = useDocument(
    'chatThreads',
    route.params.threadId,
  );

  if (thread) {
    // The key keeps a draft out of another thread if the route's parameters change.
    return <Conversation key={thread.id} thread={thread} />;
  }
  return (
    <Screen title={t('common.tabs.chat')}>
      <LoadState status={status} onRetry={onRefresh}>
        <EmptyState
          illustration="search"
          title={t('common.error.title')}
          message={t('common.errors.not_found')}
        />
      </LoadState>
    </Screen>
  );
}
