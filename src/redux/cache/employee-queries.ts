import type { ListQueryOf } from '../../domain/query';
import type { Identity } from '../../domain/schemas/user';
import {
  addDays,
  type DateRange,
  getWeekRange,
  getYearRange,
} from '../../domain/time/calendar-date';

/** The signed-in user, or the employee whom the office looks at. */
export type Employee = Pick<Identity, 'companyId' | 'userId'>;

const PLAN_AHEAD_DAYS = 14;
const RECENT_ENTRY_COUNT = 20;

export function getEmployeeFilters({
  companyId,
  userId,
}: Employee): [['companyId', '==', string], ['userId', '==', string]] {
  return [
    ['companyId', '==', companyId],
    ['userId', '==', userId],
  ];
}

export function getShiftsQuery(
  employee: Employee,
  { from, to }: DateRange,
): ListQueryOf<'shifts'> {
  return {
    collection: 'shifts',
    where: [
      ...getEmployeeFilters(employee),
      ['date', '>=', from],
      ['date', '<=', to],
    ],
  };
}

/**
 * Covers yesterday, for a shift across midnight, and the next 14 days. Whole weeks keep their query
 * keys from day to day, so the plan still counts as loaded after a night without signal.
 */
export function listPlanQueries(
  employee: Employee,
  today: string,
): ListQueryOf<'shifts'>[] {
  const queries = [];
  const lastDate = addDays(today, PLAN_AHEAD_DAYS);
  for (
    let monday = getWeekRange(addDays(today, -1)).from;
    monday <= lastDate;
    monday = addDays(monday, 7)
  ) {
    queries.push(getShiftsQuery(employee, getWeekRange(monday)));
  }
  return queries;
}

export function getEntriesQuery(
  employee: Employee,
  { from, to }: DateRange,
): ListQueryOf<'timeEntries'> {
  return {
    collection: 'timeEntries',
    where: [
      ...getEmployeeFilters(employee),
      ['date', '>=', from],
      ['date', '<=', to],
    ],
  };
}

/** Has no date bound, so that it finds a running entry of any age. */
export function getRecentEntriesQuery(
  employee: Employee,
): ListQueryOf<'timeEntries'> {
  return {
    collection: 'timeEntries',
    where: getEmployeeFilters(employee),
    orderBy: ['clockIn', 'desc'],
    limit: RECENT_ENTRY_COUNT,
  };
}

export function getTaskChecksQuery(
  employee: Employee,
  shiftId: string,
): ListQueryOf<'taskChecks'> {
  return {
    collection: 'taskChecks',
    where: [...getEmployeeFilters(employee), ['shiftId', '==', shiftId]],
  };
}

/** The absences that end in `year` or later. */
export function getAbsencesQuery(
  employee: Employee,
  year: number,
): ListQueryOf<'absences'> {
  return {
    collection: 'absences',
    where: [
      ...getEmployeeFilters(employee),
      ['to', '>=', getYearRange(year).from],
    ],
  };
}
