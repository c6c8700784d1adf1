import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhotoDraft } from '../../hooks/usePhotoDraft';
import { useTheme } from '../../hooks/useTheme';
import { iconSize, radius, spacing, TOUCH_TARGET } from '../../themes/tokens';
import { AppPressable } from '../AppPressable';
import { Icon } from '../Icon';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

interface DraftThumbnailsProps {
  draft: PhotoDraft;
  /** Follows the last thumbnail in the same row. */
  children?: ReactNode;
}

/** The photos of `draft`, each with a remove button. A tap opens the viewer. */
export function DraftThumbnails({
  draft,
  children,
}: DraftThumbnailsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [openKey, setOpenKey] = useState<string | null>(null);
  const { photoKeys } = draft;

  return (
    <View style={styles.row}>
      {photoKeys.map((photoKey, index) => (
        <View key={photoKey}>
          <PhotoThumbnail
            photoKey={photoKey}
            label={t('media.photoPosition', {
              number: index + 1,
              total: photoKeys.length,
            })}
            onPress={() => setOpenKey(photoKey)}
          />
          <AppPressable
            aria-label={t('media.removePhoto', { number: index + 1 })}
            onPress={() => draft.removePhoto(photoKey)}
            style={styles.removeButton}
          >
            <View
              style={[styles.removeCircle, { backgroundColor: colors.surface }]}
            >
              <Icon icon={X} size={iconSize.small} strokeWidth={3} />
            </View>
          </AppPressable>
        </View>
      ))}
      {children}
      <PhotoViewer
        photoKeys={photoKeys}
        openKey={openKey}
        onClose={() => setOpenKey(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Shifted outwards, so that a tap on the thumbnail's centre opens the photo.
  removeButton: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeCircle: { padding: spacing.xs, borderRadius: radius.full },
});
