import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CollectionName, DocumentTypes } from '../domain/collections';
import type { Query } from '../domain/query';
import { useQuery } from '../hooks/useQuery';
import { useRefresh } from '../hooks/useRefresh';
import { CARD_GAP } from '../themes/tokens';
import { Button } from './Button';
import { CardList } from './CardList';
import { LoadState } from './LoadState';
import { Notice } from './Notice';
import { Screen } from './Screen';

const PAGE_SIZE = 20;

interface RecentRecordsScreenProps<Name extends CollectionName> {
  title: string;
  /** Returns the query for the latest `limit` records. */
  getQuery(limit: number): Query<Name>;
  renderCard(record: DocumentTypes[Name]): ReactElement;
  emptyState: ReactElement;
}

/** Lists the latest records as cards, and loads older ones one page at a time. */
export function RecentRecordsScreen<Name extends CollectionName>({
  title,
  getQuery,
  renderCard,
  emptyState,
}: RecentRecordsScreenProps<Name>): ReactElement {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { documents: records, status } = useQuery(getQuery(limit));

  if (records.length === 0) {
    return (
      <Screen title={title} {...refresh}>
        <LoadState status={status} onRetry={refresh.onRefresh}>
          {emptyState}
        </LoadState>
      </Screen>
    );
  }

  const footer =
    status === 'offline' ? (
      <Notice
        tone="neutral"
        icon={CloudOff}
        message={t('common.olderOffline')}
      />
    ) : (
      <LoadState status={status} size="compact" onRetry={refresh.onRefresh}>
        {records.length === limit && (
          <Button
            variant="text"
            label={t('common.showOlder')}
            onPress={() => setLimit(limit + PAGE_SIZE)}
          />
        )}
      </LoadState>
    );
  return (
    <Screen title={title} scrollable={false} padded={false}>
      <CardList
        data={records}
        keyExtractor={record => record.id}
        renderItem={({ item }) => renderCard(item)}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: CARD_GAP },
});
