import { useMemo } from 'react';
import {
  type Candidate,
  getOverlapRange,
  listCandidates,
} from '../../domain/dispatch/availability';
import type { Shift } from '../../domain/schemas/shift';
import { listDates } from '../../domain/time/calendar-date';
import { useQueries, useQuery } from '../../hooks/useQuery';
import {
  combineStatuses,
  type QueryStatus,
} from '../../redux/cache/cache-selectors';
import { getDayShiftsQuery } from '../../redux/dispatch/dispatch-queries';
import {
  getActiveUsersQuery,
  getCompanyAbsencesQuery,
} from '../../redux/office/office-queries';

/** `candidates` is empty until everything is loaded, because a missing shift would read "free". */
export function useCandidates(shift: Shift): {
  candidates: Candidate[];
  status: QueryStatus;
} {
  const { companyId, date } = shift;
  const users = useQuery(getActiveUsersQuery(companyId));
  const shifts = useQueries(
    listDates(getOverlapRange(shift)).map(day =>
      getDayShiftsQuery(companyId, day),
    ),
  );
  const absences = useQuery(
    getCompanyAbsencesQuery(companyId, { from: date, to: date }),
  );
  const status = combineStatuses([
    users.status,
    shifts.status,
    absences.status,
  ]);

  const candidates = useMemo(
    () =>
      status === 'loaded'
        ? listCandidates(shift, {
            users: users.documents,
            shifts: shifts.documents,
            absences: absences.documents,
          })
        : [],
    [absences.documents, shift, shifts.documents, status, users.documents],
  );
  return { candidates, status };
}
