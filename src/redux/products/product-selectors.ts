import { createSelector } from '@reduxjs/toolkit';
import { listSafetySheetKeys } from '../../domain/catalogue';
import { getQueryKey } from '../../domain/query';
import { createSearch } from '../../domain/search';
import { sortByText } from '../../domain/sort-by-text';
import type { DocumentsById } from '../cache/cache-format';
import { selectDocumentsById } from '../cache/cache-selectors';
import type { RootState } from '../types';
import { getProductsQuery } from './product-queries';

export function selectProductsById(
  state: RootState,
): DocumentsById<'products'> {
  return selectDocumentsById(state, 'products');
}

/** The cached catalogue, by name. */
export const selectProducts = createSelector(
  [selectProductsById],
  productsById =>
    sortByText(
      Object.values(productsById),
      ({ name, unit }) => `${name} ${unit}`,
    ),
);

export const selectProductSearch = createSelector([selectProducts], products =>
  createSearch(products, ({ name, unit }) => `${name} ${unit}`),
);

export const selectSafetySheetKeys = createSelector(
  [selectProductsById],
  productsById => listSafetySheetKeys(Object.values(productsById)),
);

/** The device time of the last snapshot of the catalogue, or `null` if there was none. */
export function selectCatalogueLoadedAt(
  state: RootState,
  companyId: string,
): number | null {
  return (
    state.cache.queries[getQueryKey(getProductsQuery(companyId))]?.loadedAt ??
    null
  );
}
