import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { MediaImage } from '../../components/media/MediaImage';
import type { Order, OrderLine } from '../../domain/schemas/order';
import { useFormats } from '../../hooks/useFormats';
import { useDocument } from '../../hooks/useQuery';
import { radius, spacing } from '../../themes/tokens';
import { ApprovalNote } from './ApprovalNote';
import { CardHeader } from './CardHeader';
import { CompletionButton } from './CompletionButton';
import type { OpenDecisionSheet } from './decision-request';
import { DecisionButtons } from './DecisionButtons';
import { FactDetail, FactRow } from './FactRow';
import { OwnRecordGuard } from './OwnRecordGuard';

/** The size of a small `IconTile`, which stands in for a missing picture. */
const IMAGE_SIZE = 40;

function OrderLineRow({ line }: { line: OrderLine }): ReactNode {
  const { document: product } = useDocument('products', line.productId);
  return (
    <View style={styles.line}>
      {product?.imagePath ? (
        <MediaImage mediaKey={product.imagePath} style={styles.image} />
      ) : (
        <IconTile icon={Package} />
      )}
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText weight="medium">
            {line.productName ?? product?.name ?? line.productId}
          </AppText>
          {product && <FactDetail text={product.unit} />}
        </View>
        <AppText variant="heading">{`${line.qty} ×`}</AppText>
      </View>
    </View>
  );
}

export function OrderCard({
  order,
  onOpenSheet,
}: {
  order: Order;
  onOpenSheet: OpenDecisionSheet;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormats();
  const { document: site } = useDocument('sites', order.siteId);
  const isApproved = order.status === 'approved';

  return (
    <Card>
      <CardHeader
        userId={order.userId}
        subtitle={site?.name}
        badge={
          isApproved
            ? {
                label: t('timesheet.status.approved'),
                icon: Check,
                tone: 'primary',
              }
            : {
                label: t('reports.statuses.open'),
                icon: Package,
                tone: 'warning',
              }
        }
      />
      {order.lines.map((line, index) => (
        <OrderLineRow key={index} line={line} />
      ))}
      <FactRow icon={Clock} text={formatDateTime(order.createdAt)} />
      <ApprovalNote record={order} />
      {isApproved ? (
        <OwnRecordGuard ownerId={order.userId}>
          <CompletionButton
            label={t('office.actions.delivered')}
            functionName="decideOrder"
            input={{ orderId: order.id, decision: 'delivered' }}
          />
        </OwnRecordGuard>
      ) : (
        <DecisionButtons record={order} onOpenSheet={onOpenSheet} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: radius.tile },
  // The quantity moves below the name where one line is too narrow.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  texts: { flexGrow: 1, maxWidth: '100%' },
});
