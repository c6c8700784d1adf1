import {
  buildAbsence,
  buildCalendar,
  DATE,
} from '../../../tests/support/domain/factories';
import type { Absence } from '../schemas/absence';
import { getMonthRange } from '../time/calendar-date';
import {
  countAbsenceDays,
  countWorkingDays,
  isAbsentOn,
  listCalendarDays,
} from './absence-days';

function countMonth(
  month: string,
  absences: Absence[],
  calendar = buildCalendar(),
) {
  return countAbsenceDays(
    listCalendarDays(calendar, absences, getMonthRange(month)),
  );
}

describe.each([
  ['BY', 4],
  ['BE', 5],
] as const)('4–8 January in %s', (state, expectedDayCount) => {
  const vacation = buildAbsence('2027-01-04', '2027-01-08');

  test(`counts ${expectedDayCount} vacation days`, () => {
    expect(
      countMonth('2027-01', [vacation], buildCalendar(state)).vacation,
    ).toBe(expectedDayCount);
  });

  test(`has ${expectedDayCount} working days`, () => {
    expect(countWorkingDays(buildCalendar(state), vacation)).toBe(
      expectedDayCount,
    );
  });
});

test('vacation 8–12 February and sickness 10–11 February give 3 vacation and 2 sick days', () => {
  const absences = [
    buildAbsence('2027-02-08', '2027-02-12'),
    buildAbsence('2027-02-10', '2027-02-11', { type: 'sick' }),
  ];
  expect(countMonth('2027-02', absences)).toEqual({
    vacation: 3,
    sick: 2,
    holiday: 0,
  });
});

test('a public holiday outranks sickness', () => {
  const sickNote = buildAbsence('2027-01-05', '2027-01-07', { type: 'sick' });
  expect(countMonth('2027-01', [sickNote]).sick).toBe(2);
});

test('a holiday that the employer entered outranks sickness', () => {
  const absences = [
    buildAbsence(DATE, DATE, { type: 'sick' }),
    buildAbsence(DATE, DATE, { type: 'holiday' }),
  ];
  expect(countMonth('2027-02', absences)).toEqual({
    vacation: 0,
    sick: 0,
    holiday: 1,
  });
});

test('only the workWeekdays of the user count', () => {
  const calendar = buildCalendar();
  calendar.user.workWeekdays = [2, 6];
  const vacation = buildAbsence('2027-02-08', '2027-02-14');
  expect(countMonth('2027-02', [vacation], calendar).vacation).toBe(2);
});

test.each([
  ['vacation', 'requested', false],
  ['vacation', 'approved', true],
  ['sick', 'requested', true],
  ['sick', 'approved', true],
  ['sick', 'rejected', false],
  ['sick', 'withdrawn', false],
] as const)('isAbsentOn for %s that is %s is %s', (type, status, expected) => {
  expect(isAbsentOn([buildAbsence(DATE, DATE, { type, status })], DATE)).toBe(
    expected,
  );
});
