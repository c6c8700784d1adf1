import {
  buildAbsence,
  buildBreak,
  buildEntry,
  buildRunningEntry,
  buildShift,
  DATE,
  getInstant,
} from '../../../tests/support/domain/factories';
import type { Absence } from '../schemas/absence';
import type { Shift } from '../schemas/shift';
import type { TimeEntry } from '../schemas/time-entry';
import { addDays } from '../time/calendar-date';
import {
  getShiftOverview,
  listDayOverviews,
  listShiftsToCover,
} from './day-overview';

const shiftId = 'shift';
const sickNote = buildAbsence(DATE, DATE, {
  type: 'sick',
  status: 'requested',
});
const finishedEntry = buildEntry('08:00', '09:00', { shiftId });

interface StateCase {
  title: string;
  expectedState: string;
  shift?: Partial<Shift>;
  entries?: TimeEntry[];
  absences?: Absence[];
  time?: string;
}

it.each<StateCase>([
  { title: 'before its start', time: '07:59', expectedState: 'planned' },
  {
    title: 'without an entry at its start',
    time: '08:00',
    expectedState: 'not_started',
  },
  {
    title: 'with a running entry',
    entries: [buildRunningEntry('08:00', { shiftId })],
    expectedState: 'working',
  },
  {
    title: 'with an open break',
    entries: [
      buildRunningEntry('08:00', {
        shiftId,
        breaks: [buildBreak('09:00', null)],
      }),
    ],
    expectedState: 'on_break',
  },
  {
    title: 'with a finished entry',
    entries: [finishedEntry],
    expectedState: 'finished',
  },
  {
    title: 'with a rejected entry',
    entries: [{ ...finishedEntry, status: 'rejected' }],
    expectedState: 'not_started',
  },
  {
    title: "with an earlier assignee's entry",
    entries: [{ ...finishedEntry, userId: 'other' }],
    expectedState: 'not_started',
  },
  {
    title: 'without an assignee',
    shift: { userId: null },
    expectedState: 'uncovered',
  },
  {
    title: 'that is open for cover',
    shift: { status: 'open_for_cover' },
    expectedState: 'uncovered',
  },
  {
    title: 'whose assignee is sick',
    absences: [sickNote],
    expectedState: 'uncovered',
  },
  {
    title: 'whose assignee has gone home sick',
    entries: [finishedEntry],
    absences: [sickNote],
    expectedState: 'uncovered',
  },
  {
    title: 'whose assignee reports sick after it',
    entries: [finishedEntry],
    absences: [sickNote],
    time: '13:00',
    expectedState: 'finished',
  },
  {
    title: 'whose assignee has only requested leave',
    absences: [{ ...sickNote, type: 'vacation' }],
    expectedState: 'not_started',
  },
  {
    title: 'that is cancelled and unassigned',
    shift: { status: 'cancelled', userId: null },
    expectedState: 'cancelled',
  },
])(
  'a shift $title is $expectedState',
  ({ shift, entries = [], absences = [], time = '10:00', expectedState }) => {
    const { state } = getShiftOverview(
      buildShift('08:00', '12:00', shift),
      { entries, absences },
      getInstant(time),
    );

    expect(state).toBe(expectedState);
  },
);

it.each([
  ['01:59', 1],
  ['02:00', 0],
])(
  "at %s today's list has %i of last night's shifts until 02:00",
  (time, expectedCount) => {
    const shift = buildShift('22:00', '02:00', { date: addDays(DATE, -1) });

    expect(
      listDayOverviews(
        DATE,
        [shift],
        { entries: [], absences: [] },
        getInstant(time),
      ),
    ).toHaveLength(expectedCount);
  },
);

it('needs no cover for ended or cancelled shifts', () => {
  const openShift = buildShift('17:00', '20:00');
  const shifts = [
    buildShift('06:00', '08:00'),
    buildShift('12:00', '14:00', { status: 'cancelled' }),
    openShift,
  ];

  expect(listShiftsToCover(sickNote, shifts, getInstant('10:00'))).toEqual([
    openShift,
  ]);
});

it('needs no cover for a withdrawn sick note', () => {
  expect(
    listShiftsToCover(
      { ...sickNote, status: 'withdrawn' },
      [buildShift('17:00', '20:00')],
      getInstant('10:00'),
    ),
  ).toEqual([]);
});
