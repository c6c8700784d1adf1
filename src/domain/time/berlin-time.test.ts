import moment from 'moment';
import 'moment/locale/ar';
import {
  getBerlinDate,
  getBerlinInstant,
  getBerlinInterval,
  getBerlinTimeOfDay,
  isOvernight,
} from './berlin-time';
import { DAY_MS, HOUR_MS } from './units';

beforeEach(() => {
  moment.locale('en');
});

test('berlin-zone.json agrees with Intl around 01:00 UTC of every Sunday from 2000 to 2099', () => {
  const intlFormat = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/Berlin',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const firstSunday = Date.parse('2000-01-02T01:00:00Z');
  const end = Date.parse('2100-01-01T00:00:00Z');
  const instants = [];
  for (let sunday = firstSunday; sunday < end; sunday += 7 * DAY_MS) {
    instants.push(sunday - 1, sunday);
  }

  const mismatches = instants.filter(
    instant =>
      `${getBerlinDate(instant)} ${getBerlinTimeOfDay(instant)}` !==
      intlFormat.format(instant),
  );

  expect(mismatches).toEqual([]);
});

test.each([
  ['2027-01-31T22:59:59.999Z', '2027-01-31'],
  ['2027-01-31T23:00:00.000Z', '2027-02-01'],
  ['2027-06-30T21:59:59.999Z', '2027-06-30'],
  ['2027-06-30T22:00:00.000Z', '2027-07-01'],
])('the Berlin date of %s is %s', (isoTime, expectedDate) => {
  expect(getBerlinDate(Date.parse(isoTime))).toBe(expectedDate);
});

test('a date keeps Latin digits under another global locale', () => {
  moment.locale('ar');
  expect(getBerlinDate(Date.parse('2027-02-01T12:00:00Z'))).toBe('2027-02-01');
});

test.each([
  ['in winter', '2027-01-15', '08:00', '2027-01-15T07:00:00Z'],
  ['in summer', '2027-07-15', '08:00', '2027-07-15T06:00:00Z'],
  ['in the skipped hour', '2027-03-28', '02:30', '2027-03-28T01:30:00Z'],
  ['in the repeated hour', '2027-10-31', '02:30', '2027-10-31T00:30:00Z'],
])('getBerlinInstant resolves a time %s', (_, date, timeOfDay, isoTime) => {
  expect(getBerlinInstant(date, timeOfDay)).toBe(Date.parse(isoTime));
});

test('an end before the start lies on the next day', () => {
  const times = { date: '2027-12-31', start: '22:30', end: '01:15' };
  expect(getBerlinInterval(times).end).toBe(
    getBerlinInstant('2028-01-01', '01:15'),
  );
});

test('equal times are not overnight', () => {
  expect(isOvernight({ start: '08:00', end: '08:00' })).toBe(false);
});

test('the night in which daylight saving time ends is an hour longer', () => {
  const { start, end } = getBerlinInterval({
    date: '2027-10-30',
    start: '22:00',
    end: '04:00',
  });
  expect(end - start).toBe(7 * HOUR_MS);
});
