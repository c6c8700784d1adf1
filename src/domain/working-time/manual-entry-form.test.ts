import {
  buildBreak,
  buildEntry,
  buildRunningEntry,
  buildShift,
  DATE,
  getInstant,
} from '../../../tests/support/domain/factories';
import { addDays } from '../time/calendar-date';
import {
  findManualEntryErrors,
  getCorrectionValues,
} from './manual-entry-form';

const NEXT_DATE = addDays(DATE, 1);
const VALUES = {
  date: DATE,
  start: '08:00',
  end: '12:00',
  breakMinutes: '0',
  reason: 'Akku leer',
  shiftChoice: null,
};
const CONTEXT = {
  now: getInstant('10:00', NEXT_DATE),
  otherEntries: [],
  hasAgeLimit: true,
};

describe('findManualEntryErrors', () => {
  test.each([
    [{}, {}],
    [{ date: addDays(NEXT_DATE, -30) }, {}],
    [{ date: addDays(NEXT_DATE, -31) }, { date: 'date_too_old' }],
    [
      { date: addDays(NEXT_DATE, 1) },
      { date: 'date_in_future', end: 'in_future' },
    ],
    [{ date: NEXT_DATE }, { end: 'in_future' }],
    [
      { start: '', end: '' },
      { start: 'time_required', end: 'time_required' },
    ],
    [{ end: '08:00' }, { end: 'end_not_after_start' }],
    [{ end: '22:00' }, {}],
    [{ end: '22:01' }, { end: 'too_long' }],
    [{ end: '08:20', breakMinutes: '30' }, { breakMinutes: 'break_too_long' }],
    [{ breakMinutes: '1,5' }, { breakMinutes: 'break_invalid' }],
    [{ breakMinutes: '' }, { breakMinutes: 'break_invalid' }],
    [{ reason: '  ' }, { reason: 'reason_required' }],
  ])('maps %j to %j', (changes, expectedErrors) => {
    expect(findManualEntryErrors({ ...VALUES, ...changes }, CONTEXT)).toEqual(
      expectedErrors,
    );
  });

  test('refuses a reason of 1,001 characters', () => {
    expect(
      findManualEntryErrors({ ...VALUES, reason: 'x'.repeat(1001) }, CONTEXT),
    ).toEqual({ reason: 'text_too_long' });
  });

  test.each([
    ['done', { start: 'overlap' }],
    ['pending_approval', { start: 'overlap' }],
    ['rejected', {}],
    ['replaced', {}],
  ] as const)(
    'maps an overlap with a %s entry to %j',
    (status, expectedErrors) => {
      const otherEntries = [buildEntry('11:00', '13:00', { status })];
      expect(
        findManualEntryErrors(VALUES, { ...CONTEXT, otherEntries }),
      ).toEqual(expectedErrors);
    },
  );
});

describe('getCorrectionValues', () => {
  const shift = buildShift('08:00', '12:00');

  test('keeps the end and the breaks of a finished entry', () => {
    const entry = buildEntry('08:00', '12:30', {
      breaks: [buildBreak('10:00', '10:20')],
    });
    expect(getCorrectionValues(entry, shift, CONTEXT.now)).toMatchObject({
      start: '08:00',
      end: '12:30',
      breakMinutes: '20',
    });
  });

  test('suggests the planned end for a forgotten End', () => {
    expect(
      getCorrectionValues(buildRunningEntry('08:00'), shift, CONTEXT.now).end,
    ).toBe('12:00');
  });

  test('suggests the current time before the planned end', () => {
    expect(
      getCorrectionValues(
        buildRunningEntry('08:00'),
        shift,
        getInstant('11:10'),
      ).end,
    ).toBe('11:10');
  });

  test('suggests no end after 14 hours without a plan', () => {
    expect(
      getCorrectionValues(buildRunningEntry('08:00'), undefined, CONTEXT.now)
        .end,
    ).toBe('');
  });
});
