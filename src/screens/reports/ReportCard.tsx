import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { MediaImage } from '../../components/media/MediaImage';
import { REPORT_KIND_APPEARANCES } from '../../components/report-appearance';
import type { Report } from '../../domain/schemas/report';
import { useFormats } from '../../hooks/useFormats';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useDocument } from '../../hooks/useQuery';
import { radius, spacing } from '../../themes/tokens';
import { OfficeReply } from './OfficeReply';
import { ReportBadges } from './ReportBadges';

const PHOTO_SIZE = 64;

export function ReportCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormats();
  const { document: site } = useDocument('sites', report.siteId);
  const isTextLarge = useIsTextLarge();
  const [firstPhotoKey] = report.photoPaths;

  return (
    <Card
      onPress={() =>
        navigation.navigate('ReportDetail', { reportId: report.id })
      }
    >
      <View style={styles.head}>
        {!isTextLarge && <IconTile {...REPORT_KIND_APPEARANCES[report.kind]} />}
        <View style={styles.texts}>
          <AppText weight="bold">{t(`reports.kinds.${report.kind}`)}</AppText>
          {site && (
            <AppText variant="secondary" color="textMuted">
              {site.name}
            </AppText>
          )}
          <AppText variant="secondary" color="textMuted">
            {formatDateTime(report.takenAt)}
          </AppText>
        </View>
        {firstPhotoKey ? (
          <MediaImage mediaKey={firstPhotoKey} style={styles.photo} />
        ) : null}
      </View>
      {report.text ? <AppText numberOfLines={2}>{report.text}</AppText> : null}
      <ReportBadges report={report} />
      <OfficeReply report={report} />
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1 },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radius.tile },
});
