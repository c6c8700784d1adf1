import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { MediaFileStatus } from '../../hooks/useMediaFile';
import { useTheme } from '../../hooks/useTheme';
import { iconSize, spacing } from '../../themes/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';

/** `icon` suits a list row, `label` a picture of 96 points or more, and `full` adds Retry, so it must not be inside a button. */
export type PlaceholderVariant = 'icon' | 'label' | 'full';

const FULL_ICON_SIZE = 40;
/** The label must fit a thumbnail, whose size does not follow the font size. */
const MAX_LABEL_FONT_SCALE = 1.15;

const STATUS_CONTENT = {
  loading: { icon: ImageIcon, labelKey: 'common.loading' },
  offline: { icon: CloudOff, labelKey: 'common.offline.title' },
  uploading: { icon: CloudUpload, labelKey: 'media.status.uploading' },
  missing: { icon: ImageOff, labelKey: 'media.status.failed' },
  failed: { icon: ImageOff, labelKey: 'media.status.failed' },
} as const;

interface MediaPlaceholderProps {
  status: Exclude<MediaFileStatus, 'ready'>;
  variant: PlaceholderVariant;
  onRetry(): void;
}

export function MediaPlaceholder({
  status,
  variant,
  onRetry,
}: MediaPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, labelKey } = STATUS_CONTENT[status];

  if (variant !== 'full') {
    const isLoading = status === 'loading';
    return (
      <View style={styles.compact}>
        <Icon
          icon={icon}
          color={isLoading ? 'outline' : 'textMuted'}
          size={iconSize.large}
        />
        {variant === 'label' && !isLoading && (
          <AppText
            variant="caption"
            color="textMuted"
            align="center"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >
            {t(labelKey)}
          </AppText>
        )}
      </View>
    );
  }
  if (status === 'loading') {
    return (
      <View style={styles.full}>
        <ActivityIndicator
          size="large"
          color={colors.textMuted}
          aria-label={t(labelKey)}
        />
      </View>
    );
  }
  return (
    <View style={styles.full}>
      <Icon icon={icon} color="textMuted" size={FULL_ICON_SIZE} />
      <AppText weight="medium" align="center">
        {t(labelKey)}
      </AppText>
      <Button label={t('common.retry')} variant="text" onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  compact: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  full: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
});
