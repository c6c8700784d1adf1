import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRunAction } from '../../hooks/useRunAction';
import { getRecordKey } from '../../redux/queue/queue-format';
import { retryRecord } from '../../redux/queue/queue-thunks';
import { selectReportFailure } from '../../redux/reports/report-selectors';

export function UploadFailureNotice({
  reportId,
}: {
  reportId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const failure = useAppSelector(state => selectReportFailure(state, reportId));
  if (failure === null) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      icon={CircleAlert}
      title={t(`sync.failures.${failure}`)}
      message={t('reports.detail.failedMessage')}
      action={{
        label: t('common.retry'),
        onPress: () =>
          runAction(retryRecord(getRecordKey('reports', reportId))),
      }}
    />
  );
}
