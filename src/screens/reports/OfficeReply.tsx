import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { Report } from '../../domain/schemas/report';

export function OfficeReply({
  report,
}: {
  report: Report;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!report.officeComment) {
    return null;
  }
  return (
    <Notice
      tone="info"
      icon={MessageSquareText}
      title={report.decidedByName ?? t('common.tabs.office')}
      message={report.officeComment}
    />
  );
}
