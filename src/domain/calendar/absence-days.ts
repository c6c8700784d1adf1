import type { Absence, AbsenceType } from '../schemas/absence';
import {
  type DateRange,
  getIsoWeekday,
  isDateInRange,
  listDates,
} from '../time/calendar-date';
import { getHolidaysByDate, type Holiday, type WorkCalendar } from './holidays';

const TYPES_BY_RANK: readonly AbsenceType[] = ['holiday', 'sick', 'vacation'];

export interface CalendarDay {
  date: string;
  isWorkWeekday: boolean;
  holiday: Holiday | null;
  /** The highest-ranking reason not to work on this date, also on a day off. */
  absenceType: AbsenceType | null;
}

export type AbsenceTotals = Record<AbsenceType, number>;

/** A sick note counts at once; any other absence counts once approved. */
export function isAbsenceEffective({ type, status }: Absence): boolean {
  return status === 'approved' || (type === 'sick' && status === 'requested');
}

/** Whether one of `absences` keeps its user from working on `date`. A public holiday does not. */
export function isAbsentOn(
  absences: readonly Absence[],
  date: string,
): boolean {
  return absences.some(
    absence => isAbsenceEffective(absence) && isDateInRange(date, absence),
  );
}

export function listCalendarDays(
  calendar: WorkCalendar,
  absences: readonly Absence[],
  range: DateRange,
): CalendarDay[] {
  const holidays = getHolidaysByDate(calendar, range);
  return listDates(range).map(date => {
    const holiday = holidays.get(date) ?? null;
    const rankedType = TYPES_BY_RANK.find(type =>
      isAbsentOn(
        absences.filter(absence => absence.type === type),
        date,
      ),
    );
    return {
      date,
      isWorkWeekday: calendar.user.workWeekdays.includes(getIsoWeekday(date)),
      holiday,
      absenceType: holiday ? 'holiday' : (rankedType ?? null),
    };
  });
}

export function countAbsenceDays(days: readonly CalendarDay[]): AbsenceTotals {
  const totals: AbsenceTotals = { vacation: 0, sick: 0, holiday: 0 };
  for (const { isWorkWeekday, absenceType } of days) {
    if (isWorkWeekday && absenceType) {
      totals[absenceType] += 1;
    }
  }
  return totals;
}

/** Counts the user's work weekdays in `range` that are no public holiday. */
export function countWorkingDays(
  calendar: WorkCalendar,
  range: DateRange,
): number {
  return listCalendarDays(calendar, [], range).filter(
    day => day.isWorkWeekday && !day.holiday,
  ).length;
}
