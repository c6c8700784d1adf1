import fc from 'fast-check';
import {
  countWorkingDays,
  listCalendarDays,
} from '../../../src/domain/calendar/absence-days';
import { startsTooEarly } from '../../../src/domain/calendar/absence-request';
import { getHolidaysByDate } from '../../../src/domain/calendar/holidays';
import { getPlannedMinutes } from '../../../src/domain/calendar/shift-plan';
import { federalStateSchema } from '../../../src/domain/schemas/company';
import {
  getBerlinDate,
  getBerlinInstant,
  getBerlinTimeOfDay,
} from '../../../src/domain/time/berlin-time';
import {
  addDays,
  getIsoWeekNumber,
  getMonth,
  getMonthRange,
  getWeekRange,
  getYearRange,
} from '../../../src/domain/time/calendar-date';
import { isTooOldForManualEntry } from '../../../src/domain/working-time/manual-entry';
import { buildTimesheet } from '../../../src/domain/working-time/timesheet';
import { anyEntries, PROPERTY_SEED } from './arbitraries';
import { buildAbsence, buildCalendar } from './factories';

// A script, because `process.env.TZ` has no effect inside Jest's sandbox.

const calendar = buildCalendar();
const leave = buildAbsence('2027-02-08', '2027-02-10');
const anyInstantOfDecade = fc.noBias(
  fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2034, 0) }),
);

function calculateDateResults(instant: number) {
  const date = getBerlinDate(instant);
  const timeOfDay = getBerlinTimeOfDay(instant);
  const week = getWeekRange(date);
  return [
    date,
    timeOfDay,
    week,
    getBerlinInstant(date, timeOfDay),
    getIsoWeekNumber(date),
    getMonthRange(getMonth(date)),
    countWorkingDays(calendar, week),
    getPlannedMinutes({ date, start: timeOfDay, end: '04:30' }),
    isTooOldForManualEntry(addDays(date, -30), instant),
    startsTooEarly({ type: 'vacation', from: date, to: date }, instant),
  ];
}

const results = {
  dates: fc
    .sample(anyInstantOfDecade, { seed: PROPERTY_SEED, numRuns: 300 })
    .map(calculateDateResults),
  holidays: federalStateSchema.options.map(state => [
    ...getHolidaysByDate(buildCalendar(state), getYearRange(2027)),
  ]),
  dayTotals: fc
    .sample(anyEntries, { seed: PROPERTY_SEED, numRuns: 30 })
    .map(entries =>
      buildTimesheet({
        month: '2027-03',
        calendar,
        entries,
        absences: [],
      }).days.map(({ netMinutes }) => netMinutes),
    ),
  leaveDates: listCalendarDays(calendar, [leave], getMonthRange('2027-02'))
    .filter(({ absenceType }) => absenceType === 'vacation')
    .map(({ date }) => date),
};

const utcOffsetHours = -new Date('2027-02-08T12:00Z').getTimezoneOffset() / 60;

process.stdout.write(JSON.stringify({ utcOffsetHours, results }));
