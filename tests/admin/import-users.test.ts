import { readdirSync, statSync } from 'node:fs';
import { readAccount } from '../../admin/operations/accounts';
import { InvalidInputError } from '../../admin/operations/errors';
import { upsertUsers } from '../../admin/operations/users';
import { getOfficeThreadId } from '../../src/domain/schemas/chat';
import type { Company } from '../../src/domain/schemas/company';
import { auth, readDocument, readDocuments } from '../support/database';
import { createCompany, createUser } from '../support/factories';
import { context } from './support/context';
import {
  createCsvFile,
  createDirectory,
  createFile,
  findFile,
  readSlipPasswords,
} from './support/files';
import { tryAdmin } from './support/run-admin';
import { getReadStatus, signIn } from './support/sign-in';

const USER_LINES = [
  'Benutzername;Name;Rolle;Personalnummer;Sprache;Arbeitstage;Wochenstunden;Urlaubstage',
  'A.Yilmaz;Ayşe Yılmaz;;0042;Türkisch;Mo, Mi-Fr;19,5;18',
  'petra;Petra Krüger;BÜRO;;;;;',
];

function importUsers(
  company: Company,
  path: string,
  outputDirectory: string,
  ...options: string[]
) {
  return tryAdmin(
    'import-users',
    path,
    '--company',
    company.code,
    '--output-directory',
    outputDirectory,
    ...options,
  );
}

function readUsers(company: Company) {
  return readDocuments('users', { companyId: company.id });
}

describe('a first import', () => {
  const slipDirectory = createDirectory();
  let company: Company;

  beforeAll(async () => {
    company = await createCompany();
    const result = await importUsers(
      company,
      createCsvFile(...USER_LINES),
      slipDirectory,
    );
    expect(result.stdout).toContain('Users: 2 created');
  });

  it('stores the contract fields', async () => {
    const { user } = await readAccount(context, company, 'a.yilmaz');
    expect(user).toMatchObject({
      displayName: 'Ayşe Yılmaz',
      role: 'employee',
      personnelNumber: '0042',
      language: 'tr',
      workWeekdays: [1, 3, 4, 5],
      weeklyContractMinutes: 1170,
      annualVacationDays: 18,
    });
  });

  it('prints a password that signs its user in', async () => {
    const [, password = ''] = await readSlipPasswords(slipDirectory);
    const idToken = await signIn({
      companyCode: company.code,
      username: 'petra',
      password,
    });
    expect(await getReadStatus(idToken, company.id)).toBe(200);
  });

  it('lets only the owner read the slips', () => {
    expect(statSync(findFile(slipDirectory, /\.pdf$/)).mode.toString(8)).toBe(
      '100600',
    );
  });

  it('gives Auth the claims and no personal data', async () => {
    const { user } = await readAccount(context, company, 'petra');
    const authUser = await auth.getUser(user.id);
    expect(authUser.customClaims).toEqual({
      companyId: company.id,
      role: 'office',
    });
    expect(JSON.stringify(authUser)).not.toMatch(/petra/i);
  });

  it('creates the office thread', async () => {
    const { user } = await readAccount(context, company, 'petra');
    expect(
      await readDocument('chatThreads', getOfficeThreadId(user.id)),
    ).toMatchObject({
      kind: 'office',
      title: 'Petra Krüger',
      memberIds: [user.id],
    });
  });

  it('can be repeated without a change or a new slip', async () => {
    const { stdout } = await importUsers(
      company,
      createCsvFile(...USER_LINES),
      slipDirectory,
    );
    expect(stdout).toBe('Users: 0 created, 0 updated, 2 unchanged.\n');
    expect(readdirSync(slipDirectory)).toHaveLength(1);
  });
});

it('writes no user and no slip if one row is wrong', async () => {
  const company = await createCompany();
  const slipDirectory = createDirectory();
  const path = createCsvFile(...USER_LINES, 'PETRA;Petra Lang');

  const { exitCode, stderr } = await importUsers(company, path, slipDirectory);

  expect(exitCode).toBe(1);
  expect(stderr).toContain(
    `${path}, row 4, column "Benutzername": An earlier row has the same username.`,
  );
  expect(await readUsers(company)).toEqual([]);
  expect(readdirSync(slipDirectory)).toEqual([]);
});

it('writes no user and no slip in a dry run', async () => {
  const company = await createCompany();
  const slipDirectory = createDirectory();

  const { stdout } = await importUsers(
    company,
    createCsvFile(...USER_LINES),
    slipDirectory,
    '--dry-run',
  );

  expect(stdout).toContain('Users: 2 created');
  expect(await readUsers(company)).toEqual([]);
  expect(readdirSync(slipDirectory)).toEqual([]);
});

it('creates no user if the slips cannot be saved', async () => {
  const company = await createCompany();
  const { exitCode } = await importUsers(
    company,
    createCsvFile(...USER_LINES),
    createFile('not-a-directory', ''),
  );
  expect(exitCode).toBe(1);
  expect(await readUsers(company)).toEqual([]);
});

it('completes a run that was interrupted before the Auth user existed, and keeps its password', async () => {
  const company = await createCompany();
  const { id, credentials } = await createUser(company);
  await auth.deleteUser(id);

  await upsertUsers(context, company, [
    { username: credentials.username, displayName: 'Elif Kaya' },
  ]);

  expect(await getReadStatus(await signIn(credentials), company.id)).toBe(200);
});

it('keeps the language, the deactivation and the omitted fields of a stored user', async () => {
  const company = await createCompany();
  const keptFields = {
    language: 'pl',
    isActive: false,
    personnelNumber: '7',
  } as const;
  const { id } = await createUser(company, { username: 'ewa', ...keptFields });

  await upsertUsers(context, company, [
    { username: 'EWA', displayName: 'Ewa Nowak', language: 'de' },
  ]);

  expect(await readDocument('users', id)).toMatchObject({
    displayName: 'Ewa Nowak',
    ...keptFields,
  });
});

it('refuses to change the role of a stored user', async () => {
  const company = await createCompany();
  await createUser(company, { username: 'ewa' });
  await expect(
    upsertUsers(context, company, [
      { username: 'ewa', displayName: 'Ewa', role: 'office' },
    ]),
  ).rejects.toThrow('set-role');
});

it("refuses a stored user's personnel number, whatever its leading zeros", async () => {
  const company = await createCompany();
  await createUser(company, { username: 'ewa', personnelNumber: '0042' });
  await expect(
    upsertUsers(context, company, [
      { username: 'jan', displayName: 'Jan', personnelNumber: '42' },
    ]),
  ).rejects.toThrow(InvalidInputError);
});

it('keeps the leading zeros of a personnel number that a spreadsheet has dropped', async () => {
  const company = await createCompany();
  const { id } = await createUser(company, {
    username: 'ewa',
    personnelNumber: '0042',
  });
  await upsertUsers(context, company, [
    { username: 'ewa', displayName: 'Ewa', personnelNumber: '42' },
  ]);
  expect((await readDocument('users', id)).personnelNumber).toBe('0042');
});
