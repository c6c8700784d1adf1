import Building2 from 'lucide-react-native/icons/building-2';
import Camera from 'lucide-react-native/icons/camera';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import type { ChatThread } from '../../domain/schemas/chat';
import { getBerlinDate } from '../../domain/time/berlin-time';
import { useAccount } from '../../hooks/useAccount';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormats } from '../../hooks/useFormats';
import {
  selectLatestQueuedMessage,
  selectUnreadCount,
} from '../../redux/chat/chat-selectors';
import { spacing } from '../../themes/tokens';
import { useThreadTitle } from './useThreadTitle';

interface ThreadRowProps {
  thread: ChatThread;
  today: string;
  onPress(): void;
}

function ThreadPicture({ thread }: { thread: ChatThread }): ReactElement {
  if (useAccount().role === 'office' && thread.kind === 'office') {
    return <Avatar name={thread.title} />;
  }
  return thread.kind === 'team' ? (
    <IconTile icon={UsersRound} tone="info" />
  ) : (
    <IconTile icon={Building2} tone="primary" />
  );
}

export function ThreadRow({
  thread,
  today,
  onPress,
}: ThreadRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormats();
  const { userId } = useAccount();
  const title = useThreadTitle(thread);
  const unreadCount = useAppSelector(state =>
    selectUnreadCount(state, thread, userId),
  );
  const queuedMessage = useAppSelector(state =>
    selectLatestQueuedMessage(state, thread.id),
  );
  const lastMessage = queuedMessage
    ? { ...queuedMessage, hasPhoto: queuedMessage.photoPath !== null }
    : thread.lastMessage;
  const isUnread = unreadCount > 0;

  function formatPreview(): string {
    if (!lastMessage) {
      return t('chat.noMessages');
    }
    const text = lastMessage.text?.replace(/\s+/g, ' ') ?? t('chat.photo');
    if (lastMessage.senderId === userId) {
      return t('chat.ownPreview', { text });
    }
    return lastMessage.senderName === title
      ? text
      : `${lastMessage.senderName}: ${text}`;
  }

  function formatTimestamp(): string {
    if (queuedMessage) {
      return t('chat.states.failed');
    }
    if (thread.lastMessageAt === null) {
      return '';
    }
    const date = getBerlinDate(thread.lastMessageAt);
    return date === today
      ? formatTime(thread.lastMessageAt)
      : formatRelativeDay(date, today);
  }

  const preview = formatPreview();
  const timestamp = formatTimestamp();
  const label = [
    title,
    isUnread && t('chat.unread', { unreadCount }),
    preview,
    timestamp,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card accessibilityLabel={label} onPress={onPress} style={styles.card}>
      <View style={styles.picture}>
        <ThreadPicture thread={thread} />
      </View>
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText weight="bold">{title}</AppText>
          <AppText
            variant="caption"
            weight={isUnread ? 'bold' : 'regular'}
            color={isUnread ? 'primary' : 'textMuted'}
          >
            {timestamp}
          </AppText>
        </View>
        <View style={styles.previewLine}>
          {lastMessage?.hasPhoto && (
            <Icon icon={Camera} color="textMuted" size={16} />
          )}
          <AppText
            variant="secondary"
            color={isUnread ? 'text' : 'textMuted'}
            numberOfLines={2}
            style={styles.preview}
          >
            {preview}
          </AppText>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
  },
  picture: { width: 44, alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  previewLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  preview: { flex: 1 },
});
