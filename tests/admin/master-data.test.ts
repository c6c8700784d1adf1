import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { PRODUCT_COLUMNS } from '../../admin/formats/product-format';
import { SHIFT_COLUMNS } from '../../admin/formats/shift-format';
import { SITE_COLUMNS, TASK_COLUMNS } from '../../admin/formats/site-formats';
import { TEAM_COLUMNS } from '../../admin/formats/team-format';
import { prepareProductImport } from '../../admin/imports/product-import';
import { prepareShiftImport } from '../../admin/imports/shift-import';
import {
  prepareSiteImport,
  prepareTaskImport,
} from '../../admin/imports/site-imports';
import { prepareTeamImport } from '../../admin/imports/team-import';
import * as companies from '../../admin/operations/companies';
import type { Company } from '../../src/domain/schemas/company';
import {
  readDocument,
  readDocuments,
  updateDocument,
} from '../support/database';
import { createCompany, createUser } from '../support/factories';
import {
  bucketDirectory,
  context,
  createImporter,
  readStoredFile,
} from './support/context';
import {
  buildPdfFile,
  buildPngFile,
  createCsvFile,
  createDirectory,
} from './support/files';
import { runAdmin } from './support/run-admin';

const importSites = createImporter(SITE_COLUMNS, prepareSiteImport);
const importTasks = createImporter(TASK_COLUMNS, prepareTaskImport);
const importProducts = createImporter(PRODUCT_COLUMNS, prepareProductImport);
const importTeams = createImporter(TEAM_COLUMNS, prepareTeamImport);

let company: Company;

beforeEach(async () => {
  company = await createCompany({ federalState: 'BY' });
});

describe('a company', () => {
  it("cannot take another company's code in other letter case", async () => {
    const input = {
      code: company.code.toLowerCase(),
      name: 'Other',
      federalState: 'BE',
    } as const;
    await expect(companies.createCompany(context, input)).rejects.toThrow(
      'belongs to the company "Test Cleaning"',
    );
  });

  it('can be created twice with the same values', async () => {
    const input = {
      code: randomUUID(),
      name: 'Glanz',
      federalState: 'BE',
    } as const;
    const createdCompany = await companies.createCompany(context, input);
    expect(await companies.createCompany(context, input)).toEqual(
      createdCompany,
    );
  });

  it('takes its holidays, cloth colours and mopping steps from files', async () => {
    const image = buildPngFile('step');
    const directory = createDirectory({
      'holidays.csv':
        'Datum;Name;Feiertag\n08.08.2027;Friedensfest;\n15.08.2027;;nein',
      'colours.csv': 'Farbe;Bereich\nGrün;Küche',
      'steps.csv': 'Text;Text tr;Bild\nWischen;Sil;bilder\\1.png',
      'bilder/1.png': image,
    });

    await runAdmin(
      ...['update-company', '--company', company.code],
      ...['--bucket-directory', bucketDirectory],
      ...['--holidays', join(directory, 'holidays.csv')],
      ...['--cloth-colours', join(directory, 'colours.csv')],
      ...['--mopping-steps', join(directory, 'steps.csv')],
    );

    const stored = await readDocument('companies', company.id);
    expect(stored).toMatchObject({
      officePhoneNumber: company.officePhoneNumber,
      holidayOverrides: [
        { date: '2027-08-08', name: 'Friedensfest', isHoliday: true },
        { date: '2027-08-15', name: null, isHoliday: false },
      ],
      clothColors: [{ colour: 'green', area: 'Küche' }],
      mopSteps: [{ order: 1, text: { de: 'Wischen', tr: 'Sil' } }],
    });
    expect(await readStoredFile(stored.mopSteps[0]?.imagePath)).toEqual(image);
  });
});

