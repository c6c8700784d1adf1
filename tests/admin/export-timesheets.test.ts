import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readSheet } from 'read-excel-file/node';
import { readTimesheets } from '../../admin/operations/timesheets';
import type { Company } from '../../src/domain/schemas/company';
import type { TimeEntry } from '../../src/domain/schemas/time-entry';
import { getBerlinInstant } from '../../src/domain/time/berlin-time';
import { firestore, storeDocument } from '../support/database';
import {
  createCompany,
  createShift,
  createSite,
  createTimeEntry,
  createUser,
} from '../support/factories';
import { context } from './support/context';
import {
  createDirectory,
  findFile,
  readExportedCsv,
  readPdfText,
} from './support/files';
import { runAdmin, tryAdmin } from './support/run-admin';

const outputDirectory = createDirectory();
let company: Company;

function getExportArguments(directory: string) {
  return [
    'export-timesheets',
    '--company',
    company.code,
    '--month',
    '2027-01',
    '--output-directory',
    directory,
  ];
}

function readCsv(name: string) {
  return readExportedCsv(join(outputDirectory, `stunden-2027-01-${name}.csv`));
}

beforeAll(async () => {
  company = await createCompany({ federalState: 'BY' });
  const site = await createSite(company, { name: 'Kita; Nord' });
  const ayse = await createUser(company, {
    displayName: 'Ayşe Yılmaz',
    personnelNumber: '0042',
  });
  const formerEmployee = await createUser(company, {
    displayName: '=1+1',
    isActive: false,
  });
  await createUser(company, { displayName: 'Left long ago', isActive: false });

  const createEntry = async (
    date: string,
    start: string,
    end: string,
    fields: Partial<TimeEntry> = {},
    user = ayse,
  ) =>
    createTimeEntry(
      await createShift(user, site, { date, start, end }),
      fields,
    );
  await createEntry('2026-12-31', '08:00', '10:00');
  await createEntry('2027-01-04', '08:00', '15:00');
  // 6 January is a public holiday in Bavaria, and 10 January is a Sunday.
  await createEntry('2027-01-05', '21:00', '01:15');
  await createEntry('2027-01-10', '04:00', '06:00', {
    source: 'manual',
    status: 'approved',
    recordedAt: getBerlinInstant('2027-01-14', '12:00'),
  });
  await createEntry('2027-01-11', '08:00', '09:00', {
    source: 'manual',
    status: 'pending_approval',
  });
  await createEntry('2027-01-12', '08:00', '09:00', {
    source: 'manual',
    status: 'rejected',
  });
  await createEntry('2027-01-13', '06:00', '21:00');
  await createEntry('2027-01-14', '08:00', '09:00', { status: 'running' });
  await createEntry('2027-01-04', '08:00', '09:00', {}, formerEmployee);
  await storeDocument('absences', {
    companyId: company.id,
    userId: ayse.id,
    type: 'vacation',
    from: '2027-01-28',
    to: '2027-02-05',
    status: 'approved',
    revision: 1,
    recordedAt: 0,
  });
  await runAdmin(...getExportArguments(outputDirectory));
});

it("totals a person's working time, premium minutes and absence days", () => {
  expect(readCsv('personen')[1]).toMatchObject({
    Personalnummer: '0042',
    'Arbeitszeit (Min.)': '765',
    'Arbeitszeit (Std.)': '12,75',
    'Nacht (Min.)': '255',
    'Sonntag (Min.)': '120',
    'Feiertag (Min.)': '75',
    Urlaubstage: '2',
    Krankheitstage: '0',
    Feiertage: '2',
    'Offene Einträge': '3',
  });
});

it('shows the automatic break of an entry', () => {
  expect(readCsv('eintraege')[1]).toMatchObject({
    Datum: '04.01.2027',
    Objekt: 'Kita; Nord',
    Beginn: '08:00',
    Ende: '15:00',
    'Automatische Pause (Min.)': '30',
    'Arbeitszeit (Min.)': '390',
  });
});

it('lists pending, overlong and running entries apart', () => {
  expect(readCsv('offen').map(row => [row.Datum, row.Status])).toEqual([
    ['11.01.2027', 'wartet auf Freigabe'],
    ['13.01.2027', 'Korrektur nötig'],
    ['14.01.2027', 'läuft noch'],
  ]);
});

it('includes a deactivated user only if the month has records of theirs', () => {
  expect(readCsv('personen').map(row => row['Arbeitszeit (Min.)'])).toEqual([
    '60',
    '765',
  ]);
});

it('keeps a name that starts with = as text', () => {
  expect(readCsv('personen')[0]?.Name).toBe("'=1+1");
});

it('writes CSV with a byte order mark and semicolons', () => {
  const text = readFileSync(
    join(outputDirectory, 'stunden-2027-01-personen.csv'),
    'utf8',
  );
  expect(text).toMatch(/^\uFEFFPersonalnummer;Name;.*\r\n/);
});

it('keeps personnel numbers and names as text in the workbook', async () => {
  const rows = await readSheet(
    readFileSync(join(outputDirectory, 'stunden-2027-01.xlsx')),
  );
  expect(rows.slice(1).map(row => row.slice(0, 2))).toEqual([
    [null, '=1+1'],
    ['0042', 'Ayşe Yılmaz'],
  ]);
});

it('shows start, end, break, duration and date recorded in the PDF', async () => {
  const text = await readPdfText(findFile(outputDirectory, /-0042-/));
  expect(text).toContain('Ayşe Yılmaz');
  expect(text).toContain(
    'So 10.01. Kita; Nord 04:00 06:00 0:00 2:00 14.01.2027 nachgetragen',
  );
  expect(text).toContain('Summe 12:45');
});

it('does not overwrite an earlier export', async () => {
  const directory = createDirectory();
  const path = join(directory, 'stunden-2027-01-offen.csv');
  writeFileSync(path, 'earlier');

  const { stderr } = await tryAdmin(...getExportArguments(directory));

  expect(stderr).toContain('--overwrite');
  expect(readFileSync(path, 'utf8')).toBe('earlier');
});

it('stops at an unreadable record instead of leaving it out', async () => {
  const otherCompany = await createCompany();
  await firestore
    .collection('absences')
    .add({ companyId: otherCompany.id, to: '2027-01-15' });
  await expect(
    readTimesheets(context, otherCompany, '2027-01'),
  ).rejects.toThrow('has invalid fields');
});
