import { randomUUID } from 'node:crypto';
import { getUserDocumentKey } from '../../src/domain/media-keys';
import { getBerlinInstant } from '../../src/domain/time/berlin-time';
import { waitForEmptyQueue, waitForStoredCache } from '../support/clock-flows';
import { firestore, readDocuments, storeDocument } from '../support/database';
import { createCompany, createUser } from '../support/factories';
import { launchSignedInApp, openTab, pressButton } from '../support/flows';
import {
  createPdf,
  createPublicPdfKey,
  readShownPdf,
  storeFile,
} from '../support/material';
import { confirmSignOut, requestSignOut } from '../support/settings';
import { waitUntil } from '../support/wait-until';

const PAYSLIP = createPdf('Net pay: 1,634.20');
const NOW = getBerlinInstant('2027-01-13', '09:00');

async function createPayslipSetup() {
  const company = await createCompany();
  const account = await createUser(company);
  const owner = { companyId: company.id, userId: account.id };
  const payslip = await storeDocument('documents', {
    ...owner,
    category: 'payslip',
    title: 'Payslip December',
    path: await storeFile(
      getUserDocumentKey(owner, `${randomUUID()}.pdf`),
      PAYSLIP,
    ),
    publishedAt: NOW,
  });
  return { company, account, payslip };
}

async function createBriefingSetup(content = createPdf('Secure the ladder')) {
  const company = await createCompany();
  const account = await createUser(company);
  const briefing = await storeDocument('documents', {
    companyId: company.id,
    category: 'briefing',
    title: 'Ladders',
    path: await storeFile(createPublicPdfKey(company), content),
    publishedAt: getBerlinInstant('2027-01-04', '09:00'),
  });
  return { company, account, briefing };
}

async function launchOnDocuments(account) {
  const app = await launchSignedInApp(account, { now: NOW });
  await openTab(app, 'Me');
  await pressButton(app, /^Documents/);
  return app;
}

function readStoredText({ device: { storage } }) {
  return storage
    .getAllKeys()
    .map(key => `${key}=${storage.getItem(key)}`)
    .join('\n');
}

describe('a payslip', () => {
  test('is listed under its category and opens for its addressee', async () => {
    const app = await launchOnDocuments((await createPayslipSetup()).account);
    await app.findByText('Payslips');

    await pressButton(app, /^Payslip December/);

    expect(await readShownPdf(app)).toBe(PAYSLIP);
  });

  test('is marked as new, on Me too, until it is opened', async () => {
    const app = await launchSignedInApp((await createPayslipSetup()).account);
    await openTab(app, 'Me');
    await pressButton(app, /^Documents, 1/);
    await pressButton(app, /^Payslip December.*New$/);
    await readShownPdf(app);

    await pressButton(app, 'Back');

    expect(
      await app.findByRole('button', { name: /^Payslip December.*2027$/ }),
    ).toBeOnTheScreen();
    await pressButton(app, 'Back');
    expect(
      await app.findByRole('button', { name: /^Documents$/ }),
    ).toBeOnTheScreen();
  });

  test.each([
    ['a colleague', company => createUser(company)],
    ['the office role', company => createUser(company, { role: 'office' })],
    [
      'another company',
      async () => createUser(await createCompany(), { role: 'office' }),
    ],
  ])(
    'can be neither listed nor downloaded by %s',
    async (_, createOtherUser) => {
      const { company, payslip } = await createPayslipSetup();

      const app = await launchOnDocuments(await createOtherUser(company));

      expect(await app.findByText('No documents yet')).toBeOnTheScreen();
      await expect(
        app.device.media.download(payslip.path),
      ).rejects.toMatchObject({ reason: 'forbidden' });
    },
  );

  test('leaves nothing in storage or files after sign-out', async () => {
    const { account, payslip } = await createPayslipSetup();
    const app = await launchOnDocuments(account);
    await pressButton(app, /^Payslip December/);
    await readShownPdf(app);
    await waitForEmptyQueue(app);
    await waitForStoredCache(app);
    expect(readStoredText(app)).toContain(payslip.title);
    await pressButton(app, 'Back');
    await pressButton(app, 'Back');

    await requestSignOut(app);
    await confirmSignOut(app);

    await waitUntil(() => {
      expect(app.device.files.getAllPaths()).toEqual([]);
      expect(readStoredText(app)).not.toMatch(
        new RegExp([payslip.id, payslip.title, payslip.path].join('|')),
      );
    });
  });

  test('that is withdrawn while open leaves the screen', async () => {
    const { account, payslip } = await createPayslipSetup();
    const app = await launchOnDocuments(account);
    await pressButton(app, /^Payslip December/);
    await readShownPdf(app);

    await firestore.collection('documents').doc(payslip.id).delete();

    expect(
      await app.findByText('This document is no longer available'),
    ).toBeOnTheScreen();
  });
});

