import {
  type Availability,
  getAvailability,
  getOverlapRange,
} from '../../domain/dispatch/availability';
import type { CoverRequest } from '../../domain/schemas/cover-request';
import { getWeekRange, listDates } from '../../domain/time/calendar-date';
import { useAccount } from '../../hooks/useAccount';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useQueries } from '../../hooks/useQuery';
import { getShiftsQuery } from '../../redux/cache/employee-queries';
import { selectOwnAbsences } from '../../redux/clock/clock-selectors';

/** Returns `null` until the user's plan around the request's date is on the device. */
export function useOwnAvailability(request: CoverRequest): Availability | null {
  const account = useAccount();
  const absences = useAppSelector(selectOwnAbsences);
  // Whole weeks share their keys with the plan, which is usually cached.
  const { documents: shifts, status } = useQueries(
    listDates(getOverlapRange(request)).map(date =>
      getShiftsQuery(account, getWeekRange(date)),
    ),
  );
  return status === 'loaded'
    ? getAvailability({ ...request, id: request.shiftId }, shifts, absences)
    : null;
}
