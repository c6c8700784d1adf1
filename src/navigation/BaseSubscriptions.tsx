import { listTodayShifts } from '../domain/calendar/shift-plan';
import { getYear } from '../domain/time/calendar-date';
import { useAppSelector } from '../hooks/useAppSelector';
import { useNow } from '../hooks/useNow';
import { useQueries, useSubscriptions } from '../hooks/useQuery';
import { useToday } from '../hooks/useToday';
import {
  getAbsencesQuery,
  getRecentEntriesQuery,
  getTaskChecksQuery,
  listPlanQueries,
} from '../redux/cache/employee-queries';
import { selectRunningEntry } from '../redux/clock/clock-selectors';
import { getShiftReportsQuery } from '../redux/reports/report-queries';
import type { Account } from '../redux/session/session-format';

/** Keeps in the cache what the next 14 days need without signal, whichever screen is open. */
export function BaseSubscriptions({ account }: { account: Account }): null {
  const today = useToday();
  const now = useNow();
  const runningEntry = useAppSelector(selectRunningEntry);
  const { documents: shifts } = useQueries(listPlanQueries(account, today));
  const siteIds = new Set([
    ...shifts.map(({ siteId }) => siteId),
    ...(runningEntry?.siteId ? [runningEntry.siteId] : []),
  ]);

  const todayShifts = listTodayShifts(shifts, now);

  useSubscriptions([
    { collection: 'users', id: account.userId },
    { collection: 'companies', id: account.companyId },
    getRecentEntriesQuery(account),
    getAbsencesQuery(account, getYear(today)),
    ...[...siteIds].map(id => ({ collection: 'sites' as const, id })),
    ...todayShifts.map(shift => getTaskChecksQuery(account, shift.id)),
    // End warns about a missing after photo.
    ...todayShifts
      .filter(shift => shift.isSpecialCleaning)
      .map(shift => getShiftReportsQuery(account, shift.id)),
  ]);
  return null;
}