describe('a briefing', () => {
  test('confirmed offline shows its date to the reader and then to the office', async () => {
    const { company, account } = await createBriefingSetup();
    const app = await launchOnDocuments(account);
    await pressButton(app, /^Ladders/);
    await readShownPdf(app);
    app.device.goOffline();

    await pressButton(app, 'I have read this');

    expect(
      await app.findByText('Confirmed on 13 January 2027'),
    ).toBeOnTheScreen();
    app.device.goOnline();
    const officeApp = await launchOnDocuments(
      await createUser(company, { role: 'office', displayName: 'Sabine Roth' }),
    );
    await pressButton(officeApp, /^Ladders.*Please confirm$/);
    await pressButton(officeApp, 'Who has confirmed?');
    expect(await officeApp.findByText('1 of 2 confirmed')).toBeOnTheScreen();
    const texts = officeApp.getAllByText(
      /^(Not confirmed yet|Confirmed.*|Elif Kaya|Sabine Roth)$/,
    );
    expect(texts.map(text => text.props.children)).toEqual([
      'Not confirmed yet',
      'Sabine Roth',
      'Confirmed',
      'Elif Kaya',
      'Confirmed on 13 January 2027',
    ]);
  });

  test('is not confirmed by opening it', async () => {
    const app = await launchOnDocuments((await createBriefingSetup()).account);
    await pressButton(app, /^Ladders/);
    await readShownPdf(app);

    await pressButton(app, 'Back');

    expect(await app.findByText('Please confirm')).toBeOnTheScreen();
  });

  test('keeps its confirmation when it is opened on another phone', async () => {
    const { account } = await createBriefingSetup();
    const app = await launchOnDocuments(account);
    await pressButton(app, /^Ladders/);
    await pressButton(app, 'I have read this');
    await waitForEmptyQueue(app);
    const expectedReceipts = await readDocuments('readReceipts', {
      userId: account.id,
    });

    const otherApp = await launchOnDocuments(account);
    await pressButton(otherApp, /^Ladders/);
    await readShownPdf(otherApp);
    await waitForEmptyQueue(otherApp);

    expect(expectedReceipts).toMatchObject([{ targetType: 'briefing' }]);
    expect(await readDocuments('readReceipts', { userId: account.id })).toEqual(
      expectedReceipts,
    );
  });

  test('whose file is damaged cannot be confirmed', async () => {
    const app = await launchOnDocuments(
      (await createBriefingSetup('%PDF-1.4 truncated')).account,
    );

    await pressButton(app, /^Ladders/);

    await app.findByText('The file cannot be opened');
    expect(
      app.getByRole('button', { name: 'I have read this' }),
    ).toBeDisabled();
  });

  test('offers an employee no list of readers', async () => {
    const app = await launchOnDocuments((await createBriefingSetup()).account);

    await pressButton(app, /^Ladders/);

    await app.findByText('I have read this');
    expect(app.queryAllByText('Who has confirmed?')).toHaveLength(0);
  });
});
