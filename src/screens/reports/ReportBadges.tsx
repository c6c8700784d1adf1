import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { REPORT_STATUS_APPEARANCES } from '../../components/report-appearance';
import { SyncBadge } from '../../components/work/SyncBadge';
import { WrapRow } from '../../components/WrapRow';
import { isDecidedByOffice } from '../../domain/report-input';
import type { Report } from '../../domain/schemas/report';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectSyncState } from '../../redux/queue/queue-selectors';

/** The office's status and the upload state. A report that the office has not answered says that it was sent. */
export function ReportBadges({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const syncState = useAppSelector(state =>
    selectSyncState(state, 'reports', report.id),
  );
  return (
    <WrapRow>
      {isDecidedByOffice(report) && syncState !== 'local' && (
        <Badge
          {...REPORT_STATUS_APPEARANCES[report.status]}
          label={t(`reports.statuses.${report.status}`)}
        />
      )}
      {syncState === 'synced' && report.status === 'open' && (
        <Badge icon={Check} label={t('reports.sent')} />
      )}
      <SyncBadge collection="reports" id={report.id} />
    </WrapRow>
  );
}
