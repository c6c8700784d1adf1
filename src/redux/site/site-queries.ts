import type { ListQueryOf } from '../../domain/query';
import type { Shift } from '../../domain/schemas/shift';
import { getTaskChecksQuery } from '../cache/employee-queries';

/** Selects the checks of the shift's assignee, so it is empty for an unassigned shift. */
export function listShiftCheckQueries({
  id,
  companyId,
  userId,
}: Shift): ListQueryOf<'taskChecks'>[] {
  return userId === null ? [] : [getTaskChecksQuery({ companyId, userId }, id)];
}
