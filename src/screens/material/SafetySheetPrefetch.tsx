import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { isCatalogueStale } from '../../domain/catalogue';
import { SECOND_MS } from '../../domain/time/units';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useClockValue } from '../../hooks/useClockValue';
import { useSubscriptions } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { prefetchMedia } from '../../redux/media/media-thunks';
import { getProductsQuery } from '../../redux/products/product-queries';
import {
  selectCatalogueLoadedAt,
  selectSafetySheetKeys,
} from '../../redux/products/product-selectors';
import { selectAccount } from '../../redux/session/session-selectors';

/** Keeps the catalogue from competing with the plan and with Start. */
export const CATALOGUE_REFRESH_DELAY_MS = 15 * SECOND_MS;
const CHECK_INTERVAL_MS = 3 * SECOND_MS;

/** Subscribes to the catalogue only until its next snapshot, at most once a day, since each costs one read per product. */
function useDailyCatalogueRefresh(): void {
  const { clock } = useServices();
  const [mountedAtMs] = useState(() => clock.getMonotonicMs());
  const companyId = useAppSelector(state => selectAccount(state)?.companyId);
  const loadedAt = useAppSelector(state =>
    companyId ? selectCatalogueLoadedAt(state, companyId) : null,
  );
  const isDue = useClockValue(
    now =>
      isCatalogueStale(loadedAt, now) &&
      clock.getMonotonicMs() - mountedAtMs >= CATALOGUE_REFRESH_DELAY_MS,
    CHECK_INTERVAL_MS,
  );
  useSubscriptions(companyId && isDue ? [getProductsQuery(companyId)] : []);
}

/** Keeps the safety data sheets and operating instructions of the cached catalogue on the device. */
export function SafetySheetPrefetch(): null {
  const dispatch = useAppDispatch();
  const keys = useAppSelector(selectSafetySheetKeys, shallowEqual);
  useDailyCatalogueRefresh();
  useEffect(() => dispatch(prefetchMedia(keys)), [dispatch, keys]);
  return null;
}
