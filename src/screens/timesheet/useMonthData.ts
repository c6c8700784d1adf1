import { useMemo } from 'react';
import type { Shift } from '../../domain/schemas/shift';
import { getMonthRange } from '../../domain/time/calendar-date';
import {
  listExpectedShifts,
  listMissingShifts,
} from '../../domain/working-time/missing-shifts';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { type TimesheetResult, useTimesheet } from '../../hooks/useTimesheet';
import {
  type Employee,
  getShiftsQuery,
} from '../../redux/cache/employee-queries';

interface MonthData extends TimesheetResult {
  /** Empty until the plan is loaded. The worked time does not wait for it. */
  expectedShifts: Shift[];
  missingShifts: Shift[];
}

/** The timesheet of `month`, compared with the plan. */
export function useMonthData(employee: Employee, month: string): MonthData {
  const now = useNow();
  const result = useTimesheet(employee, month);
  const { entries, absences } = result;
  const { documents: shifts, status: shiftStatus } = useQuery(
    getShiftsQuery(employee, getMonthRange(month)),
  );
  const plan = useMemo(() => {
    const expectedShifts =
      shiftStatus === 'loaded' ? listExpectedShifts(shifts, absences) : [];
    return {
      expectedShifts,
      missingShifts: listMissingShifts(expectedShifts, entries, now),
    };
  }, [absences, entries, now, shiftStatus, shifts]);
  return { ...result, ...plan };
}
