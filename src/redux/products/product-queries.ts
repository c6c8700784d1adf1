import type { ListQueryOf } from '../../domain/query';

const MAX_PRODUCT_COUNT = 4000;

/** The whole catalogue, because the search runs on the device. Unordered: Firestore misplaces accented names. */
export function getProductsQuery(companyId: string): ListQueryOf<'products'> {
  return {
    collection: 'products',
    where: [['companyId', '==', companyId]],
    limit: MAX_PRODUCT_COUNT,
  };
}
