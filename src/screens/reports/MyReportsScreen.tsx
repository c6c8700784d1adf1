import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { RecentRecordsScreen } from '../../components/RecentRecordsScreen';
import { useAccount } from '../../hooks/useAccount';
import { getRecentReportsQuery } from '../../redux/reports/report-queries';
import type { StackScreenProps } from '../routes';
import { ReportCard } from './ReportCard';

export function MyReportsScreen({
  navigation,
}: StackScreenProps<'MyReports'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <RecentRecordsScreen
      title={t('reports.list.title')}
      getQuery={limit => getRecentReportsQuery(account, limit)}
      renderCard={report => <ReportCard report={report} />}
      emptyState={
        <EmptyState
          illustration="inbox"
          title={t('reports.list.emptyTitle')}
          message={t('reports.list.emptyMessage')}
          action={{
            label: t('reports.list.openToday'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Today' }),
          }}
        />
      }
    />
  );
}
