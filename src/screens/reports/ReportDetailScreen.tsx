import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import { useDocument } from '../../hooks/useQuery';
import { useRefresh } from '../../hooks/useRefresh';
import type { StackScreenProps } from '../routes';
import { CaptureTimeRow } from './CaptureTimeRow';
import { OfficeReply } from './OfficeReply';
import { ReportBadges } from './ReportBadges';
import { ReportPhotos } from './ReportPhotos';
import { UploadFailureNotice } from './UploadFailureNotice';

export function ReportDetailScreen({
  route,
}: StackScreenProps<'ReportDetail'>): ReactElement {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const { document: report, status } = useDocument(
    'reports',
    route.params.reportId,
  );
  const { document: site } = useDocument('sites', report?.siteId);

  if (!report) {
    return (
      <Screen title={t('reports.detail.title')}>
        <LoadState status={status} onRetry={refresh.onRefresh}>
          <EmptyState
            illustration="search"
            title={t('reports.detail.missing')}
          />
        </LoadState>
      </Screen>
    );
  }
  return (
    <Screen title={t(`reports.kinds.${report.kind}`)} {...refresh}>
      <UploadFailureNotice reportId={report.id} />
      <ReportPhotos report={report} />
      <Card>
        <ReportBadges report={report} />
        {report.text ? <AppText selectable>{report.text}</AppText> : null}
        <OfficeReply report={report} />
      </Card>
      <ListGroup>
        <CaptureTimeRow takenAt={report.takenAt} />
        {site && (
          <ListRow icon={MapPin} title={site.name} subtitle={site.address} />
        )}
      </ListGroup>
    </Screen>
  );
}
