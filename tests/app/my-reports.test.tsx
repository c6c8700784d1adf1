import { storeDocument, updateDocument } from '../support/database';
import {
  createEmployeeWithShift,
  createUser,
  getInstantToday,
} from '../support/factories';
import { launchSignedInApp, pressButton } from '../support/flows';
import {
  launchAtSiteDetail,
  openMyReports,
  recordDamage,
} from '../support/site-flows';

function createReport(user, site, fields = {}) {
  const takenAt = getInstantToday('07:00');
  return storeDocument('reports', {
    companyId: site.companyId,
    userId: user.id,
    siteId: site.id,
    kind: 'missing',
    text: 'No soap left',
    photoPaths: [],
    takenAt,
    status: 'open',
    revision: 1,
    recordedAt: takenAt,
    ...fields,
  });
}

test("the office's status and comment appear on the open list", async () => {
  const { account, site } = await createEmployeeWithShift();
  const report = await createReport(account, site);
  const app = await launchSignedInApp(account);
  await openMyReports(app);
  await app.findByText('Open');

  await updateDocument('reports', report.id, {
    status: 'resolved',
    officeComment: 'Soap is in the store room.',
  });

  expect(await app.findByText('Resolved')).toBeOnTheScreen();
  expect(app.getByText('Soap is in the store room.')).toBeOnTheScreen();
});

test("an office user's list has only their own reports", async () => {
  const { company, account, site } = await createEmployeeWithShift();
  const officeUser = await createUser(company, { role: 'office' });
  await createReport(account, site);
  const app = await launchSignedInApp(officeUser);

  await openMyReports(app);

  expect(await app.findByText('No reports yet')).toBeOnTheScreen();
});

test('a list that was never loaded is not shown as empty without network', async () => {
  const { account } = await createEmployeeWithShift();
  const app = await launchSignedInApp(account);
  app.device.goOffline();

  await openMyReports(app);

  expect(await app.findByText('No internet')).toBeOnTheScreen();
});

test('a report made without network is listed as waiting, then as sent', async () => {
  const { app } = await launchAtSiteDetail();
  app.device.goOffline();
  await recordDamage(app);
  await pressButton(app, 'Back');

  await openMyReports(app);

  expect(await app.findByText('Waiting')).toBeOnTheScreen();

  app.device.goOnline();

  expect(await app.findByText('Sent')).toBeOnTheScreen();
});

test("a tap on a report's photo opens it full screen", async () => {
  const { app } = await launchAtSiteDetail();
  await recordDamage(app, 2);
  await pressButton(app, 'Damage');

  await pressButton(app, 'Photo 2 of 2');

  expect(
    await app.findByRole('heading', { name: 'Photo 2 of 2' }),
  ).toBeOnTheScreen();
});
