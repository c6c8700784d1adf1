import type { Absence } from '../schemas/absence';
import { getBerlinDate } from '../time/berlin-time';
import {
  countDaysBetween,
  type DateRange,
  doRangesOverlap,
} from '../time/calendar-date';

export const MAX_SICK_NOTE_BACKDATING_DAYS = 3;
export const MAX_ABSENCE_DAY_COUNT = 366;

type AbsenceRequest = Pick<Absence, 'type' | 'from' | 'to'>;

export function findRangeError({
  from,
  to,
}: DateRange): 'end_before_start' | 'too_long' | null {
  if (to < from) {
    return 'end_before_start';
  }
  return countDaysBetween(from, to) >= MAX_ABSENCE_DAY_COUNT
    ? 'too_long'
    : null;
}

/** Applies to an employee's own request. The office may record any start date. */
export function startsTooEarly(
  { type, from }: AbsenceRequest,
  recordedAt: number,
): boolean {
  const daysBack = countDaysBetween(from, getBerlinDate(recordedAt));
  return daysBack > (type === 'sick' ? MAX_SICK_NOTE_BACKDATING_DAYS : 0);
}

export function findOverlappingAbsence(
  request: AbsenceRequest,
  absences: readonly Absence[],
): Absence | undefined {
  return absences.find(
    absence =>
      absence.type === request.type &&
      (absence.status === 'requested' || absence.status === 'approved') &&
      doRangesOverlap(absence, request),
  );
}
