import {
  buildAbsence,
  getInstant,
} from '../../../tests/support/domain/factories';
import {
  findOverlappingAbsence,
  findRangeError,
  startsTooEarly,
} from './absence-request';

test.each([
  ['2026-12-31', 'end_before_start'],
  ['2027-01-01', null],
  ['2028-01-01', null],
  ['2028-01-02', 'too_long'],
])('the range from 2027-01-01 to %s has the error %s', (to, expectedError) => {
  expect(findRangeError({ from: '2027-01-01', to })).toBe(expectedError);
});

test.each([
  ['vacation', '2027-02-15', false],
  ['vacation', '2027-02-14', true],
  ['sick', '2027-02-12', false],
  ['sick', '2027-02-11', true],
] as const)(
  'on 15 February at 00:00, startsTooEarly for %s from %s is %s',
  (type, from, expected) => {
    const recordedAt = getInstant('00:00', '2027-02-15');
    expect(startsTooEarly({ type, from, to: from }, recordedAt)).toBe(expected);
  },
);

describe('findOverlappingAbsence', () => {
  const request = buildAbsence('2027-02-10', '2027-02-12');

  test.each(['requested', 'approved'] as const)(
    'finds a vacation that is %s and shares a day',
    status => {
      const absence = buildAbsence('2027-02-08', '2027-02-10', { status });
      expect(findOverlappingAbsence(request, [absence])).toBe(absence);
    },
  );

  test.each([
    { status: 'rejected' },
    { status: 'withdrawn' },
    { type: 'sick' },
    { to: '2027-02-09' },
  ] as const)('ignores an absence with %j', fields => {
    const absence = buildAbsence('2027-02-08', '2027-02-10', fields);
    expect(findOverlappingAbsence(request, [absence])).toBeUndefined();
  });
});
