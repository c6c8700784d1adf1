import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { MediaImage } from '../../components/media/MediaImage';
import { PhotoThumbnail } from '../../components/media/PhotoThumbnail';
import { PhotoViewer } from '../../components/media/PhotoViewer';
import type { Report } from '../../domain/schemas/report';
import { radius, spacing } from '../../themes/tokens';

/** The first photo at full width and uncropped, so that its stamp is visible, then the others as thumbnails. */
export function ReportPhotos({
  report,
}: {
  report: Report;
}): ReactElement | null {
  const { t } = useTranslation();
  const [openKey, setOpenKey] = useState<string | null>(null);
  const [firstKey, ...otherKeys] = report.photoPaths;

  function getLabel(number: number): string {
    return t('media.photoPosition', {
      number,
      total: report.photoPaths.length,
    });
  }

  if (!firstKey) {
    return null;
  }
  return (
    <View style={styles.photos}>
      <AppPressable
        aria-label={getLabel(1)}
        onPress={() => setOpenKey(firstKey)}
        style={styles.firstButton}
      >
        <MediaImage
          mediaKey={firstKey}
          placeholder="label"
          resizeMode="contain"
          style={styles.firstImage}
        />
      </AppPressable>
      {otherKeys.map((photoKey, index) => (
        <PhotoThumbnail
          key={photoKey}
          photoKey={photoKey}
          label={getLabel(index + 2)}
          onPress={() => setOpenKey(photoKey)}
        />
      ))}
      <PhotoViewer
        photoKeys={report.photoPaths}
        openKey={openKey}
        caption={report.text ?? undefined}
        onClose={() => setOpenKey(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  firstButton: { width: '100%' },
  firstImage: { aspectRatio: 4 / 3, borderRadius: radius.card },
});
