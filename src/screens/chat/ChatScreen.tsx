import { useNavigation } from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useChatThreads } from '../../hooks/useChatThreads';
import { useRefresh } from '../../hooks/useRefresh';
import { useToday } from '../../hooks/useToday';
import { OFFICE_THREAD_PAGE_SIZE } from '../../redux/chat/chat-queries';
import { ThreadRow } from './ThreadRow';

export function ChatScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { onRefresh } = useRefresh();
  const isOffice = useAccount().role === 'office';
  const [officeThreadLimit, setOfficeThreadLimit] = useState(
    OFFICE_THREAD_PAGE_SIZE,
  );
  const { threads, status, hasMoreOfficeThreads } =
    useChatThreads(officeThreadLimit);
  const isEmpty = threads.length === 0;

  function loadMoreThreads(): void {
    if (hasMoreOfficeThreads) {
      setOfficeThreadLimit(officeThreadLimit * 2);
    }
  }

  return (
    <Screen
      title={t('common.tabs.chat')}
      scrollable={isEmpty}
      padded={isEmpty}
      headerAction={
        isOffice && (
          <Button
            label={t('chat.newChat')}
            icon={SquarePen}
            variant="surface"
            size="medium"
            onPress={() => navigation.navigate('NewChat')}
          />
        )
      }
    >
      {isEmpty ? (
        <LoadState status={status} onRetry={onRefresh}>
          <EmptyState
            illustration="chat"
            title={t('chat.noMessages')}
            message={t(
              isOffice ? 'chat.noThreads.office' : 'chat.noThreads.employee',
            )}
          />
        </LoadState>
      ) : (
        <CardList
          data={threads}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ThreadRow
              thread={item}
              today={today}
              onPress={() =>
                navigation.navigate('ChatThread', { threadId: item.id })
              }
            />
          )}
          onEndReached={loadMoreThreads}
        />
      )}
    </Screen>
  );
}
