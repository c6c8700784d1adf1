import {
  addDays,
  addMonths,
  countDaysBetween,
  doRangesOverlap,
  getIsoWeekday,
  getIsoWeekNumber,
  getMonthRange,
  getWeekRange,
  isDateInRange,
  listDates,
} from './calendar-date';

const RANGE = { from: '2027-02-08', to: '2027-02-10' };

test('1 January 2027 is in week 53 of 2026', () => {
  expect(getIsoWeekNumber('2027-01-01')).toBe(53);
  expect(getWeekRange('2027-01-01')).toEqual({
    from: '2026-12-28',
    to: '2027-01-03',
  });
});

test('the week after Monday 25 October starts on Monday 1 November', () => {
  expect(getWeekRange(addDays('2027-10-25', 7)).from).toBe('2027-11-01');
});

test('Sunday is weekday 7', () => {
  expect(getIsoWeekday('2027-10-31')).toBe(7);
});

test('Sunday belongs to the week that it ends', () => {
  expect(getWeekRange('2027-10-31').from).toBe('2027-10-25');
});

test('countDaysBetween counts whole days across a clock change', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

test('listDates includes both ends', () => {
  expect(listDates(RANGE)).toEqual(['2027-02-08', '2027-02-09', '2027-02-10']);
});

test('listDates is empty for a reversed range', () => {
  expect(listDates({ from: RANGE.to, to: RANGE.from })).toEqual([]);
});

test.each([
  ['2027-02-07', false],
  ['2027-02-08', true],
  ['2027-02-10', true],
  ['2027-02-11', false],
])('isDateInRange of %s in 8–10 February is %s', (date, expected) => {
  expect(isDateInRange(date, RANGE)).toBe(expected);
});

test.each([
  ['2027-02-10', true],
  ['2027-02-11', false],
])('doRangesOverlap of 8–10 February and %s onward is %s', (from, expected) => {
  expect(doRangesOverlap(RANGE, { from, to: '2027-02-20' })).toBe(expected);
});

test.each([
  ['2027-02', '2027-02-28'],
  ['2028-02', '2028-02-29'],
  ['2027-12', '2027-12-31'],
])('the month %s ends on %s', (month, to) => {
  expect(getMonthRange(month)).toEqual({ from: `${month}-01`, to });
});

test('addMonths crosses the turn of the year', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});
