import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import { WrapRow } from '../../components/WrapRow';
import { PRODUCT_SHEET_FIELDS } from '../../domain/catalogue';
import { getQuantity } from '../../domain/order-draft';
import type { Product } from '../../domain/schemas/product';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRefresh } from '../../hooks/useRefresh';
import { draftLineChanged } from '../../redux/orders/order-draft-slice';
import { selectProductsById } from '../../redux/products/product-selectors';
import type { StackScreenProps } from '../routes';
import { ProductImage } from './ProductImage';
import { QuantityStepper } from './QuantityStepper';
import { ReviewOrderButton } from './ReviewOrderButton';
import { useCatalogueStatus } from './useCatalogueStatus';

/** The picture must leave the safety data sheet in view on a small phone. */
const IMAGE_HEIGHT_RATIO = 0.2;

const SHEET_APPEARANCES = {
  safetySheetPath: { icon: TriangleAlert, tone: 'warning' },
  instructionPath: { icon: ClipboardList, tone: 'info' },
  productSheetPath: { icon: FileText, tone: 'neutral' },
} as const;

export function ProductScreen({
  navigation,
  route,
}: StackScreenProps<'Product'>): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { onRefresh } = useRefresh();
  const status = useCatalogueStatus();
  const product = useAppSelector(
    state => selectProductsById(state)[route.params.productId],
  );

  if (!product) {
    return (
      <Screen title={t('material.product.title')}>
        <LoadState status={status} onRetry={onRefresh}>
          <EmptyState
            illustration="box"
            title={t('material.product.discontinued')}
            action={{ label: t('common.back'), onPress: navigation.goBack }}
          />
        </LoadState>
      </Screen>
    );
  }

  const sheets = PRODUCT_SHEET_FIELDS.flatMap(field => {
    const mediaKey = product[field];
    return mediaKey
      ? [{ field, mediaKey, title: t(`material.sheets.${field}`) }]
      : [];
  });
  return (
    <Screen
      title={t('material.product.title')}
      footer={<OrderControls product={product} />}
    >
      <Card style={styles.head}>
        <ProductImage
          imagePath={product.imagePath}
          size={Math.round(height * IMAGE_HEIGHT_RATIO)}
        />
        <View style={styles.texts}>
          <AppText role="heading" variant="headline" align="center">
            {product.name}
          </AppText>
          <AppText color="textMuted" align="center">
            {product.unit}
          </AppText>
        </View>
      </Card>
      {sheets.length > 0 && (
        <ListGroup>
          {sheets.map(({ field, mediaKey, title }) => (
            <ListRow
              key={field}
              {...SHEET_APPEARANCES[field]}
              title={title}
              onPress={() =>
                navigation.navigate('ProductSheet', { mediaKey, title })
              }
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}

function OrderControls({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isInDraft = useAppSelector(
    state => getQuantity(state.orderDraft.lines, product.id) > 0,
  );

  if (!isInDraft) {
    return (
      <Button
        icon={Plus}
        label={t('material.product.add')}
        onPress={() =>
          dispatch(
            draftLineChanged({
              productId: product.id,
              productName: product.name,
              qty: 1,
            }),
          )
        }
      />
    );
  }
  return (
    <>
      <WrapRow spread>
        <AppText weight="medium">{t('material.product.quantity')}</AppText>
        <QuantityStepper product={product} />
      </WrapRow>
      <ReviewOrderButton />
    </>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center' },
  texts: { alignSelf: 'stretch' },
});
