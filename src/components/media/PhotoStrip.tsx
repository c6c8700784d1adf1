import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes/tokens';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

interface PhotoStripProps {
  photoKeys: readonly string[];
  /** Shown under the photo in the viewer. */
  caption?: string;
  thumbnailSize?: number;
}

/** Thumbnails that wrap. A tap opens the viewer. */
export function PhotoStrip({
  photoKeys,
  caption,
  thumbnailSize,
}: PhotoStripProps): ReactElement | null {
  const { t } = useTranslation();
  const [openKey, setOpenKey] = useState<string | null>(null);

  if (photoKeys.length === 0) {
    return null;
  }
  return (
    <View style={styles.strip}>
      {photoKeys.map((photoKey, index) => (
        <PhotoThumbnail
          key={photoKey}
          photoKey={photoKey}
          label={t('media.photoPosition', {
            number: index + 1,
            total: photoKeys.length,
          })}
          size={thumbnailSize}
          onPress={() => setOpenKey(photoKey)}
        />
      ))}
      <PhotoViewer
        photoKeys={photoKeys}
        openKey={openKey}
        caption={caption}
        onClose={() => setOpenKey(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
