import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PhotoViewer } from '../../components/media/PhotoViewer';
import { ConfirmSheet } from '../../components/overlay/ConfirmSheet';
import {
  buildTimeline,
  type TimelineItem,
} from '../../domain/chat/message-timeline';
import type { Message } from '../../domain/schemas/chat';
import { useRefresh } from '../../hooks/useRefresh';
import { useRunAction } from '../../hooks/useRunAction';
import { useTheme } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { getRecordKey } from '../../redux/queue/queue-format';
import { discardRecord } from '../../redux/queue/queue-thunks';
import { SCREEN_MARGIN, spacing } from '../../themes/tokens';
import { DaySeparator } from './DaySeparator';
import { MessageBubble } from './MessageBubble';
import type { ThreadMessages } from './useMessages';

/** A new message scrolls into view only if the reader is within this many points of the latest one. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

interface MessageListProps extends ThreadMessages {
  listRef: Ref<FlatList<TimelineItem>>;
}

function OlderMessagesStatus({
  status,
}: Pick<ThreadMessages, 'status'>): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { onRefresh } = useRefresh();
  switch (status) {
    case 'loaded':
      return null;
    case 'loading':
      return (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
        />
      );
    case 'offline':
      return (
        <AppText variant="secondary" color="textMuted" align="center">
          {t('chat.olderOffline')}
        </AppText>
      );
    case 'error':
      return (
        <Button label={t('common.retry')} variant="text" onPress={onRefresh} />
      );
  }
}

/** Inverted, so that the latest message stays above the composer when the keyboard opens or older messages load. */
export function MessageList({
  messages,
  status,
  loadOlderMessages,
  listRef,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const today = useToday();
  const timeline = useMemo(
    () => buildTimeline(messages, today),
    [messages, today],
  );
  const [photoMessage, setPhotoMessage] = useState<Message | null>(null);
  const [messageToDiscard, setMessageToDiscard] = useState<Message | null>(
    null,
  );

  function discardMessage(): void {
    setMessageToDiscard(null);
    if (messageToDiscard) {
      void runAction(
        discardRecord(getRecordKey('messages', messageToDiscard.id)),
      );
    }
  }

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        aria-label={t('chat.messages')}
        data={timeline}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item: { message, separatorDate, isFirstOfSender } }) => (
          <View>
            {separatorDate && (
              <DaySeparator date={separatorDate} today={today} />
            )}
            <MessageBubble
              message={message}
              isFirstOfSender={isFirstOfSender}
              onOpenPhoto={setPhotoMessage}
              onDiscard={setMessageToDiscard}
            />
          </View>
        )}
        ListFooterComponent={<OlderMessagesStatus status={status} />}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        onEndReached={loadOlderMessages}
        onEndReachedThreshold={0.5}
        contentContainerStyle={styles.content}
      />
      <PhotoViewer
        photoKeys={photoMessage?.photoPath ? [photoMessage.photoPath] : []}
        openKey={photoMessage?.photoPath ?? null}
        caption={photoMessage?.senderName}
        onClose={() => setPhotoMessage(null)}
      />
      <ConfirmSheet
        visible={messageToDiscard !== null}
        destructive
        icon={Trash}
        title={t('chat.discard.title')}
        confirmLabel={t('sync.discard.action')}
        onConfirm={discardMessage}
        onClose={() => setMessageToDiscard(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.md },
});
