import {
  buildEntry,
  getInstant,
} from '../../../tests/support/domain/factories';
import type { TimeEntry } from '../schemas/time-entry';
import { listCountedEntries } from './counted-time';
import { calculatePremiumMinutes, listPremiumPeriods } from './premium-minutes';

const PERIODS = listPremiumPeriods({ from: '2027-03-01', to: '2027-04-01' }, [
  '2027-03-26',
]);

function calculate(
  date: string,
  start: string,
  end: string,
  fields: Partial<TimeEntry> = {},
) {
  const [countedEntry] = listCountedEntries([
    buildEntry(start, end, { date, ...fields }),
  ]);
  return calculatePremiumMinutes(countedEntry!, PERIODS);
}

it.each([
  ['18:00', '22:00', 0],
  ['21:00', '23:30', 90],
  ['23:00', '01:00', 120],
  ['04:15', '08:00', 45],
  ['05:00', '08:00', 0],
])('counts %s to %s as %i night minutes', (start, end, expected) => {
  expect(calculate('2027-03-01', start, end).nightMinutes).toBe(expected);
});

it('counts a Sunday from midnight', () => {
  expect(calculate('2027-03-06', '23:00', '02:00').sundayMinutes).toBe(120);
});

it('counts a holiday until midnight', () => {
  expect(calculate('2027-03-26', '23:00', '02:00').holidayMinutes).toBe(60);
});

it('counts the real minutes of the night in which the clocks go forward', () => {
  expect(calculate('2027-03-27', '22:00', '04:30')).toEqual({
    nightMinutes: 330,
    sundayMinutes: 210,
    holidayMinutes: 0,
  });
});

it('leaves out a recorded break', () => {
  const breaks = [
    {
      start: getInstant('22:30', '2027-03-01'),
      end: getInstant('22:50', '2027-03-01'),
    },
  ];
  expect(
    calculate('2027-03-01', '21:00', '23:00', { breaks }).nightMinutes,
  ).toBe(40);
});

it('takes an automatic break from the time outside the night first', () => {
  expect(calculate('2027-03-01', '16:00', '23:00').nightMinutes).toBe(60);
});

it('never counts more than the net minutes', () => {
  expect(calculate('2027-03-01', '22:00', '05:00').nightMinutes).toBe(390);
});
