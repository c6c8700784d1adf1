import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { LoadState } from '../../components/LoadState';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/overlay/ConfirmSheet';
import { Screen } from '../../components/Screen';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRefresh } from '../../hooks/useRefresh';
import { useRunAction } from '../../hooks/useRunAction';
import { useToast } from '../../hooks/useToast';
import { selectIsOnline } from '../../redux/device/device-selectors';
import { draftCleared } from '../../redux/orders/order-draft-slice';
import { sendOrderDraft } from '../../redux/orders/order-thunks';
import { selectProductsById } from '../../redux/products/product-selectors';
import type { StackScreenProps } from '../routes';
import { DeliverySiteField } from './DeliverySiteField';
import { DiscontinuedRow } from './DiscontinuedRow';
import { ProductRow } from './ProductRow';
import { useCatalogueStatus } from './useCatalogueStatus';
import { useDeliverySites } from './useDeliverySites';

export function OrderReviewScreen({
  navigation,
}: StackScreenProps<'OrderReview'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const showToast = useToast();
  const { onRefresh } = useRefresh();
  const status = useCatalogueStatus();
  const lines = useAppSelector(state => state.orderDraft.lines);
  const productsById = useAppSelector(selectProductsById);
  const isOnline = useAppSelector(selectIsOnline);
  const { sites, selectedSite, isLoading } = useDeliverySites();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const scrollView = useRef<ScrollView>(null);

  const products = lines.flatMap(line => productsById[line.productId] ?? []);
  const discontinuedLines = lines.filter(line => !productsById[line.productId]);
  const isSiteMissing = sites.length > 0 && !selectedSite;

  function openCatalogue(): void {
    navigation.popTo('Tabs', { screen: 'Material' });
  }

  function discardDraft(): void {
    dispatch(draftCleared());
    navigation.goBack();
  }

  async function sendOrder(): Promise<void> {
    if (isSiteMissing || discontinuedLines.length > 0) {
      setIsSubmitted(true);
      scrollView.current?.scrollTo({ y: 0 });
    } else if (await runAction(sendOrderDraft(selectedSite?.id ?? null))) {
      showToast(
        t(isOnline ? 'material.review.sent' : 'material.review.queued'),
      );
      navigation.popToTop();
      navigation.navigate('MyOrders');
    }
  }

  if (status !== 'loaded' || lines.length === 0) {
    return (
      <Screen title={t('material.review.title')}>
        <LoadState status={status} onRetry={onRefresh}>
          <EmptyState
            illustration="box"
            title={t('material.review.empty')}
            action={{
              label: t('material.chooseProducts'),
              onPress: openCatalogue,
            }}
          />
        </LoadState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('material.review.title')}
      headerAction={
        <IconButton
          icon={Trash}
          variant="surface"
          label={t('material.review.discard')}
          onPress={() => setIsDiscarding(true)}
        />
      }
      scrollViewRef={scrollView}
      footer={
        <Button
          icon={Send}
          label={t('material.review.send')}
          disabled={isLoading && !selectedSite}
          onPress={sendOrder}
        />
      }
    >
      {sites.length > 0 && (
        <DeliverySiteField
          sites={sites}
          selectedSite={selectedSite}
          error={
            isSubmitted && isSiteMissing
              ? t('material.review.siteRequired')
              : undefined
          }
        />
      )}
      {discontinuedLines.length > 0 && (
        <>
          <Notice
            tone={isSubmitted ? 'danger' : 'warning'}
            icon={TriangleAlert}
            message={t('material.review.removeDiscontinued')}
          />
          <ListGroup>
            {discontinuedLines.map(line => (
              <DiscontinuedRow key={line.productId} line={line} />
            ))}
          </ListGroup>
        </>
      )}
      {products.length > 0 && (
        <ListGroup>
          {products.map(product => (
            <ProductRow key={product.id} product={product} />
          ))}
        </ListGroup>
      )}
      <Button
        variant="text"
        icon={Plus}
        label={t('material.chooseProducts')}
        onPress={openCatalogue}
      />
      <ConfirmSheet
        destructive
        visible={isDiscarding}
        icon={Trash}
        title={t('material.review.discardTitle')}
        confirmLabel={t('material.review.discardConfirm')}
        onConfirm={discardDraft}
        onClose={() => setIsDiscarding(false)}
      />
    </Screen>
  );
}
