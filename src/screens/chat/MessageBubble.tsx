import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { MediaImage } from '../../components/media/MediaImage';
import type { Message } from '../../domain/schemas/chat';
import { useAccount } from '../../hooks/useAccount';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRunAction } from '../../hooks/useRunAction';
import { useTheme } from '../../hooks/useTheme';
import { getRecordKey } from '../../redux/queue/queue-format';
import {
  selectSyncState,
  type SyncState,
} from '../../redux/queue/queue-selectors';
import { retryRecord } from '../../redux/queue/queue-thunks';
import type { ColorName } from '../../themes/colors';
import { radius, spacing } from '../../themes/tokens';
import { MessageStatus } from './MessageStatus';

const MAX_PHOTO_BUBBLE_WIDTH = 300;

interface MessageBubbleProps {
  message: Message;
  isFirstOfSender: boolean;
  onOpenPhoto(message: Message): void;
  onDiscard(message: Message): void;
}

function getColorNames(
  syncState: SyncState | null,
): Record<'container' | 'text' | 'status', ColorName> {
  if (syncState === null) {
    return { container: 'surface', text: 'text', status: 'textMuted' };
  }
  return syncState === 'failed'
    ? { container: 'dangerContainer', text: 'text', status: 'danger' }
    : { container: 'primary', text: 'onPrimary', status: 'onPrimary' };
}

export const MessageBubble = memo(function MessageBubbleView({
  message,
  isFirstOfSender,
  onOpenPhoto,
  onDiscard,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runAction = useRunAction();
  const isOwn = message.senderId === useAccount().userId;
  const syncState = useAppSelector(state =>
    isOwn ? selectSyncState(state, 'messages', message.id) : null,
  );
  const colorNames = getColorNames(syncState);
  const { photoPath, text } = message;

  return (
    <View
      style={[
        isOwn ? styles.ownRow : styles.otherRow,
        isFirstOfSender && styles.firstRow,
      ]}
    >
      <View
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.otherBubble,
          photoPath !== null && styles.photoBubble,
          { backgroundColor: colors[colorNames.container] },
        ]}
      >
        {!isOwn && isFirstOfSender && (
          <AppText
            variant="secondary"
            weight="bold"
            color="primary"
            style={[styles.senderName, photoPath !== null && styles.abovePhoto]}
          >
            {message.senderName}
          </AppText>
        )}
        {photoPath !== null && (
          <AppPressable
            aria-label={t('chat.photo')}
            onPress={() => onOpenPhoto(message)}
          >
            <MediaImage
              mediaKey={photoPath}
              placeholder="label"
              style={styles.photo}
            />
          </AppPressable>
        )}
        <View
          style={[
            styles.body,
            !isOwn &&
              isFirstOfSender &&
              photoPath === null &&
              styles.belowSenderName,
          ]}
        >
          {text ? (
            <AppText selectable color={colorNames.text}>
              {text}
            </AppText>
          ) : null}
          <MessageStatus
            receivedAt={message.receivedAt}
            syncState={syncState}
            color={colorNames.status}
          />
        </View>
      </View>
      {syncState === 'failed' && (
        <View style={styles.actions}>
          <IconButton
            icon={Trash}
            label={t('chat.discard.action')}
            variant="plain"
            onPress={() => onDiscard(message)}
          />
          <Button
            label={t('common.retry')}
            icon={RotateCw}
            variant="surface"
            size="medium"
            onPress={() =>
              runAction(retryRecord(getRecordKey('messages', message.id)))
            }
            style={styles.retryButton}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  ownRow: { alignItems: 'flex-end', paddingTop: spacing.xs },
  otherRow: { alignItems: 'flex-start', paddingTop: spacing.xs },
  firstRow: { paddingTop: spacing.sm },
  bubble: { maxWidth: '82%', padding: spacing.xs, borderRadius: radius.card },
  ownBubble: { borderBottomRightRadius: spacing.xs },
  otherBubble: { borderBottomLeftRadius: spacing.xs },
  photoBubble: { width: MAX_PHOTO_BUBBLE_WIDTH },
  senderName: { paddingHorizontal: 10, paddingTop: 6 },
  abovePhoto: { paddingBottom: 6 },
  photo: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radius.card - spacing.xs,
  },
  body: { paddingHorizontal: 10, paddingTop: 6, paddingBottom: spacing.xs },
  belowSenderName: { paddingTop: 0 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    marginTop: spacing.xs,
  },
  retryButton: { flexShrink: 1 },
});
