import {
  getBerlinDate,
  getBerlinTimeOfDay,
} from '../src/domain/time/berlin-time';

const weekdayFormat = new Intl.DateTimeFormat('de-DE', {
  weekday: 'short',
  timeZone: 'UTC',
});
const monthFormat = new Intl.DateTimeFormat('de-DE', {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

/** `2027-01-13` becomes `13.01.2027`. */
export function formatDate(date: string): string {
  return date.split('-').reverse().join('.');
}

/** `2027-01-13` becomes `Mi 13.01.`. */
export function formatShortDate(date: string): string {
  return `${weekdayFormat.format(new Date(date))} ${formatDate(date).slice(0, 6)}`;
}

export function formatMonth(month: string): string {
  return monthFormat.format(new Date(`${month}-01`));
}

export function formatInstant(instant: number): string {
  return `${formatDate(getBerlinDate(instant))} ${getBerlinTimeOfDay(instant)}`;
}

/** 390 becomes `6:30`. */
export function formatDuration(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}
