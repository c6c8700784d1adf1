import {
  buildAbsence,
  buildBreak,
  buildEntry,
  buildRunningEntry,
  buildShift,
  DATE,
  getInstant,
} from '../../../tests/support/domain/factories';
import { getBerlinTimeOfDay } from '../time/berlin-time';
import { addDays } from '../time/calendar-date';
import { MAX_REMINDER_COUNT, planReminders } from './plan-reminders';

const shift = buildShift('06:00', '14:00');
const noSources = { shifts: [], entries: [], absences: [], runningEntry: null };

function describeReminders(sources, timeOfDay) {
  return planReminders({ ...noSources, ...sources }, getInstant(timeOfDay)).map(
    ({ kind, firesAt }) => `${kind} ${getBerlinTimeOfDay(firesAt)}`,
  );
}

function withRunningEntry(fields, shifts = []) {
  const runningEntry = buildRunningEntry('06:00', {
    shiftId: shift.id,
    ...fields,
  });
  return { shifts, entries: [runningEntry], runningEntry };
}

describe('the start of a shift', () => {
  it('is announced 30 minutes ahead', () => {
    expect(describeReminders({ shifts: [shift] }, '04:00')).toEqual([
      'shift_start 05:30',
    ]);
  });

  it('is not announced once that time has passed', () => {
    expect(describeReminders({ shifts: [shift] }, '05:30')).toEqual([]);
  });

  it('is not announced for a cancelled shift', () => {
    const shifts = [{ ...shift, status: 'cancelled' }];

    expect(describeReminders({ shifts }, '04:00')).toEqual([]);
  });

  it('is not announced for a shift that was worked early', () => {
    const entries = [buildEntry('03:00', '03:50', { shiftId: shift.id })];

    expect(describeReminders({ shifts: [shift], entries }, '04:00')).toEqual(
      [],
    );
  });

  it('is announced in elapsed time across the change to summer time', () => {
    const shifts = [buildShift('03:10', '06:00', { date: '2027-03-28' })];

    expect(describeReminders({ shifts }, '04:00')).toEqual([
      'shift_start 01:40',
    ]);
  });

  it('is limited to the earliest shifts', () => {
    const shifts = Array.from({ length: 60 }, (_, index) =>
      buildShift('06:00', '14:00', {
        id: `shift-${index}`,
        date: addDays(DATE, index),
      }),
    ).reverse();

    const reminders = planReminders(
      { ...noSources, shifts },
      getInstant('04:00'),
    );

    expect(reminders).toHaveLength(MAX_REMINDER_COUNT);
    expect(reminders[0].date).toBe(DATE);
  });
});

describe('a break', () => {
  it.each([
    ['no break', [], ['break_due 11:30']],
    ['a 10-minute break', [buildBreak('08:00', '08:10')], ['break_due 11:40']],
    [
      'two 15-minute breaks',
      [buildBreak('07:00', '07:15'), buildBreak('08:00', '08:15')],
      [],
    ],
    ['an open break', [buildBreak('08:55', null)], []],
  ])('after %s', (_description, breaks, expectedReminders) => {
    expect(describeReminders(withRunningEntry({ breaks }), '09:00')).toEqual(
      expectedReminders,
    );
  });
});

describe('the planned end', () => {
  it('is recalled 15 minutes later while the entry runs', () => {
    expect(describeReminders(withRunningEntry({}, [shift]), '12:00')).toEqual([
      'planned_end 14:15',
    ]);
  });

  it('of a shift across midnight lies on the next day', () => {
    const sources = withRunningEntry({}, [buildShift('22:00', '02:00')]);

    const [reminder] = planReminders(
      { ...noSources, ...sources },
      getInstant('23:00'),
    );

    expect(reminder.firesAt).toBe(getInstant('02:15', addDays(DATE, 1)));
  });
});

describe('an absence', () => {
  it.each([
    ['vacation', 'approved', []],
    ['sick', 'requested', []],
    ['vacation', 'requested', ['shift_start 05:30']],
    ['sick', 'rejected', ['shift_start 05:30']],
  ])(
    'of type %s with status %s leaves %j',
    (type, status, expectedReminders) => {
      const absences = [buildAbsence(DATE, DATE, { type, status })];

      expect(describeReminders({ shifts: [shift], absences }, '04:00')).toEqual(
        expectedReminders,
      );
    },
  );

  it('silences the reminders of a running entry', () => {
    const sources = {
      ...withRunningEntry({}, [shift]),
      absences: [buildAbsence(DATE, DATE)],
    };

    expect(describeReminders(sources, '07:00')).toEqual([]);
  });
});
