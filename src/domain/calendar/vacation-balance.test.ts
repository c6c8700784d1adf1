import {
  buildAbsence,
  buildCalendar,
} from '../../../tests/support/domain/factories';
import {
  calculateVacationBalance,
  countUnplannedDays,
} from './vacation-balance';

function calculateBalance(
  absences,
  annualVacationDays: number | null = 30,
  draft?,
) {
  const { company, user } = buildCalendar('BY');
  return calculateVacationBalance(
    { company, user: { ...user, annualVacationDays } },
    absences,
    2027,
    draft,
  );
}

test('only approved working days of the year reduce the remaining days', () => {
  const balance = calculateBalance([
    buildAbsence('2026-12-28', '2027-01-08'),
    buildAbsence('2027-02-01', '2027-02-02', { status: 'requested' }),
    buildAbsence('2027-03-01', '2027-03-02', { status: 'rejected' }),
  ]);
  expect(balance).toMatchObject({
    requestedDayCount: 2,
    entitlement: { remainingDayCount: 26 },
  });
});

test('sick days during a vacation are given back', () => {
  const balance = calculateBalance([
    buildAbsence('2027-02-08', '2027-02-12'),
    buildAbsence('2027-02-10', '2027-02-11', { type: 'sick' }),
  ]);
  expect(balance.approvedDayCount).toBe(3);
});

test('a draft can exceed the entitlement', () => {
  expect(
    countUnplannedDays(
      calculateBalance([], 3, { from: '2027-02-08', to: '2027-02-12' }),
    ),
  ).toBe(-2);
});

test('without an entitlement no remainder is given', () => {
  expect(countUnplannedDays(calculateBalance([], null))).toBeNull();
});
