import { compareShifts, hasShiftEnded } from '../calendar/shift-plan';
import type { CoverRequest } from '../schemas/cover-request';

/** A request as one recipient sees it. `covered` means that a colleague has accepted. */
export type CoverState =
  'open' | 'declined' | 'accepted' | 'covered' | 'withdrawn' | 'ended';

export function getCoverState(
  request: CoverRequest,
  userId: string,
  now: number,
): CoverState {
  if (request.status === 'filled') {
    return request.acceptedBy === userId ? 'accepted' : 'covered';
  }
  if (request.status === 'withdrawn') {
    return 'withdrawn';
  }
  if (hasShiftEnded(request, now)) {
    return 'ended';
  }
  return request.declinedBy.includes(userId) ? 'declined' : 'open';
}

/** Lists the requests that await an answer of `userId`, in order of start. */
export function listUnansweredRequests(
  requests: readonly CoverRequest[],
  userId: string,
  now: number,
): CoverRequest[] {
  return requests
    .filter(request => getCoverState(request, userId, now) === 'open')
    .sort(compareShifts);
}
