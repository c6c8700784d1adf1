import { buildCalendar } from '../../../tests/support/domain/factories';
import { getMonthRange, getYearRange } from '../time/calendar-date';
import { getHolidaysByDate, type WorkCalendar } from './holidays';

function listHolidayDates(
  calendar: WorkCalendar,
  range = getMonthRange('2027-01'),
) {
  return [...getHolidaysByDate(calendar, range).keys()].sort();
}

test('Berlin has its ten public holidays of 2027', () => {
  expect(listHolidayDates(buildCalendar('BE'), getYearRange(2027))).toEqual([
    '2027-01-01',
    '2027-03-08',
    '2027-03-26',
    '2027-03-29',
    '2027-05-01',
    '2027-05-06',
    '2027-05-17',
    '2027-10-03',
    '2027-12-25',
    '2027-12-26',
  ]);
});

test('a range across the turn of the year has the holidays of both years', () => {
  const range = { from: '2026-12-26', to: '2027-01-01' };
  expect(listHolidayDates(buildCalendar(), range)).toEqual([
    '2026-12-26',
    '2027-01-01',
  ]);
});

test('the federal state of the user outranks that of the company', () => {
  const calendar = buildCalendar('BE');
  calendar.user.federalState = 'BY';
  expect(listHolidayDates(calendar)).toEqual(['2027-01-01', '2027-01-06']);
});

test('an override adds a local holiday with its name', () => {
  const calendar = buildCalendar();
  calendar.company.holidayOverrides = [
    { date: '2027-08-08', isHoliday: true, name: 'Friedensfest' },
  ];
  const holidays = getHolidaysByDate(calendar, getMonthRange('2027-08'));
  expect(holidays.get('2027-08-08')).toEqual({
    type: 'LOCAL',
    name: 'Friedensfest',
  });
});

test('an override removes a holiday of the federal state', () => {
  const calendar = buildCalendar('BY');
  calendar.company.holidayOverrides = [
    { date: '2027-01-06', isHoliday: false, name: null },
  ];
  expect(listHolidayDates(calendar)).toEqual(['2027-01-01']);
});
