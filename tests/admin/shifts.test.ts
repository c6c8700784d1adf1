import { SHIFT_COLUMNS } from '../../admin/formats/shift-format';
import { prepareShiftImport } from '../../admin/imports/shift-import';
import { cancelShifts } from '../../admin/operations/cancel-shifts';
import { upsertSites } from '../../admin/operations/sites';
import { compareShifts } from '../../src/domain/calendar/shift-plan';
import type { Company } from '../../src/domain/schemas/company';
import type { Shift } from '../../src/domain/schemas/shift';
import {
  firestore,
  readDocument,
  readDocuments,
  storeDocument,
  updateDocument,
} from '../support/database';
import { createCompany, createUser } from '../support/factories';
import { context, createImporter } from './support/context';
import { createCsvFile } from './support/files';
import { runAdmin } from './support/run-admin';

const HEADER =
  'Objekt;Benutzername;Datum;Beginn;Ende;Wochentage;Von;Bis;Ohne Feiertage';
const ROW = 'Kita;anna;13.01.2027;6:00;9:30';
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const runImport = createImporter(SHIFT_COLUMNS, prepareShiftImport);

let company: Company;
let annaId: string;
let benId: string;

beforeEach(async () => {
  company = await createCompany({ federalState: 'BY' });
  annaId = (await createUser(company, { username: 'anna' })).id;
  benId = (await createUser(company, { username: 'ben' })).id;
  await upsertSites(context, company, [
    { name: 'Kita', address: 'Weg 1' },
    { name: 'Praxis', address: 'Weg 2' },
  ]);
});

function importShifts(rows: string[], options = {}) {
  return runImport(company, createCsvFile(HEADER, ...rows), options);
}

async function readShifts() {
  return (await readDocuments('shifts', { companyId: company.id })).sort(
    compareShifts,
  );
}

async function importOneShift() {
  await importShifts([ROW]);
  return (await readShifts())[0]!;
}

function createCoverRequest({ id, ...shift }: Shift) {
  return storeDocument('coverRequests', {
    ...shift,
    shiftId: id,
    siteName: 'Kita',
    siteAddress: 'Weg 1',
    sentTo: [benId],
    status: 'open',
    createdAt: 0,
  });
}

