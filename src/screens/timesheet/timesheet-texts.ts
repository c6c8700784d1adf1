import type { TFunction } from 'i18next';
import type { CalendarDay } from '../../domain/calendar/absence-days';
import type { AbsenceType } from '../../domain/schemas/absence';
import {
  type EntryTimes,
  getEffectiveTimes,
} from '../../domain/working-time/net-time';
import type { Formats } from '../../i18n/formats';
import { getHolidayName } from '../../i18n/holiday-name';

export function formatEntryTimes(
  entry: EntryTimes,
  { formatTime, formatTimeRange }: Formats,
  t: TFunction,
): string {
  const { clockIn, clockOut } = getEffectiveTimes(entry);
  return clockOut === null
    ? t('timesheet.since', { time: formatTime(clockIn) })
    : formatTimeRange({ start: clockIn, end: clockOut });
}

/** Vacation and sickness on a day off count for nothing, so they are not marked. */
export function describeAbsence(
  { absenceType, holiday, isWorkWeekday }: CalendarDay,
  t: TFunction,
): { type: AbsenceType; label: string } | null {
  if (holiday) {
    return { type: 'holiday', label: getHolidayName(holiday, t) };
  }
  return absenceType && isWorkWeekday
    ? { type: absenceType, label: t(`absence.types.${absenceType}`) }
    : null;
}
