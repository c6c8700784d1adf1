import type { ListQueryOf } from '../../domain/query';
import { type Employee, getEmployeeFilters } from '../cache/employee-queries';

const MAX_SITE_COUNT = 300;

export function getRecentOrdersQuery(
  employee: Employee,
  limit: number,
): ListQueryOf<'orders'> {
  return {
    collection: 'orders',
    where: getEmployeeFilters(employee),
    orderBy: ['createdAt', 'desc'],
    limit,
  };
}

/** For a user whose plan names no site. */
export function getDeliverySitesQuery(companyId: string): ListQueryOf<'sites'> {
  return {
    collection: 'sites',
    where: [['companyId', '==', companyId]],
    limit: MAX_SITE_COUNT,
  };
}
