import {
  listPublishedDocuments,
  publishDocuments,
  withdrawDocuments,
} from '../../admin/operations/documents';
import type { Company } from '../../src/domain/schemas/company';
import { readDocuments } from '../support/database';
import { type Account, createCompany, createUser } from '../support/factories';
import { bucketDirectory, context, readStoredFile } from './support/context';
import { buildPdfFile, createDirectory, createFile } from './support/files';
import { tryAdmin } from './support/run-admin';

let company: Company;
let anna: Account;

beforeEach(async () => {
  company = await createCompany();
  anna = await createUser(company, { personnelNumber: '0042' });
  await createUser(company, { personnelNumber: '0107' });
});

function runPublish(category: string, path: string) {
  return tryAdmin(
    'publish-documents',
    path,
    '--category',
    category,
    '--company',
    company.code,
    '--bucket-directory',
    bucketDirectory,
  );
}

function readPublishedDocuments() {
  return readDocuments('documents', { companyId: company.id });
}

function publishPayslip(userId: string | null) {
  return publishDocuments(context, company, [
    {
      category: 'payslip',
      userId,
      title: 'Januar',
      file: buildPdfFile('Anna'),
    },
  ]);
}

it('publishes a briefing to all users', async () => {
  await runPublish(
    'briefing',
    createFile('Leitern.pdf', buildPdfFile('Leitern')),
  );
  expect(await readPublishedDocuments()).toMatchObject([
    { userId: null, category: 'briefing', title: 'Leitern' },
  ]);
});

it('stores each payslip under the key of the user with its personnel number', async () => {
  const directory = createDirectory({
    'Lohn_2027-01_42.pdf': buildPdfFile('Anna'),
    'Lohn_2027-01_0107.pdf': buildPdfFile('Ben'),
    '.DS_Store': '',
  });

  await runPublish('payslip', directory);

  const [payslip] = await readDocuments('documents', { userId: anna.id });
  expect(payslip?.path).toContain(`/users/${anna.id}/documents/`);
  expect(await readStoredFile(payslip?.path)).toEqual(buildPdfFile('Anna'));
});

it('publishes nothing if one file matches nobody', async () => {
  const directory = createDirectory({
    '0042.pdf': buildPdfFile('Anna'),
    '9999.pdf': buildPdfFile('Other'),
  });

  const { exitCode, stderr } = await runPublish('payslip', directory);

  expect(exitCode).toBe(1);
  expect(stderr).toContain(
    '9999.pdf: The personnel number 9999 belongs to no user.',
  );
  expect(await readPublishedDocuments()).toEqual([]);
});

it('does not publish a directory to all users', async () => {
  const { stderr } = await runPublish(
    'briefing',
    createDirectory({ '0042.pdf': buildPdfFile('Anna') }),
  );
  expect(stderr).toContain('A briefing goes to all users');
  expect(await readPublishedDocuments()).toEqual([]);
});

it('does not publish a payslip without an addressee', async () => {
  await expect(publishPayslip(null)).rejects.toThrow('needs an addressee');
});

it('changes nothing when a document is published again', async () => {
  const documents = await publishPayslip(anna.id);
  await publishPayslip(anna.id);
  expect(await readPublishedDocuments()).toEqual(documents);
});

it('removes the record and the file of a withdrawn payslip', async () => {
  const [payslip] = await publishPayslip(anna.id);

  await withdrawDocuments(
    context,
    await listPublishedDocuments(context, company, {
      category: 'payslip',
      title: 'Januar',
    }),
  );

  expect(await readPublishedDocuments()).toEqual([]);
  expect(await readStoredFile(payslip?.path)).toBeNull();
});
