import moment from 'moment';
import type { Language } from '../domain/schemas/language';
import { getBerlinDate, getBerlinTimeOfDay } from '../domain/time/berlin-time';
import {
  countDaysBetween,
  getMonth,
  getYear,
  type DateRange,
} from '../domain/time/calendar-date';
import { MINUTE_MS, SECOND_MS } from '../domain/time/units';
import { DATE_PATTERNS, type DatePatterns } from './date-patterns';
import './moment-locales';
import { getTranslator } from './translator';

export interface TimerParts {
  /** "2:41" */
  hoursAndMinutes: string;
  /** ":07" */
  seconds: string;
}

/** A date is `YYYY-MM-DD`, a month `YYYY-MM`, and an instant epoch milliseconds, shown in Berlin time. */
export interface Formats {
  /** "Mittwoch, 13. Januar" */
  formatLongDate(date: string): string;
  /** "Sa, 9. Jan." */
  formatShortDate(date: string): string;
  /** "13. Januar" */
  formatDayAndMonth(date: string): string;
  /** "13. Januar 2027" */
  formatDateWithYear(date: string): string;
  /** "11. – 17. Januar"; the years appear only where they differ. */
  formatDateRange(range: DateRange): string;
  /** "Januar 2027" */
  formatMonthTitle(month: string): string;
  /** "Januar" */
  formatMonthName(month: string): string;
  /** "Mi" */
  formatShortWeekday(date: string): string;
  /** "Mittwoch" */
  formatLongWeekday(date: string): string;
  /** "Heute", "Morgen" or "Gestern", else the short date. */
  formatRelativeDay(date: string, today: string): string;
  /** "05:58" */
  formatTime(instant: number): string;
  /** "06:00 – 10:00"; each end is an instant or `HH:mm`. */
  formatTimeRange(range: {
    start: number | string;
    end: number | string;
  }): string;
  /** "Sa, 9. Jan., 05:58" */
  formatDateTime(instant: number): string;
  /** "6:30" */
  formatDuration(minutes: number): string;
  /** "6:30 Std." */
  formatHours(minutes: number): string;
  /** "15 Min." */
  formatMinutes(minutes: number): string;
  formatTimerParts(elapsedMs: number): TimerParts;
}

const RELATIVE_DAY_KEYS = new Map<
  number,
  `common.${'yesterday' | 'today' | 'tomorrow'}`
>([
  [-1, 'common.yesterday'],
  [0, 'common.today'],
  [1, 'common.tomorrow'],
]);

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function formatDuration(minutes: number): string {
  const sign = minutes < 0 ? '−' : '';
  const wholeMinutes = Math.floor(Math.abs(minutes));
  return `${sign}${Math.floor(wholeMinutes / 60)}:${padToTwoDigits(wholeMinutes % 60)}`;
}

function formatTimerParts(elapsedMs: number): TimerParts {
  const clampedMs = Math.max(0, elapsedMs);
  return {
    hoursAndMinutes: formatDuration(clampedMs / MINUTE_MS),
    seconds: `:${padToTwoDigits(Math.floor((clampedMs % MINUTE_MS) / SECOND_MS))}`,
  };
}

function formatTimeOfDay(time: number | string): string {
  return typeof time === 'number' ? getBerlinTimeOfDay(time) : time;
}

export function createFormats(language: Language): Formats {
  const { t } = getTranslator(language);

  function formatDate(date: string, patternName: keyof DatePatterns): string {
    const text = moment
      .utc(date)
      .locale(language)
      .format(DATE_PATTERNS[language][patternName]);
    // moment capitalises Albanian month and weekday names, which the orthography does not.
    return language === 'sq' ? text.toLowerCase() : text;
  }

  function formatDateRange({ from, to }: DateRange): string {
    if (from === to) {
      return formatDate(from, 'dayAndMonth');
    }
    if (getYear(from) !== getYear(to)) {
      return `${formatDate(from, 'dateWithYear')} – ${formatDate(to, 'dateWithYear')}`;
    }
    const fromPatternName =
      getMonth(from) === getMonth(to) ? 'day' : 'dayAndMonth';
    return `${formatDate(from, fromPatternName)} – ${formatDate(to, 'dayAndMonth')}`;
  }

  function formatRelativeDay(date: string, today: string): string {
    const key = RELATIVE_DAY_KEYS.get(countDaysBetween(today, date));
    return key ? t(key) : formatDate(date, 'shortDate');
  }

  return {
    formatLongDate: date => capitalizeText(formatDate(date, 'longDate')),
    formatShortDate: date => formatDate(date, 'shortDate'),
    formatDayAndMonth: date => formatDate(date, 'dayAndMonth'),
    formatDateWithYear: date => formatDate(date, 'dateWithYear'),
    formatDateRange,
    formatMonthTitle: month =>
      capitalizeText(formatDate(month, 'monthAndYear')),
    formatMonthName: month => capitalizeText(formatDate(month, 'month')),
    formatShortWeekday: date =>
      capitalizeText(formatDate(date, 'shortWeekday')),
    formatLongWeekday: date => capitalizeText(formatDate(date, 'longWeekday')),
    formatRelativeDay,
    formatTime: getBerlinTimeOfDay,
    formatTimeRange: ({ start, end }) =>
      `${formatTimeOfDay(start)} – ${formatTimeOfDay(end)}`,
    formatDateTime: instant =>
      `${formatDate(getBerlinDate(instant), 'shortDate')}, ${getBerlinTimeOfDay(instant)}`,
    formatDuration,
    formatHours: minutes =>
      t('common.hours', { duration: formatDuration(minutes) }),
    formatMinutes: minutes => t('common.minutes', { minutes }),
    formatTimerParts,
  };
}
