import { listTodayShifts } from '../../src/domain/calendar/shift-plan';
import { shiftSchema } from '../../src/domain/schemas/shift';
import {
  getBerlinDate,
  getBerlinInstant,
  getBerlinInterval,
  isOvernight,
} from '../../src/domain/time/berlin-time';
import {
  getWeekRange,
  isDateInRange,
  listDates,
} from '../../src/domain/time/calendar-date';
import { doIntervalsOverlap } from '../../src/domain/time/intervals';
import { hasInvalidTimes } from '../../src/domain/working-time/net-time';
import { createAbsences } from './activity/absences';
import { createMessages } from './activity/chat';
import { createReports } from './activity/reports';
import { createTimeEntries } from './activity/time-entries';
import { PEOPLE } from './content/people';
import { listColleagueShifts } from './schedule/colleague-shifts';
import { buildElifSchedule } from './schedule/elif-schedule';

function createMasterData(now) {
  const { shifts, vacationRange, sickRange } = buildElifSchedule(
    getBerlinDate(now),
  );
  return {
    companyId: 'company',
    now,
    users: Object.fromEntries(
      Object.keys(PEOPLE).map(key => [key, { userId: key }]),
    ),
    shifts: [...shifts, ...listColleagueShifts(now)].map((shift, index) => ({
      ...shift,
      ...shiftSchema.parse({
        status: 'planned',
        ...shift,
        id: `shift-${index}`,
        companyId: 'company',
        siteId: shift.siteKey,
        userId: shift.personKey,
      }),
    })),
    teamThreadId: 'team',
    elifVacationRange: vacationRange,
    elifSickRange: sickRange,
  };
}

function listElifShifts(data) {
  return data.shifts.filter(shift => shift.userId === 'elif');
}

// Every weekday, in the weeks with the most public holidays and with both clock changes.
const samples = [
  ...listDates({ from: '2026-12-30', to: '2027-01-05' }),
  ...listDates({ from: '2027-03-27', to: '2027-04-02' }),
  ...listDates({ from: '2027-05-24', to: '2027-05-30' }),
  '2027-10-31',
]
  .flatMap(date =>
    ['00:00', '03:10', '05:52', '23:59'].map(time =>
      getBerlinInstant(date, time),
    ),
  )
  .map(createMasterData);

test('Elif has the same two shifts today on every date', () => {
  for (const data of samples) {
    expect(listTodayShifts(listElifShifts(data), data.now)).toMatchObject([
      { start: '06:00', end: '10:00' },
      { start: '13:00', end: '15:30', isSpecialCleaning: true },
    ]);
  }
});

test('the current week has an overnight shift and a cancelled shift for Elif', () => {
  for (const data of samples) {
    const week = getWeekRange(getBerlinDate(data.now));
    const shifts = listElifShifts(data).filter(shift =>
      isDateInRange(shift.date, week),
    );
    expect(shifts.filter(isOvernight)).toHaveLength(1);
    expect(shifts.filter(shift => shift.status === 'cancelled')).toHaveLength(
      1,
    );
  }
});

test('no two shifts of one person overlap', () => {
  for (const { shifts } of samples) {
    const intervals = shifts.map(shift => ({
      userId: shift.userId,
      ...getBerlinInterval(shift),
    }));
    const overlappingIntervals = intervals.filter(left =>
      intervals.some(
        right =>
          left !== right &&
          left.userId === right.userId &&
          doIntervalsOverlap(left, right),
      ),
    );
    expect(overlappingIntervals).toEqual([]);
  }
});

test('no record is received or decided after the time of seeding', () => {
  for (const data of samples) {
    const records = [
      ...createTimeEntries(data),
      ...createAbsences(data),
      ...createReports(data).reports,
      ...createMessages(data).messages,
    ];
    const instants = records.flatMap(record => [
      record.receivedAt,
      record.decidedAt ?? 0,
    ]);
    expect(Math.max(...instants)).toBeLessThanOrEqual(data.now);
  }
});

test('every time entry has valid times', () => {
  expect(samples.flatMap(createTimeEntries).filter(hasInvalidTimes)).toEqual(
    [],
  );
});
