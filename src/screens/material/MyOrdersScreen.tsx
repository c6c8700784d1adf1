import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { RecentRecordsScreen } from '../../components/RecentRecordsScreen';
import { useAccount } from '../../hooks/useAccount';
import { getRecentOrdersQuery } from '../../redux/orders/order-queries';
import type { StackScreenProps } from '../routes';
import { OrderCard } from './OrderCard';

export function MyOrdersScreen({
  navigation,
}: StackScreenProps<'MyOrders'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <RecentRecordsScreen
      title={t('material.orders.title')}
      getQuery={limit => getRecentOrdersQuery(account, limit)}
      renderCard={order => <OrderCard order={order} />}
      emptyState={
        <EmptyState
          illustration="box"
          title={t('material.orders.emptyTitle')}
          message={t('material.orders.emptyMessage')}
          action={{
            label: t('material.chooseProducts'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Material' }),
          }}
        />
      }
    />
  );
}
