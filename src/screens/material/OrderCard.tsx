import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Repeat from 'lucide-react-native/icons/repeat';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { SyncBadge } from '../../components/work/SyncBadge';
import { WrapRow } from '../../components/WrapRow';
import type { Order, OrderLine } from '../../domain/schemas/order';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormats } from '../../hooks/useFormats';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useDocument } from '../../hooks/useQuery';
import { orderRepeated } from '../../redux/orders/order-draft-slice';
import { selectProductsById } from '../../redux/products/product-selectors';
import { selectSyncState } from '../../redux/queue/queue-selectors';
import { spacing } from '../../themes/tokens';
import { ProductImage } from './ProductImage';

const LINE_IMAGE_SIZE = 40;

const STATUS_APPEARANCES = {
  sent: { tone: 'warning', icon: Clock },
  approved: { tone: 'primary', icon: Check },
  rejected: { tone: 'danger', icon: X },
  delivered: { tone: 'primary', icon: PackageCheck },
} as const;

export function OrderCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { formatDateTime } = useFormats();
  const { document: site } = useDocument('sites', order.siteId);
  const isSynced = useAppSelector(
    state => selectSyncState(state, 'orders', order.id) === 'synced',
  );

  function repeatOrder(): void {
    dispatch(orderRepeated(order));
    navigation.navigate('OrderReview');
  }

  return (
    <Card>
      <View>
        <WrapRow spread>
          <AppText weight="bold">{formatDateTime(order.createdAt)}</AppText>
          {isSynced ? (
            <Badge
              {...STATUS_APPEARANCES[order.status]}
              label={t(`material.orders.statuses.${order.status}`)}
            />
          ) : (
            <SyncBadge collection="orders" id={order.id} />
          )}
        </WrapRow>
        {site && (
          <AppText variant="secondary" color="textMuted">
            {site.name}
          </AppText>
        )}
      </View>
      <View style={styles.lines}>
        {order.lines.map(line => (
          <OrderLineRow key={line.productId} line={line} />
        ))}
      </View>
      {order.officeComment ? (
        <Notice
          tone="neutral"
          icon={MessageSquareText}
          title={order.decidedByName ?? t('common.tabs.office')}
          message={order.officeComment}
        />
      ) : null}
      {order.status !== 'sent' && (
        <Button
          variant="secondary"
          size="medium"
          icon={Repeat}
          label={t('material.orders.repeat')}
          onPress={repeatOrder}
        />
      )}
    </Card>
  );
}

function OrderLineRow({ line }: { line: OrderLine }): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const product = useAppSelector(
    state => selectProductsById(state)[line.productId],
  );
  return (
    <View accessible style={styles.line}>
      {!isTextLarge && (
        <ProductImage
          imagePath={product?.imagePath ?? null}
          size={LINE_IMAGE_SIZE}
        />
      )}
      <AppText android_hyphenationFrequency="normal" style={styles.name}>
        {line.productName ?? product?.name ?? t('material.product.title')}
      </AppText>
      <AppText weight="bold" style={styles.quantity}>{`× ${line.qty}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  quantity: { flexShrink: 0 },
});
