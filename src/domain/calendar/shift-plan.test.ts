import {
  buildShift,
  DATE,
  getInstant,
} from '../../../tests/support/domain/factories';
import {
  findNextShift,
  getPlannedMinutes,
  listTodayShifts,
  sumPlannedMinutes,
} from './shift-plan';

const NEXT_DATE = '2027-02-16';

test.each([
  [DATE, '08:00', '14:00', 360],
  [DATE, '08:00', '15:00', 390],
  [DATE, '22:30', '01:15', 165],
  ['2027-03-27', '22:00', '04:30', 330],
])(
  'a shift on %s from %s to %s has %i planned minutes',
  (date, start, end, expectedMinutes) => {
    expect(getPlannedMinutes({ date, start, end })).toBe(expectedMinutes);
  },
);

test('a cancelled shift adds no planned minutes', () => {
  const shifts = [
    buildShift('06:00', '08:00'),
    buildShift('17:00', '20:00', { status: 'cancelled' }),
  ];
  expect(sumPlannedMinutes(shifts)).toBe(120);
});

describe('listTodayShifts', () => {
  const morningShift = buildShift('06:00', '08:00');
  const nightShift = buildShift('22:00', '02:00');
  const nextShift = buildShift('06:00', '08:00', { date: NEXT_DATE });
  const shifts = [nextShift, nightShift, morningShift];

  test('lists all shifts of the date by start until midnight', () => {
    expect(listTodayShifts(shifts, getInstant('23:59'))).toEqual([
      morningShift,
      nightShift,
    ]);
  });

  test('keeps a shift across midnight before its planned end', () => {
    expect(listTodayShifts(shifts, getInstant('01:59', NEXT_DATE))).toEqual([
      nightShift,
      nextShift,
    ]);
  });

  test('drops a shift across midnight at its planned end', () => {
    expect(listTodayShifts(shifts, getInstant('02:00', NEXT_DATE))).toEqual([
      nextShift,
    ]);
  });
});

test('findNextShift returns the earliest shift after today that is not cancelled', () => {
  const expectedShift = buildShift('17:00', '19:00', { date: NEXT_DATE });
  const shifts = [
    buildShift('06:00', '08:00', { date: '2027-02-17' }),
    buildShift('06:00', '08:00', { date: NEXT_DATE, status: 'cancelled' }),
    buildShift('20:00', '22:00'),
    expectedShift,
  ];
  expect(findNextShift(shifts, DATE)).toBe(expectedShift);
});