describe('import-shifts', () => {
  it('finds site and user in any letter case', async () => {
    await importShifts(['KITA;Anna;13.01.2027;22:00;1:15']);
    expect(await readShifts()).toMatchObject([
      {
        userId: annaId,
        date: '2027-01-13',
        start: '22:00',
        end: '01:15',
        status: 'planned',
      },
    ]);
  });

  it('creates a recurring shift on each of its weekdays', async () => {
    await importShifts(['Kita;anna;;6:00;8:00;Mo, Mi;04.01.2027;11.01.2027']);
    expect((await readShifts()).map(({ date }) => date)).toEqual([
      '2027-01-04',
      '2027-01-06',
      '2027-01-11',
    ]);
  });

  it('leaves out public holidays on request', async () => {
    await importShifts([
      'Kita;anna;;6:00;8:00;Mo, Mi;04.01.2027;11.01.2027;ja',
    ]);
    expect((await readShifts()).map(({ date }) => date)).toEqual([
      '2027-01-04',
      '2027-01-11',
    ]);
  });

  it('keeps equal rows without a user as separate shifts', async () => {
    const rows = ['Kita;;13.01.2027;6:00;8:00', 'Kita;;13.01.2027;6:00;8:00'];
    await importShifts(rows);
    expect(await importShifts(rows)).toMatchObject({
      created: 0,
      unchanged: 2,
    });
  });

  it('keeps a cover assignment and a note when it is repeated', async () => {
    const { id } = await importOneShift();
    const officeFields = {
      userId: benId,
      status: 'assigned',
      importantNote: 'Schlüssel',
    } as const;
    await updateDocument('shifts', id, officeFields);

    await importShifts([ROW]);

    expect(await readShifts()).toMatchObject([officeFields]);
  });

  it('creates only the missing shifts of an interrupted run', async () => {
    const rows = ['Kita;anna;;6:00;8:00;Mo-Fr;04.01.2027;08.01.2027'];
    await importShifts(rows);
    await firestore.doc(`shifts/${(await readShifts())[2]?.id}`).delete();
    expect(await importShifts(rows)).toMatchObject({
      created: 1,
      updated: 0,
      unchanged: 4,
    });
  });

  it('copies a changed end to the open cover request', async () => {
    const request = await createCoverRequest(await importOneShift());
    await importShifts(['Kita;anna;13.01.2027;6:00;11:00']);
    expect((await readDocument('coverRequests', request.id)).end).toBe('11:00');
  });

  it('refuses a changed start that would leave the user with both shifts', async () => {
    await importOneShift();
    await expect(
      importShifts(['Kita;anna;13.01.2027;6:30;9:30']),
    ).rejects.toThrow(
      'row 2, column "Beginn": The shift overlaps the user\'s shift on 2027-01-13 from 06:00 to 09:30.',
    );
  });

  it('accepts an overlap on request', async () => {
    const counts = await importShifts(
      [ROW, 'Praxis;anna;13.01.2027;7:00;8:00'],
      { allowOverlaps: true },
    );
    expect(counts.created).toBe(2);
  });

  it('refuses a new shift for a deactivated user', async () => {
    await updateDocument('users', annaId, { isActive: false });
    await expect(importShifts([ROW])).rejects.toThrow(
      'column "Benutzername": The user is deactivated.',
    );
  });

  it.each([
    [
      'Hotel;ben;14.01.2027;6:00;8:00',
      'column "Objekt": "Hotel" is not a site',
    ],
    [
      'Kita;carla;14.01.2027;6:00;8:00',
      'column "Benutzername": "carla" is not a username',
    ],
    [
      'Kita;ben;30.02.2027;6:00;8:00',
      'column "Datum": "30.02.2027" is not a valid date',
    ],
    ['Kita;ben;;6:00;8:00;Mo', 'column "Datum": Give either a date'],
    [
      'Kita;ben;14.01.2027;6:00;8:00;Mo',
      'column "Wochentage": The value is not the weekday of 2027-01-14',
    ],
    [
      'Kita;ben;14.01.2027;6:00;06:00',
      'column "Ende": The end equals the start',
    ],
    ['Kita;ben;;6:00;8:00;Mo;04.01.2027;04.01.2072', 'column "Bis": The range'],
    [ROW, 'column "Beginn": An earlier row has the same'],
  ])('writes nothing if a later row is %s', async (row, message) => {
    await expect(importShifts([ROW, row])).rejects.toThrow(`row 3, ${message}`);
    expect(await readShifts()).toEqual([]);
  });

  it('refuses rows that expand to more than 200,000 shifts', async () => {
    const rows = Array(300).fill(
      'Kita;;;6:00;8:00;täglich;01.01.2027;31.12.2028',
    );
    await expect(importShifts(rows)).rejects.toThrow('more than 200000 shifts');
  });
});

describe('cancel-shifts', () => {
  it('cancels only the shifts of the range, site and user', async () => {
    await importShifts([
      'Kita;anna;;6:00;7:00;Di-Do;12.01.2027;14.01.2027',
      'Kita;ben;13.01.2027;8:00;9:00',
      'Praxis;anna;13.01.2027;10:00;11:00',
    ]);

    await runAdmin(
      'cancel-shifts',
      '--company',
      company.code,
      '--from',
      '13.01.2027',
      '--to',
      '2027-01-13',
      '--site',
      'kita',
      '--username',
      'anna',
    );

    const cancelledShifts = (await readShifts()).filter(
      ({ status }) => status === 'cancelled',
    );
    expect(cancelledShifts).toMatchObject([
      { date: '2027-01-13', start: '06:00' },
    ]);
  });

  it('withdraws the open cover request', async () => {
    const request = await createCoverRequest(await importOneShift());
    await cancelShifts(context, company, JANUARY);
    expect((await readDocument('coverRequests', request.id)).status).toBe(
      'withdrawn',
    );
  });

  it('is not undone by a repeated import', async () => {
    await importOneShift();
    await cancelShifts(context, company, JANUARY);
    await importShifts([ROW]);
    expect(await readShifts()).toMatchObject([{ status: 'cancelled' }]);
  });

  it('is undone by an import that restores cancelled shifts', async () => {
    await importOneShift();
    await cancelShifts(context, company, JANUARY);
    await importShifts([ROW], { restoreCancelled: true });
    expect(await readShifts()).toMatchObject([{ status: 'planned' }]);
  });
});
