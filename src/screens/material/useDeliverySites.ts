import { isCancelled } from '../../domain/calendar/shift-plan';
import type { Site } from '../../domain/schemas/site';
import { sortByText } from '../../domain/sort-by-text';
import { getBerlinInterval } from '../../domain/time/berlin-time';
import { useAccount } from '../../hooks/useAccount';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useNow } from '../../hooks/useNow';
import { useQueries } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useToday';
import { listPlanQueries } from '../../redux/cache/employee-queries';
import { selectRunningEntry } from '../../redux/clock/clock-selectors';
import { getDeliverySitesQuery } from '../../redux/orders/order-queries';

interface DeliverySites {
  /** The sites of the user's plan, or all of the company's if the plan has none. */
  sites: Site[];
  /** The user's choice, else the site of the running entry, else that of the next shift. */
  selectedSite: Site | undefined;
  isLoading: boolean;
}

export function useDeliverySites(): DeliverySites {
  const account = useAccount();
  const now = useNow();
  const chosenSiteId = useAppSelector(state => state.orderDraft.siteId);
  const runningSiteId = useAppSelector(
    state => selectRunningEntry(state)?.siteId,
  );
  const plan = useQueries(listPlanQueries(account, useToday()));
  const shifts = plan.documents
    .filter(shift => !isCancelled(shift))
    .map(shift => ({ siteId: shift.siteId, ...getBerlinInterval(shift) }))
    .sort((left, right) => left.start - right.start);
  const nextSiteId = shifts.find(({ end }) => end > now)?.siteId;

  const preferredSiteIds = [chosenSiteId, runningSiteId, nextSiteId].filter(
    id => typeof id === 'string',
  );
  const siteIds = new Set([
    ...preferredSiteIds,
    ...shifts.map(({ siteId }) => siteId),
  ]);
  const { documents: sites, status } = useQueries<'sites'>(
    plan.status === 'loaded' && shifts.length === 0
      ? [getDeliverySitesQuery(account.companyId)]
      : [...siteIds].map(id => ({ collection: 'sites', id })),
  );

  return {
    sites: sortByText(sites, site => site.name),
    selectedSite: sites.find(site => site.id === preferredSiteIds[0]),
    isLoading: plan.status === 'loading' || status === 'loading',
  };
}
