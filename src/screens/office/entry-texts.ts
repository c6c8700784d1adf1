import type { TFunction } from 'i18next';
import type { TimeEntry } from '../../domain/schemas/time-entry';
import { getEffectiveTimes } from '../../domain/working-time/net-time';
import type { Formats } from '../../i18n/formats';

const METERS_PER_KILOMETER = 1000;

/** "820 m" or "1,4 km" */
export function formatDistance(
  distanceMeters: number,
  t: TFunction,
  language: string,
): string {
  const wholeMeters = Math.round(distanceMeters);
  if (wholeMeters < METERS_PER_KILOMETER) {
    return t('office.entry.meters', { number: wholeMeters });
  }
  return t('office.entry.kilometers', {
    number: (wholeMeters / METERS_PER_KILOMETER).toLocaleString(language, {
      maximumFractionDigits: 1,
    }),
  });
}

/** "08:00 – 12:00", or "Since 08:00" for an entry without an end. */
export function formatEntryTimes(
  entry: TimeEntry,
  t: TFunction,
  { formatTime, formatTimeRange }: Formats,
): string {
  const { clockIn, clockOut } = getEffectiveTimes(entry);
  return clockOut === null
    ? t('timesheet.since', { time: formatTime(clockIn) })
    : formatTimeRange({ start: clockIn, end: clockOut });
}
