import { isAbsentOn } from '../../domain/calendar/absence-days';
import type { Absence } from '../../domain/schemas/absence';
import { selectOwnAbsences } from '../clock/clock-selectors';
import { getRecordKey } from '../queue/queue-format';
import { selectQueuedRecord } from '../queue/queue-selectors';
import type { RootState } from '../types';

/** Whether the request has yet to reach the office. Its photo alone may follow later. */
export function selectIsAbsenceUnsent(
  state: RootState,
  { id, status, receivedAt }: Absence,
): boolean {
  return (
    status === 'requested' &&
    receivedAt === null &&
    selectQueuedRecord(state, getRecordKey('absences', id)) !== undefined
  );
}

export function selectHasUnsentSickNote(state: RootState): boolean {
  return selectOwnAbsences(state).some(
    absence => absence.type === 'sick' && selectIsAbsenceUnsent(state, absence),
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
