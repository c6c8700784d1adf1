import moment from 'moment';
import 'moment/locale/de';
import { createCell } from './cells';
import { normalizeKeyword } from './columns';

// Importing a locale makes it moment's default.
moment.locale('en');

/** `01/02/2027` is missing on purpose: it is a different day in German and in US files. */
const DATE_FORMATS = [
  'D.M.YYYY',
  'DD.MM.YYYY',
  'D.MM.YYYY',
  'DD.M.YYYY',
  'D.M.YY',
  'DD.MM.YY',
  'YYYY-MM-DD',
  'YYYY/MM/DD',
  'D. MMMM YYYY',
  'D. MMM YYYY',
  'D MMMM YYYY',
  'D MMM YYYY',
  'MMMM D, YYYY',
  'MMM D, YYYY',
];

const WEEKDAY_NAMES = [
  ['mo', 'mon', 'montag', 'montags', 'monday'],
  ['di', 'tu', 'tue', 'dienstag', 'dienstags', 'tuesday'],
  ['mi', 'we', 'wed', 'mittwoch', 'mittwochs', 'wednesday'],
  ['do', 'th', 'thu', 'donnerstag', 'donnerstags', 'thursday'],
  ['fr', 'fri', 'freitag', 'freitags', 'friday'],
  ['sa', 'sat', 'samstag', 'samstags', 'sonnabend', 'saturday'],
  ['so', 'su', 'sun', 'sonntag', 'sonntags', 'sunday'],
];
const DAILY_KEYWORDS = ['taeglich', 'daily'];

/** Returns the ISO weekday, or 0 for an unknown name. */
function findWeekday(name: string): number {
  const keyword = normalizeKeyword(name);
  return WEEKDAY_NAMES.findIndex(names => names.includes(keyword)) + 1;
}

function parseDate(text: string): string | undefined {
  const [firstWord = ''] = text.split(' ');
  const weekday = findWeekday(firstWord);
  const dateText = text
    .slice(weekday ? firstWord.length + 1 : 0)
    .replace(/[ T]0?0:00(:00)?$/, '');
  const date = ['de', 'en']
    .map(locale => moment.utc(dateText, DATE_FORMATS, locale, true))
    .find(candidate => candidate.isValid());
  const isValid =
    date &&
    date.year() >= 2000 &&
    date.year() <= 2099 &&
    (!weekday || weekday === date.isoWeekday());
  return isValid ? date.locale('en').format('YYYY-MM-DD') : undefined;
}

/** Trying every format is slow, and a plan repeats few dates over many rows. */
const datesByText = new Map<string, string | undefined>();

export const dateCell = createCell(
  'a valid date in the form 13.01.2027 or 2027-01-13',
  text => {
    if (!datesByText.has(text)) {
      datesByText.set(text, parseDate(text));
    }
    return datesByText.get(text);
  },
);

/** Returns `HH:mm`, up to `24:00`. `6.50` alone is refused, because it can mean six and a half hours. */
function parseTime(text: string): string | undefined {
  const match = /^(\d\d?)(?::(\d\d)(?::00)?)? ?(uhr|h|am|pm)?$/.exec(
    text.toLowerCase().replace(/\.(?=\d\d ?uhr$)/, ':'),
  );
  if (!match) {
    return undefined;
  }
  const [, hourText, minutes = '00', suffix] = match;
  let hour = Number(hourText);
  if (suffix === 'am' || suffix === 'pm') {
    if (hour < 1 || hour > 12) {
      return undefined;
    }
    hour = (hour % 12) + (suffix === 'pm' ? 12 : 0);
  }
  const time = `${String(hour).padStart(2, '0')}:${minutes}`;
  return time <= '24:00' && minutes < '60' ? time : undefined;
}

export const startTimeCell = createCell('a time from 0:00 to 23:59', text => {
  const time = parseTime(text);
  return time === '24:00' ? undefined : time;
});

export const endTimeCell = createCell('a time from 0:00 to 24:00', text =>
  parseTime(text)?.replace('24:00', '00:00'),
);

/** Parses `Mo` or `Mo-Fr`. A range can run over the weekend, as `Fr-Mo` does. */
function parseWeekdayRange(text: string): number[] | undefined {
  const [first = 0, last = first, ...rest] = text.split('-').map(findWeekday);
  if (!first || !last || rest.length > 0) {
    return undefined;
  }
  return Array.from(
    { length: ((last - first + 7) % 7) + 1 },
    (_, offset) => ((first - 1 + offset) % 7) + 1,
  );
}

export const weekdaysCell = createCell(
  'a list of weekdays such as "Mo-Fr" or "Mo, Mi, Fr"',
  text => {
    const isDaily = DAILY_KEYWORDS.includes(normalizeKeyword(text));
    const ranges = (isDaily ? 'Mo-So' : text)
      .replace(/ ?[-–—] ?| (?:bis|to) /gi, '-')
      .split(/(?:[ ,;/+&]|\bund\b|\band\b)+/i)
      .filter(Boolean)
      .map(parseWeekdayRange);
    return ranges.length > 0 && ranges.every(range => range !== undefined)
      ? [...new Set(ranges.flat())].sort()
      : undefined;
  },
);
