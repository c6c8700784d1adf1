import type { ListQueryOf } from '../../domain/query';
import type { Identity } from '../../domain/schemas/user';
import { type Employee, getEmployeeFilters } from '../cache/employee-queries';

const MAX_SHIFT_REPORT_COUNT = 200;

/** The office reads the reports of every user on the shift; an employee may read only their own. Unordered. */
export function getShiftReportsQuery(
  reader: Identity,
  shiftId: string,
): ListQueryOf<'reports'> {
  const readerFilters: ListQueryOf<'reports'>['where'] =
    reader.role === 'office'
      ? [['companyId', '==', reader.companyId]]
      : getEmployeeFilters(reader);
  return {
    collection: 'reports',
    where: [...readerFilters, ['shiftId', '==', shiftId]],
    limit: MAX_SHIFT_REPORT_COUNT,
  };
}

export function getRecentReportsQuery(
  employee: Employee,
  limit: number,
): ListQueryOf<'reports'> {
  return {
    collection: 'reports',
    where: getEmployeeFilters(employee),
    orderBy: ['takenAt', 'desc'],
    limit,
  };
}
