import {
  buildAbsence,
  buildShift,
  DATE,
} from '../../../tests/support/domain/factories';
import { MAX_COVER_RECIPIENT_COUNT } from '../schemas/cover-request';
import { type User, userSchema } from '../schemas/user';
import { addDays } from '../time/calendar-date';
import {
  getAvailability,
  listCandidates,
  listPreselectedUserIds,
} from './availability';

const target = buildShift('05:00', '08:00', { id: 'target' });

function buildUser(id: string, fields: Partial<User> = {}) {
  return userSchema.parse({
    id,
    companyId: 'company',
    role: 'employee',
    displayName: id,
    isActive: true,
    ...fields,
  });
}

it.each([
  ['an overlapping shift', 'busy', buildShift('07:00', '09:00')],
  [
    'a shift from the night before',
    'busy',
    buildShift('22:00', '05:30', { date: addDays(DATE, -1) }),
  ],
  ['an adjacent shift', 'free', buildShift('08:00', '10:00')],
  [
    'a cancelled shift',
    'free',
    buildShift('07:00', '09:00', { status: 'cancelled' }),
  ],
  ['the shift itself', 'free', target],
])('a user with %s is %s', (_title, expectedKind, shift) => {
  expect(getAvailability(target, [shift], []).kind).toBe(expectedKind);
});

it("sees that a night shift overlaps the next morning's shift", () => {
  const nightShift = buildShift('22:00', '05:30', { date: addDays(DATE, -1) });

  expect(getAvailability(nightShift, [target], []).kind).toBe('busy');
});

it('lists free users first, among them those of the site, and omits the assignee', () => {
  const company = {
    users: ['user', 'absent', 'busy', 'free', 'local'].map(id => buildUser(id)),
    shifts: [
      buildShift('06:00', '07:00', { userId: 'busy' }),
      buildShift('17:00', '19:00', { userId: 'local' }),
    ],
    absences: [buildAbsence(DATE, DATE, { userId: 'absent' })],
  };

  const candidates = listCandidates(target, company);

  expect(candidates.map(({ user }) => user.id)).toEqual([
    'local',
    'free',
    'busy',
    'absent',
  ]);
});

it('does not preselect office staff', () => {
  const users = [
    buildUser('dispatcher', { role: 'office' }),
    buildUser('cleaner'),
  ];

  const candidates = listCandidates(target, {
    users,
    shifts: [],
    absences: [],
  });

  expect(listPreselectedUserIds(candidates)).toEqual(['cleaner']);
});

it('preselects no more of 1,000 free employees than one request allows', () => {
  const users = Array.from({ length: 1000 }, (_, index) =>
    buildUser(`user-${index}`),
  );

  const candidates = listCandidates(target, {
    users,
    shifts: [],
    absences: [],
  });

  expect(listPreselectedUserIds(candidates)).toHaveLength(
    MAX_COVER_RECIPIENT_COUNT,
  );
});
