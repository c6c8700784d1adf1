import type { AbsenceType } from '../../src/domain/schemas/absence';
import { describeEntry, describeOpenStatus } from '../export/entry-texts';
import { formatDuration, formatShortDate } from '../german-format';
import type {
  CountedLine,
  ListedEntry,
  PersonTimesheet,
} from '../operations/timesheets';

const ABSENCE_TEXTS: Record<AbsenceType, string> = {
  vacation: 'Urlaub',
  sick: 'Krank',
  holiday: 'Feiertag',
};

export const RECORD_COLUMNS = [
  { field: 'date', header: 'Datum', width: 54, align: 'left' },
  { field: 'site', header: 'Objekt', width: 133, align: 'left' },
  { field: 'start', header: 'Beginn', width: 42, align: 'right' },
  { field: 'end', header: 'Ende', width: 50, align: 'right' },
  { field: 'breakDuration', header: 'Pause', width: 42, align: 'right' },
  { field: 'duration', header: 'Dauer', width: 44, align: 'right' },
  { field: 'recordedDate', header: 'Erfasst am', width: 62, align: 'right' },
  { field: 'remark', header: 'Bemerkung', width: 88, align: 'left' },
] as const;

/** One line of the working-time record. */
export type RecordRow = Partial<
  Record<(typeof RECORD_COLUMNS)[number]['field'], string>
>;

function buildEntryRow({ entry, siteName }: ListedEntry): RecordRow {
  const { start, end, endsOnLaterDay, recordedDate, source } =
    describeEntry(entry);
  return {
    date: formatShortDate(entry.date),
    site: siteName ?? '',
    start,
    end: `${endsOnLaterDay ? '(+) ' : ''}${end ?? ''}`,
    recordedDate,
    remark: source,
  };
}

function buildCountedRow(line: CountedLine): RecordRow {
  const { recordedBreakMinutes, autoBreakMinutes, overlapMinutes } = line;
  const breakDuration = formatDuration(recordedBreakMinutes + autoBreakMinutes);
  const duration = formatDuration(line.countedMinutes);
  return {
    ...buildEntryRow(line),
    breakDuration:
      autoBreakMinutes > 0 ? `(A) ${breakDuration}` : breakDuration,
    duration: overlapMinutes > 0 ? `(Ü) ${duration}` : duration,
  };
}

/** Lists the counted entries, and the absences on the person's work weekdays, by date. */
export function listCountedRows({
  timesheet,
  countedLines,
}: PersonTimesheet): RecordRow[] {
  return timesheet.days.flatMap(({ date, isWorkWeekday, absenceType }) => [
    ...(isWorkWeekday && absenceType
      ? [{ date: formatShortDate(date), remark: ABSENCE_TEXTS[absenceType] }]
      : []),
    ...countedLines
      .filter(({ entry }) => entry.date === date)
      .map(buildCountedRow),
  ]);
}

export function listOpenRows({ openEntries }: PersonTimesheet): RecordRow[] {
  return openEntries.map(line => ({
    ...buildEntryRow(line),
    remark: describeOpenStatus(line.entry),
  }));
}
