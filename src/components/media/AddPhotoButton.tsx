import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { PhotoDraft } from '../../hooks/usePhotoDraft';
import { useTheme } from '../../hooks/useTheme';
import { iconSize, radius, spacing, TOUCH_TARGET } from '../../themes/tokens';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { THUMBNAIL_SIZE } from './PhotoThumbnail';

interface AddPhotoButtonProps {
  draft: PhotoDraft;
  hasError: boolean;
}

/** Fills the row while `draft` is empty, and is a tile beside its thumbnails otherwise. */
export function AddPhotoButton({
  draft,
  hasError,
}: AddPhotoButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isEmpty = draft.photos.length === 0;
  const label = t(
    draft.sources.includes('gallery') ? 'media.addPhoto' : 'media.takePhoto',
  );

  return (
    <AppPressable
      aria-label={label}
      aria-busy={draft.isBusy}
      disabled={draft.isBusy}
      onPress={() => draft.requestPhoto()}
      style={[
        styles.button,
        isEmpty ? styles.wide : styles.tile,
        {
          backgroundColor: colors.surface,
          borderColor: hasError ? colors.danger : colors.outline,
        },
      ]}
    >
      <View
        style={[styles.circle, { backgroundColor: colors.primaryContainer }]}
      >
        {draft.isBusy ? (
          <ActivityIndicator aria-hidden color={colors.onPrimaryContainer} />
        ) : (
          <Icon
            icon={isEmpty ? Camera : Plus}
            color="onPrimaryContainer"
            size={iconSize.large}
          />
        )}
      </View>
      {isEmpty && (
        <AppText weight="bold" color="primary" align="center">
          {label}
        </AppText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.input,
  },
  wide: { width: '100%', padding: spacing.xl },
  tile: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  circle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
