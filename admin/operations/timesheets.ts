import { getHolidaysByDate } from '../../src/domain/calendar/holidays';
import { groupItems } from '../../src/domain/dispatch/group-items';
import type { Absence } from '../../src/domain/schemas/absence';
import type { Company } from '../../src/domain/schemas/company';
import type { TimeEntry } from '../../src/domain/schemas/time-entry';
import type { User } from '../../src/domain/schemas/user';
import {
  addDays,
  doRangesOverlap,
  getMonth,
  getMonthRange,
} from '../../src/domain/time/calendar-date';
import { needsCorrection } from '../../src/domain/working-time/counted-time';
import {
  calculateWorkingTime,
  type WorkingTime,
} from '../../src/domain/working-time/net-time';
import {
  calculatePremiumMinutes,
  listPremiumPeriods,
  type PremiumMinutes,
  type PremiumPeriods,
} from '../../src/domain/working-time/premium-minutes';
import {
  buildTimesheet,
  getTimesheetEntryRange,
  type Timesheet,
} from '../../src/domain/working-time/timesheet';
import { type Account, readAccounts } from './accounts';
import { buildAbsencesQuery, buildTimeEntriesQuery } from './admin-queries';
import type { AdminContext } from './context';
import { AdminError } from './errors';
import { readDocuments } from './read-documents';
import { readSitesById } from './sites';

export interface ListedEntry {
  entry: TimeEntry;
  siteName: string | null;
}

export interface CountedLine
  extends ListedEntry, Omit<WorkingTime, 'netMinutes'>, PremiumMinutes {
  /** Minutes that an earlier entry already counts. */
  overlapMinutes: number;
  countedMinutes: number;
}

export interface PersonTimesheet extends Account, PremiumMinutes {
  timesheet: Timesheet;
  countedLines: CountedLine[];
  /** Entries that count in no total yet: pending, running, or in need of a correction. */
  openEntries: ListedEntry[];
}

export interface CompanyTimesheets {
  company: Company;
  month: string;
  people: PersonTimesheet[];
}

function isOpen(entry: TimeEntry): boolean {
  return (
    entry.status === 'running' ||
    entry.status === 'pending_approval' ||
    needsCorrection(entry)
  );
}

/** Returns a function that computes the periods once per federal state, since they are the same for its users. */
function createPeriodLookup(
  company: Company,
  month: string,
): (user: User) => PremiumPeriods {
  const { from, to } = getMonthRange(month);
  // An entry of the month's last day can run into the next month.
  const range = { from, to: addDays(to, 1) };
  const periodsByState = new Map<User['federalState'], PremiumPeriods>();
  return user => {
    const periods =
      periodsByState.get(user.federalState) ??
      listPremiumPeriods(range, [
        ...getHolidaysByDate({ company, user }, range).keys(),
      ]);
    periodsByState.set(user.federalState, periods);
    return periods;
  };
}

function buildPersonTimesheet(
  account: Account,
  timesheet: Timesheet,
  periods: PremiumPeriods,
  toListedEntry: (entry: TimeEntry) => ListedEntry,
): PersonTimesheet {
  const countedLines = timesheet.days
    .flatMap(day => day.countedEntries)
    .map(countedEntry => {
      const { entry, countedMinutes } = countedEntry;
      const { netMinutes, ...workingTime } = calculateWorkingTime(entry);
      return {
        ...toListedEntry(entry),
        ...workingTime,
        ...calculatePremiumMinutes(countedEntry, periods),
        overlapMinutes: netMinutes - countedMinutes,
        countedMinutes,
      };
    });
  const sumField = (field: keyof PremiumMinutes): number =>
    countedLines.reduce((sum, line) => sum + line[field], 0);
  return {
    ...account,
    timesheet,
    countedLines,
    openEntries: timesheet.days
      .flatMap(day => day.entries)
      .filter(isOpen)
      .map(toListedEntry),
    nightMinutes: sumField('nightMinutes'),
    sundayMinutes: sumField('sundayMinutes'),
    holidayMinutes: sumField('holidayMinutes'),
  };
}

function hasRecordsIn(
  month: string,
  entries: readonly TimeEntry[],
  absences: readonly Absence[],
): boolean {
  return (
    entries.some(({ date }) => getMonth(date) === month) ||
    absences.some(absence => doRangesOverlap(absence, getMonthRange(month)))
  );
}

/** Includes every active user, and every deactivated one who has an entry or an absence in `month`. Sorted by name. */
export async function readTimesheets(
  context: AdminContext,
  company: Company,
  month: string,
): Promise<CompanyTimesheets> {
  const [allEntries, allAbsences, sitesById] = await Promise.all([
    readDocuments(
      context,
      buildTimeEntriesQuery(company.id, getTimesheetEntryRange(month)),
    ),
    readDocuments(
      context,
      buildAbsencesQuery(company.id, getMonthRange(month)),
    ),
    readSitesById(context, company),
  ]);
  const accounts = [...(await readAccounts(context, company)).values()];
  const userIds = new Set(accounts.map(({ user }) => user.id));
  const orphanedEntry = allEntries.find(({ userId }) => !userIds.has(userId));
  if (orphanedEntry) {
    throw new AdminError(
      `timeEntries/${orphanedEntry.id} belongs to the user ${orphanedEntry.userId}, who has no account. The export would lack these hours.`,
    );
  }

  const entriesByUserId = groupItems(allEntries, ({ userId }) => userId);
  const absencesByUserId = groupItems(allAbsences, ({ userId }) => userId);
  const getPeriods = createPeriodLookup(company, month);
  const toListedEntry = (entry: TimeEntry): ListedEntry => ({
    entry,
    siteName: sitesById.get(entry.siteId ?? '')?.name ?? null,
  });
  const people = accounts.flatMap(account => {
    const { user } = account;
    const entries = entriesByUserId.get(user.id) ?? [];
    const absences = absencesByUserId.get(user.id) ?? [];
    if (!user.isActive && !hasRecordsIn(month, entries, absences)) {
      return [];
    }
    const calendar = { company, user };
    const timesheet = buildTimesheet({ month, calendar, entries, absences });
    return [
      buildPersonTimesheet(account, timesheet, getPeriods(user), toListedEntry),
    ];
  });
  const collator = new Intl.Collator('de');
  people.sort((left, right) =>
    collator.compare(left.user.displayName, right.user.displayName),
  );
  return { company, month, people };
}
