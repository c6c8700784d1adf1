import { FlashList } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppRefreshControl } from '../../components/AppRefreshControl';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadState } from '../../components/LoadState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { Report } from '../../domain/schemas/report';
import { useAccount } from '../../hooks/useAccount';
import { useQuery } from '../../hooks/useQuery';
import { useRefresh } from '../../hooks/useRefresh';
import { getRecentReportsQuery } from '../../redux/reports/report-queries';
import { CARD_GAP, SCREEN_MARGIN, spacing } from '../../themes/tokens';
import type { StackScreenProps } from '../routes';
import { ReportCard } from './ReportCard';

const PAGE_SIZE = 30;

function renderReport({ item }: { item: Report }): ReactElement {
  return (
    <View style={styles.item}>
      <ReportCard report={item} />
    </View>
  );
}

export function MyReportsScreen({
  navigation,
}: StackScreenProps<'MyReports'>): ReactElement {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { documents: reports, status } = useQuery(
    getRecentReportsQuery(useAccount(), limit),
  );

  if (reports.length === 0) {
    return (
      <Screen title={t('reports.list.title')} {...refresh}>
        <LoadState status={status} onRetry={refresh.onRefresh}>
          <EmptyState
            illustration="inbox"
            title={t('reports.list.emptyTitle')}
            message={t('reports.list.emptyMessage')}
            action={{
              label: t('reports.list.openToday'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Today' }),
            }}
          />
        </LoadState>
      </Screen>
    );
  }

  const footer =
    status === 'offline' ? (
      <Notice
        tone="neutral"
        icon={CloudOff}
        message={t('reports.list.partial')}
      />
    ) : (
      <LoadState status={status} size="compact" onRetry={refresh.onRefresh}>
        {reports.length === limit && (
          <Button
            variant="text"
            label={t('reports.list.showOlder')}
            onPress={() => setLimit(limit + PAGE_SIZE)}
          />
        )}
      </LoadState>
    );
  return (
    <Screen title={t('reports.list.title')} scrollable={false} padded={false}>
      <FlashList
        data={reports}
        keyExtractor={report => report.id}
        renderItem={renderReport}
        // A new report must appear at the top, not above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        ListFooterComponent={footer}
        refreshControl={<AppRefreshControl {...refresh} />}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xxl },
  item: { paddingBottom: CARD_GAP },
});