describe('sites and tasks', () => {
  const TASK_HEADER = 'Objekt;Raum;Aufgabe;Wochentage;Sonderwunsch';

  async function readSite() {
    return (await readDocuments('sites', { companyId: company.id }))[0]!;
  }

  beforeEach(async () => {
    await importSites(
      company,
      createCsvFile(
        'Objekt;Adresse;Breitengrad;Längengrad',
        'Kita;Weg 1;48,3;10,9',
      ),
    );
    await importTasks(
      company,
      createCsvFile(
        TASK_HEADER,
        'Kita;Flur;Wischen',
        'Kita;Bad;Spiegel;Fr;x',
        'Kita;flur;Müll',
      ),
    );
  });

  it('groups the tasks by room, in the order of the file', async () => {
    expect((await readSite()).rooms).toMatchObject([
      {
        name: 'Flur',
        sort: 0,
        tasks: [{ title: 'Wischen' }, { title: 'Müll' }],
      },
      {
        name: 'Bad',
        sort: 1,
        tasks: [{ title: 'Spiegel', weekdays: [5], isSpecialRequest: true }],
      },
    ]);
  });

  it('keeps the id of a task that moves in the file, so that its checks stay', async () => {
    const [, bathroom] = (await readSite()).rooms;
    await importTasks(
      company,
      createCsvFile(TASK_HEADER, 'Kita;Bad;Spiegel;Fr;x'),
    );
    expect((await readSite()).rooms.flatMap(room => room.tasks)).toEqual(
      bathroom?.tasks,
    );
  });

  it('keeps rooms and coordinates when a file has only name and address', async () => {
    const site = await readSite();
    await importSites(company, createCsvFile('Objekt;Adresse', 'Kita;Weg 1a'));
    expect(await readSite()).toEqual({ ...site, address: 'Weg 1a' });
  });
});

describe('products', () => {
  function importCleaner(files: Record<string, Buffer>) {
    const directory = createDirectory({
      'products.csv':
        'Produkt;Einheit;Sicherheitsdatenblatt\nReiniger;Flasche;sheet.pdf',
      ...files,
    });
    return importProducts(company, join(directory, 'products.csv'));
  }

  async function readSheetKey() {
    const [product] = await readDocuments('products', {
      companyId: company.id,
    });
    return product?.safetySheetPath;
  }

  it('uploads the files that the rows name', async () => {
    await importCleaner({ 'sheet.pdf': buildPdfFile('1') });
    expect(await readStoredFile(await readSheetKey())).toEqual(
      buildPdfFile('1'),
    );
  });

  it('gives changed content a new key', async () => {
    await importCleaner({ 'sheet.pdf': buildPdfFile('1') });
    const firstKey = await readSheetKey();
    await importCleaner({ 'sheet.pdf': buildPdfFile('2') });
    expect(await readSheetKey()).not.toBe(firstKey);
  });

  it('refuses a missing file', async () => {
    await expect(importCleaner({})).rejects.toThrow(
      /row 2, column "Sicherheitsdatenblatt": .*does not exist/,
    );
  });

  it('refuses a sheet that is no PDF', async () => {
    await expect(
      importCleaner({ 'sheet.pdf': buildPngFile('1') }),
    ).rejects.toThrow('not application/pdf');
  });
});

it("replaces a team's members and keeps its message counts", async () => {
  const anna = await createUser(company, { username: 'anna' });
  const ben = await createUser(company, { username: 'ben' });
  await importTeams(
    company,
    createCsvFile('Team;Benutzername', 'Nord;anna', 'Nord;ben'),
  );
  const { id } = (
    await readDocuments('chatThreads', { companyId: company.id })
  )[0]!;
  await updateDocument('chatThreads', id, { messageCounts: { [anna.id]: 3 } });

  await importTeams(company, createCsvFile('Team;Benutzername', 'Nord;ben'));

  expect(await readDocument('chatThreads', id)).toMatchObject({
    kind: 'team',
    memberIds: [ben.id],
    messageCounts: { [anna.id]: 3 },
  });
});

it.each([
  ['csv', 'en'],
  ['xlsx', 'de'],
])(
  'imports the %s templates with %s headers as they are',
  async (format, language) => {
    const directory = createDirectory();
    const getPath = (name: string) => join(directory, `${name}.${format}`);
    await runAdmin(
      'write-templates',
      '--output-directory',
      directory,
      '--format',
      format,
      '--language',
      language,
    );

    await runAdmin(
      'import-users',
      getPath('users'),
      '--company',
      company.code,
      '--output-directory',
      directory,
    );
    const results = [
      await importSites(company, getPath('sites')),
      await importTasks(company, getPath('tasks')),
      await createImporter(SHIFT_COLUMNS, prepareShiftImport)(
        company,
        getPath('shifts'),
      ),
      await importProducts(company, getPath('products')),
      await importTeams(company, getPath('teams')),
    ];

    expect(results.map(({ created, updated }) => created + updated)).toEqual([
      2, 1, 12, 2, 1,
    ]);
  },
);
