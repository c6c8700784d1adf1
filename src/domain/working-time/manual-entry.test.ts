import {
  buildEntry,
  getInstant,
} from '../../../tests/support/domain/factories';
import { SECOND_MS } from '../time/units';
import {
  findManualTimesError,
  findOverlappingEntry,
  isCountedOrPending,
  isTooOldForManualEntry,
} from './manual-entry';

function buildTimes(start: string, end: string, breakMinutes = 0) {
  return {
    clockIn: getInstant(start),
    clockOut: getInstant(end),
    breakMinutes,
  };
}

test.each([
  ['08:00', '08:20', 30, 'break_too_long'],
  ['08:00', '08:20', 20, 'break_too_long'],
  ['08:00', '08:20', 19, null],
  ['08:00', '08:00', 0, 'end_not_after_start'],
  ['08:00', '22:00', 0, null],
  ['08:00', '22:01', 0, 'too_long'],
  ['20:00', '23:00', 0, null],
  ['20:00', '23:01', 0, 'in_future'],
])(
  'at 23:00, %s–%s with %i min break has the error %s',
  (start, end, breakMinutes, expectedError) => {
    expect(
      findManualTimesError(
        buildTimes(start, end, breakMinutes),
        getInstant('23:00'),
      ),
    ).toBe(expectedError);
  },
);

test.each([
  ['2027-01-31', '23:59', false],
  ['2027-02-01', '00:00', true],
])(
  'isTooOldForManualEntry of 1 January, recorded on %s at %s, is %s',
  (date, timeOfDay, expected) => {
    expect(
      isTooOldForManualEntry('2027-01-01', getInstant(timeOfDay, date)),
    ).toBe(expected);
  },
);

test.each([
  ['done', true],
  ['pending_approval', true],
  ['rejected', false],
  ['replaced', false],
] as const)(
  'isCountedOrPending for the status %s is %s',
  (status, expected) => {
    expect(isCountedOrPending(buildEntry('08:00', '12:00', { status }))).toBe(
      expected,
    );
  },
);

describe('findOverlappingEntry', () => {
  const entry = buildEntry('08:00', '10:00', {
    clockOut: getInstant('10:00') + 20 * SECOND_MS,
  });

  test('finds an entry that shares one minute', () => {
    expect(findOverlappingEntry(buildTimes('09:59', '12:00'), [entry])).toBe(
      entry,
    );
  });

  test('ignores an entry that ends in the minute of the start', () => {
    expect(
      findOverlappingEntry(buildTimes('10:00', '12:00'), [entry]),
    ).toBeUndefined();
  });
});
