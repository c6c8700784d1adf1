import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppRefreshControl } from '../../components/AppRefreshControl';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import type { Order } from '../../domain/schemas/order';
import { useAccount } from '../../hooks/useAccount';
import { useQuery } from '../../hooks/useQuery';
import { useRefresh } from '../../hooks/useRefresh';
import { getRecentOrdersQuery } from '../../redux/orders/order-queries';
import { CARD_GAP, SCREEN_MARGIN, spacing } from '../../themes/tokens';
import type { StackScreenProps } from '../routes';
import { OrderCard } from './OrderCard';

const PAGE_SIZE = 20;

function renderOrder({ item }: { item: Order }): ReactElement {
  return (
    <View style={styles.item}>
      <OrderCard order={item} />
    </View>
  );
}

export function MyOrdersScreen({
  navigation,
}: StackScreenProps<'MyOrders'>): ReactElement {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { documents: orders, status } = useQuery(
    getRecentOrdersQuery(useAccount(), limit),
  );

  if (orders.length === 0) {
    return (
      <Screen title={t('material.orders.title')} {...refresh}>
        <LoadState status={status} onRetry={refresh.onRefresh}>
          <EmptyState
            illustration="box"
            title={t('material.orders.emptyTitle')}
            message={t('material.orders.emptyMessage')}
            action={{
              label: t('material.chooseProducts'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Material' }),
            }}
          />
        </LoadState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('material.orders.title')}
      scrollable={false}
      padded={false}
    >
      <FlashList
        data={orders}
        keyExtractor={order => order.id}
        renderItem={renderOrder}
        // A new order must appear at the top, not above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        ListFooterComponent={
          <LoadState status={status} size="compact" onRetry={refresh.onRefresh}>
            {orders.length === limit && (
              <Button
                variant="text"
                label={t('material.orders.showOlder')}
                onPress={() => setLimit(limit + PAGE_SIZE)}
              />
            )}
          </LoadState>
        }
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
