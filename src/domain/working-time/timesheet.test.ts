import fc from 'fast-check';
import {
  anyEntries,
  PROPERTY_SEED,
} from '../../../tests/support/domain/arbitraries';
import {
  buildAbsence,
  buildCalendar,
  buildEntry,
  DATE,
} from '../../../tests/support/domain/factories';
import type { Absence } from '../schemas/absence';
import type { TimeEntry } from '../schemas/time-entry';
import { listCountedEntries, sumCountedMinutes } from './counted-time';
import { buildTimesheet, getTimesheetEntryRange } from './timesheet';

function buildMonth(
  month: string,
  entries: TimeEntry[],
  absences: Absence[] = [],
) {
  return buildTimesheet({
    month,
    calendar: buildCalendar(),
    entries,
    absences,
  });
}

test('a manual entry 22:30–01:15 counts 165 minutes on its start date', () => {
  const entry = buildEntry('22:30', '01:15', {
    source: 'manual',
    status: 'approved',
  });
  const workedDays = buildMonth('2027-02', [entry]).days.filter(
    ({ netMinutes }) => netMinutes > 0,
  );
  expect(workedDays).toMatchObject([{ date: DATE, netMinutes: 165 }]);
});

test('1 February 00:30–02:30 counts 120 minutes in February and none in January', () => {
  const entries = [buildEntry('00:30', '02:30', { date: '2027-02-01' })];
  expect(buildMonth('2027-02', entries).netMinutes).toBe(120);
  expect(buildMonth('2027-01', entries).netMinutes).toBe(0);
});

test('a day lists its entries by start, also those that do not count', () => {
  const rejectedEntry = buildEntry('06:00', '07:00', { status: 'rejected' });
  const doneEntry = buildEntry('08:00', '09:00');
  const { days } = buildMonth('2027-02', [doneEntry, rejectedEntry]);
  expect(days.find(({ date }) => date === DATE)).toMatchObject({
    entries: [rejectedEntry, doneEntry],
    netMinutes: 60,
  });
});

test('an absence across two months counts only its days in the month', () => {
  const absences = [buildAbsence('2027-01-28', '2027-02-02')];
  expect(buildMonth('2027-02', [], absences).absenceTotals.vacation).toBe(2);
});

test('the entry range starts on the last day of the month before', () => {
  expect(getTimesheetEntryRange('2027-03')).toEqual({
    from: '2027-02-28',
    to: '2027-03-31',
  });
});

test('the day totals of Today add up to the month', () => {
  fc.assert(
    fc.property(anyEntries, entries => {
      const { days, netMinutes } = buildMonth('2027-03', entries);
      const dayTotals = days.map(({ date }) =>
        sumCountedMinutes(entries, date),
      );
      expect(dayTotals.reduce((sum, total) => sum + total)).toBe(netMinutes);
    }),
    { seed: PROPERTY_SEED },
  );
});

test('each counted minute is in exactly one month', () => {
  fc.assert(
    fc.property(anyEntries, entries => {
      const expectedMinutes = listCountedEntries(entries).reduce(
        (sum, { countedMinutes }) => sum + countedMinutes,
        0,
      );
      expect(
        buildMonth('2027-03', entries).netMinutes +
          buildMonth('2027-04', entries).netMinutes,
      ).toBe(expectedMinutes);
    }),
    { seed: PROPERTY_SEED },
  );
});
