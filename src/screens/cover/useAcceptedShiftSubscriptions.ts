import { getCoverState } from '../../domain/dispatch/cover-state';
import { hasShiftEnded } from '../../domain/calendar/shift-plan';
import { getBerlinDate } from '../../domain/time/berlin-time';
import { getWeekRange } from '../../domain/time/calendar-date';
import { useAccount } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { useQuery, useSubscriptions } from '../../hooks/useQuery';
import { getShiftsQuery } from '../../redux/cache/employee-queries';
import { getCurrentCoverRequestsQuery } from '../../redux/cover/cover-queries';

/** Keeps each accepted shift and its site in the cache, also beyond the 14 days of the base subscriptions. */
export function useAcceptedShiftSubscriptions(): void {
  const account = useAccount();
  const now = useNow();
  const { documents: requests } = useQuery(
    getCurrentCoverRequestsQuery(account, getBerlinDate(now)),
  );
  useSubscriptions(
    requests
      .filter(
        request =>
          getCoverState(request, account.userId, now) === 'accepted' &&
          !hasShiftEnded(request, now),
      )
      .flatMap(({ date, siteId }) => [
        // The rules would end a subscription by id once the office reassigns the shift.
        getShiftsQuery(account, getWeekRange(date)),
        { collection: 'sites' as const, id: siteId },
      ]),
  );
}
