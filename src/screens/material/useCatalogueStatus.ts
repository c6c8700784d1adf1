import { useAccount } from '../../hooks/useAccount';
import { useQueryStatus } from '../../hooks/useQuery';
import type { QueryStatus } from '../../redux/cache/cache-selectors';
import { getProductsQuery } from '../../redux/products/product-queries';

/** Keeps the cached catalogue current. The product selectors read it. */
export function useCatalogueStatus(): QueryStatus {
  return useQueryStatus([getProductsQuery(useAccount().companyId)]);
}
