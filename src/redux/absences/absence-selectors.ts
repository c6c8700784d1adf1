import { isAbsentOn } from '../../domain/calendar/absence-days';
import { selectOwnAbsences } from '../clock/clock-selectors';
import { selectSyncState } from '../queue/queue-selectors';
import type { RootState } from '../types';

/** A sick note whose photo alone is still queued has reached the office, and has `receivedAt`. */
export function selectHasUnsentSickNote(state: RootState): boolean {
  return selectOwnAbsences(state).some(
    ({ id, type, status, receivedAt }) =>
      type === 'sick' &&
      status === 'requested' &&
      receivedAt === null &&
      ['local', 'failed'].includes(selectSyncState(state, 'absences', id)),
  );
}

export function selectIsReportedSick(state: RootState, date: string): boolean {
  return isAbsentOn(
    selectOwnAbsences(state).filter(({ type }) => type === 'sick'),
    date,
  );
}

export function selectOpenVacationRequestCount(state: RootState): number {
  return selectOwnAbsences(state).filter(
    ({ type, status }) => type === 'vacation' && status === 'requested',
  ).length;
}
