import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Package from 'lucide-react-native/icons/package';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppRefreshControl } from '../../components/AppRefreshControl';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { ListGroupCell } from '../../components/ListGroupCell';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import type { Product } from '../../domain/schemas/product';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRefresh } from '../../hooks/useRefresh';
import {
  selectProducts,
  selectProductSearch,
} from '../../redux/products/product-selectors';
import { SCREEN_MARGIN, spacing } from '../../themes/tokens';
import { HowWeWorkCard } from './HowWeWorkCard';
import { ProductRow } from './ProductRow';
import { ReviewOrderButton } from './ReviewOrderButton';
import { useCatalogueStatus } from './useCatalogueStatus';

export function MaterialScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refresh = useRefresh();
  const status = useCatalogueStatus();
  const hasProducts = useAppSelector(state => selectProducts(state).length > 0);
  const hasDraft = useAppSelector(state => state.orderDraft.lines.length > 0);
  const searchProducts = useAppSelector(selectProductSearch);
  const [searchText, setSearchText] = useState('');
  const products = useMemo(
    () => searchProducts(searchText),
    [searchProducts, searchText],
  );
  const list = useRef<FlashListRef<Product>>(null);

  function changeSearchText(text: string): void {
    setSearchText(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const emptyState = hasProducts ? (
    <EmptyState
      illustration="search"
      size="compact"
      title={t('material.noMatch.title')}
      message={t('material.noMatch.message')}
    />
  ) : (
    <LoadState status={status} onRetry={refresh.onRefresh}>
      <EmptyState
        illustration="box"
        title={t('material.empty.title')}
        message={t('material.empty.message')}
      />
    </LoadState>
  );

  return (
    <Screen
      title={t('common.tabs.material')}
      headerAction={
        <Button
          variant="surface"
          size="medium"
          icon={Package}
          label={t('material.orders.title')}
          onPress={() => navigation.navigate('MyOrders')}
        />
      }
      scrollable={false}
      padded={false}
      footer={hasDraft && <ReviewOrderButton />}
    >
      {hasProducts && (
        <View style={styles.search}>
          <SearchField
            label={t('material.search')}
            value={searchText}
            onChangeText={changeSearchText}
          />
        </View>
      )}
      <FlashList
        ref={list}
        data={products}
        keyExtractor={product => product.id}
        renderItem={({ item, index }) => (
          <ListGroupCell
            isFirst={index === 0}
            isLast={index === products.length - 1}
          >
            <ProductRow product={item} />
          </ListGroupCell>
        )}
        ListHeaderComponent={
          hasProducts && searchText !== '' ? null : <HowWeWorkCard />
        }
        ListEmptyComponent={emptyState}
        // A new search result must start at its first row.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={<AppRefreshControl {...refresh} />}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xxl },
});
