import { useMemo } from 'react';
import {
  listDayOverviews,
  type ShiftOverview,
} from '../../domain/dispatch/day-overview';
import { getBerlinDate } from '../../domain/time/berlin-time';
import { addDays, listDates } from '../../domain/time/calendar-date';
import { useAccount } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { useQueries, useQuery } from '../../hooks/useQuery';
import {
  combineStatuses,
  type QueryStatus,
} from '../../redux/cache/cache-selectors';
import {
  getDayEntriesQuery,
  getDayShiftsQuery,
} from '../../redux/dispatch/dispatch-queries';
import { getCompanyAbsencesQuery } from '../../redux/office/office-queries';

/** `overviews` is empty until everything is loaded, because a missing entry would read "not started". */
export function useDayOverviews(date: string): {
  overviews: ShiftOverview[];
  status: QueryStatus;
} {
  const { companyId } = useAccount();
  const now = useNow();
  const previousDate = addDays(date, -1);
  const shiftRange = {
    from: date === getBerlinDate(now) ? previousDate : date,
    to: date,
  };
  const shifts = useQueries(
    listDates(shiftRange).map(day => getDayShiftsQuery(companyId, day)),
  );
  // An entry has the date of its clock-in, which around midnight differs from its shift's.
  const entries = useQueries(
    [previousDate, date, addDays(date, 1)].map(day =>
      getDayEntriesQuery(companyId, day),
    ),
  );
  const absences = useQuery(getCompanyAbsencesQuery(companyId, shiftRange));
  const status = combineStatuses([
    shifts.status,
    entries.status,
    absences.status,
  ]);

  const overviews = useMemo(
    () =>
      status === 'loaded'
        ? listDayOverviews(
            date,
            shifts.documents,
            { entries: entries.documents, absences: absences.documents },
            now,
          )
        : [],
    [
      absences.documents,
      date,
      entries.documents,
      now,
      shifts.documents,
      status,
    ],
  );
  return { overviews, status };
}
