import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { PhotoStrip } from '../../components/media/PhotoStrip';
import { ProgressBar } from '../../components/ProgressBar';
import { REPORT_KIND_APPEARANCES } from '../../components/report-appearance';
import { SectionTitle } from '../../components/SectionTitle';
import { WrapRow } from '../../components/WrapRow';
import type { Report } from '../../domain/schemas/report';
import type { Shift } from '../../domain/schemas/shift';
import { useAccount } from '../../hooks/useAccount';
import { useFormats } from '../../hooks/useFormats';
import { useQuery } from '../../hooks/useQuery';
import { useShiftProgress } from '../../hooks/useShiftProgress';
import { getShiftReportsQuery } from '../../redux/reports/report-queries';

function ReportCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormats();
  const kindLabel = t(`reports.kinds.${report.kind}`);
  const takenAt = formatDateTime(report.takenAt);
  return (
    <Card>
      <WrapRow spread>
        <Badge {...REPORT_KIND_APPEARANCES[report.kind]} label={kindLabel} />
        <AppText variant="secondary" color="textMuted">
          {takenAt}
        </AppText>
      </WrapRow>
      {report.text ? <AppText>{report.text}</AppText> : null}
      <PhotoStrip
        photoKeys={report.photoPaths}
        caption={`${kindLabel} · ${takenAt}`}
      />
    </Card>
  );
}

/** The checklist progress, reports and photos of a shift. */
export function ShiftWork({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const { doneCount, taskCount } = useShiftProgress(shift);
  const { documents: reports } = useQuery(
    getShiftReportsQuery(useAccount(), shift.id),
  );
  const progressLabel = t('today.tasksDone', { doneCount, count: taskCount });

  return (
    <>
      {taskCount > 0 && (
        <Card>
          <AppText weight="medium">{progressLabel}</AppText>
          <ProgressBar
            value={doneCount}
            maximum={taskCount}
            label={progressLabel}
          />
        </Card>
      )}
      {reports.length > 0 && <SectionTitle title={t('site.shiftReports')} />}
      {[...reports]
        .sort((left, right) => left.takenAt - right.takenAt)
        .map(report => (
          <ReportCard key={report.id} report={report} />
        ))}
    </>
  );
}
