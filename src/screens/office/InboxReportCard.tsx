import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PhotoStrip } from '../../components/media/PhotoStrip';
import { REPORT_KIND_APPEARANCES } from '../../components/report-appearance';
import type { Report } from '../../domain/schemas/report';
import { useFormats } from '../../hooks/useFormats';
import { useDocument } from '../../hooks/useQuery';
import { ApprovalNote } from './ApprovalNote';
import { CardHeader } from './CardHeader';
import { CompletionButton } from './CompletionButton';
import type { OpenDecisionSheet } from './decision-request';
import { DecisionButtons } from './DecisionButtons';
import { FactRow } from './FactRow';
import { OwnRecordGuard } from './OwnRecordGuard';

export function InboxReportCard({
  report,
  onOpenSheet,
}: {
  report: Report;
  onOpenSheet: OpenDecisionSheet;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormats();
  const { document: site } = useDocument('sites', report.siteId);
  const takenAtText = formatDateTime(report.takenAt);

  return (
    <Card>
      <CardHeader
        userId={report.userId}
        subtitle={site?.name}
        badge={{
          ...REPORT_KIND_APPEARANCES[report.kind],
          label: t(`reports.kinds.${report.kind}`),
        }}
      />
      {report.text ? <AppText>{report.text}</AppText> : null}
      <PhotoStrip photoKeys={report.photoPaths} caption={takenAtText} />
      <FactRow icon={Clock} text={takenAtText} />
      <ApprovalNote record={report} />
      {report.status === 'seen' ? (
        <OwnRecordGuard ownerId={report.userId}>
          <CompletionButton
            label={t('office.actions.done')}
            functionName="updateReportStatus"
            input={{
              reportId: report.id,
              status: 'resolved',
              expectedStatus: 'seen',
            }}
          />
        </OwnRecordGuard>
      ) : (
        <DecisionButtons record={report} onOpenSheet={onOpenSheet} />
      )}
    </Card>
  );
}
