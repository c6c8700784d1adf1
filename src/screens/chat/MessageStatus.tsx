import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormats } from '../../hooks/useFormats';
import { selectIsOnline } from '../../redux/device/device-selectors';
import type { SyncState } from '../../redux/queue/queue-selectors';
import type { ColorName } from '../../themes/colors';
import { iconSize, spacing } from '../../themes/tokens';

const STATE_ICONS = {
  sent: Check,
  sending: Clock,
  waiting: Clock,
  failed: CircleAlert,
};

interface MessageStatusProps {
  receivedAt: number | null;
  /** `null` for another user's message, which shows only its time. */
  syncState: SyncState | null;
  color: ColorName;
}

function getDeliveryState(
  syncState: SyncState,
  isOnline: boolean,
): keyof typeof STATE_ICONS {
  switch (syncState) {
    case 'synced':
      return 'sent';
    case 'failed':
      return 'failed';
    case 'local':
    case 'uploading':
      return isOnline ? 'sending' : 'waiting';
  }
}

export function MessageStatus({
  receivedAt,
  syncState,
  color,
}: MessageStatusProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormats();
  const state = useAppSelector(
    root => syncState && getDeliveryState(syncState, selectIsOnline(root)),
  );
  const time =
    receivedAt !== null && (state === null || state === 'sent')
      ? formatTime(receivedAt)
      : null;
  const stateText = state && t(`chat.states.${state}`);

  return (
    <View
      accessible
      aria-label={[stateText, time].filter(Boolean).join(', ')}
      style={styles.status}
    >
      <AppText variant="caption" color={color}>
        {time ?? stateText}
      </AppText>
      {state && (
        <Icon icon={STATE_ICONS[state]} color={color} size={iconSize.small} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.xs,
  },
});
