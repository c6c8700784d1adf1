import {
  buildAbsence,
  buildCalendar,
} from '../../../tests/support/domain/factories';
import { countDaysLeftAfterApproval } from './leave-approval';

const request = buildAbsence('2027-02-08', '2027-02-12', {
  status: 'requested',
});

function countDaysLeft(
  annualVacationDays: number | null,
  otherStatus: 'requested' | 'approved',
) {
  const { company, user } = buildCalendar();
  const other = buildAbsence('2027-03-01', '2027-03-02', {
    status: otherStatus,
  });
  return countDaysLeftAfterApproval(
    { company, user: { ...user, annualVacationDays } },
    [request, other],
    request,
    2027,
  );
}

test('the request and approved vacation are deducted', () => {
  expect(countDaysLeft(30, 'approved')).toBe(23);
});

test('another undecided request is not deducted', () => {
  expect(countDaysLeft(30, 'requested')).toBe(25);
});

test('a user without an entitlement has no balance', () => {
  expect(countDaysLeft(null, 'approved')).toBeNull();
});
