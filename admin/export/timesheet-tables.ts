import type { PremiumMinutes } from '../../src/domain/working-time/premium-minutes';
import { formatDate } from '../german-format';
import type { ListedEntry, PersonTimesheet } from '../operations/timesheets';
import type { OutputCell, OutputTable } from '../tables/write-table';
import {
  describeEntry,
  describeFlags,
  describeOpenStatus,
} from './entry-texts';

const PERSON_HEADERS = ['Personalnummer', 'Name', 'Benutzername'];
const ENTRY_HEADERS = [
  'Datum',
  'Objekt',
  'Beginn',
  'Ende',
  'Erfasst am',
  'Erfassung',
];
const TOTAL_HEADERS = [
  'Arbeitszeit (Min.)',
  'Arbeitszeit (Std.)',
  'Nacht (Min.)',
  'Sonntag (Min.)',
  'Feiertag (Min.)',
];

function toHours(minutes: number): number {
  return Math.round((minutes / 60) * 100) / 100;
}

function listPersonCells({ user, username }: PersonTimesheet): OutputCell[] {
  return [user.personnelNumber, user.displayName, username];
}

function listEntryCells({ entry, siteName }: ListedEntry): OutputCell[] {
  const { start, end, recordedDate, source } = describeEntry(entry);
  return [formatDate(entry.date), siteName, start, end, recordedDate, source];
}

function listTotalCells(
  minutes: number,
  premiums: PremiumMinutes,
): OutputCell[] {
  const { nightMinutes, sundayMinutes, holidayMinutes } = premiums;
  return [
    minutes,
    toHours(minutes),
    nightMinutes,
    sundayMinutes,
    holidayMinutes,
  ];
}

export function buildPeopleTable(
  people: readonly PersonTimesheet[],
): OutputTable {
  return {
    name: 'Personen',
    headers: [
      ...PERSON_HEADERS,
      ...TOTAL_HEADERS,
      'Urlaubstage',
      'Krankheitstage',
      'Feiertage',
      'Offene Einträge',
    ],
    rows: people.map(person => {
      const { netMinutes, absenceTotals } = person.timesheet;
      return [
        ...listPersonCells(person),
        ...listTotalCells(netMinutes, person),
        absenceTotals.vacation,
        absenceTotals.sick,
        absenceTotals.holiday,
        person.openEntries.length,
      ];
    }),
  };
}

export function buildEntriesTable(
  people: readonly PersonTimesheet[],
): OutputTable {
  return {
    name: 'Einträge',
    headers: [
      ...PERSON_HEADERS,
      ...ENTRY_HEADERS,
      'Anwesenheit (Min.)',
      'Pause (Min.)',
      'Automatische Pause (Min.)',
      'Überschneidung (Min.)',
      ...TOTAL_HEADERS,
      'Hinweise',
    ],
    rows: people.flatMap(person =>
      person.countedLines.map(line => [
        ...listPersonCells(person),
        ...listEntryCells(line),
        line.grossMinutes,
        line.recordedBreakMinutes,
        line.autoBreakMinutes,
        line.overlapMinutes,
        ...listTotalCells(line.countedMinutes, line),
        describeFlags(line.entry),
      ]),
    ),
  };
}

export function buildOpenEntriesTable(
  people: readonly PersonTimesheet[],
): OutputTable {
  return {
    name: 'Offene Einträge',
    headers: [...PERSON_HEADERS, ...ENTRY_HEADERS, 'Status', 'Begründung'],
    rows: people.flatMap(person =>
      person.openEntries.map(line => [
        ...listPersonCells(person),
        ...listEntryCells(line),
        describeOpenStatus(line.entry),
        line.entry.reason,
      ]),
    ),
  };
}
