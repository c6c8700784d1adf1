import { getBerlinInstant } from '../../src/domain/time/berlin-time';
import { storeDocument } from '../support/database';
import {
  createCompany,
  createShift,
  createSite,
  createTimeEntry,
  createUser,
} from '../support/factories';
import { launchSignedInApp, openTab, pressButton } from '../support/flows';
import { KITCHEN } from '../support/site-flows';

/** A Wednesday in week 53, which ends in 2027. */
const TODAY = '2026-12-30';

async function createPlan(...shiftFieldsList) {
  const company = await createCompany();
  const [account, site] = await Promise.all([
    createUser(company),
    createSite(company, { rooms: [KITCHEN] }),
  ]);
  const shifts = await Promise.all(
    shiftFieldsList.map(fields => createShift(account, site, fields)),
  );
  return { account, site, shifts };
}

async function launchAtWeekPlan(account) {
  const app = await launchSignedInApp(account, {
    now: getBerlinInstant(TODAY, '09:00'),
  });
  await openTab(app, 'Week');
  await app.findByText(/^Week 53 · /);
  return app;
}

test('shows seven days, and a shift with its time and address', async () => {
  const { account, site } = await createPlan({ date: '2026-12-31' });

  const app = await launchAtWeekPlan(account);

  expect(
    app.getAllByRole('heading', { name: /day,? \d+ (December|January)$/ }),
  ).toHaveLength(7);
  expect(await app.findByText(site.address)).toBeOnTheScreen();
  expect(app.getByText('08:00 – 12:00')).toBeOnTheScreen();
});

test('a cancelled shift is marked and left out of the planned hours', async () => {
  const { account } = await createPlan(
    { date: '2026-12-31' },
    { date: '2027-01-02', status: 'cancelled' },
  );

  const app = await launchAtWeekPlan(account);

  expect(app.getByText('Cancelled')).toBeOnTheScreen();
  expect(app.getByText('Week 53 · 4:00 h planned')).toBeOnTheScreen();
});

test('an overnight shift names the day of its end', async () => {
  const { account } = await createPlan({
    date: '2027-01-02',
    start: '22:00',
    end: '02:00',
  });

  const app = await launchAtWeekPlan(account);

  expect(app.getByText('until Sun')).toBeOnTheScreen();
});

test('a past shift shows the time worked', async () => {
  const { account, shifts } = await createPlan({ date: '2026-12-28' });
  await createTimeEntry(shifts[0], {
    clockOut: getBerlinInstant('2026-12-28', '12:07'),
  });

  const app = await launchAtWeekPlan(account);

  expect(await app.findByText('4:07 h')).toBeOnTheScreen();
});

test('shows approved vacation and public holidays', async () => {
  const { account } = await createPlan();
  await storeDocument('absences', {
    companyId: account.companyId,
    userId: account.id,
    type: 'vacation',
    from: '2026-12-28',
    to: '2026-12-29',
    status: 'approved',
    revision: 1,
    recordedAt: getBerlinInstant('2026-12-01', '09:00'),
  });

  const app = await launchAtWeekPlan(account);

  expect(await app.findAllByText('Leave')).toHaveLength(2);
  expect(app.getByText(/^New Year/)).toBeOnTheScreen();
});

test('moves to the previous week', async () => {
  const { account } = await createPlan({
    date: '2026-12-27',
    start: '14:00',
    end: '16:00',
  });
  const app = await launchAtWeekPlan(account);

  await pressButton(app, 'Previous week');

  expect(await app.findByText('Week 52 · 2:00 h planned')).toBeOnTheScreen();
  expect(app.getByText('14:00 – 16:00')).toBeOnTheScreen();
});

test('moves to the first week of the next year and back to today', async () => {
  const { account } = await createPlan({ date: '2027-01-04' });
  const app = await launchAtWeekPlan(account);

  await pressButton(app, 'Next week');
  await app.findByText('Week 1 · 4:00 h planned');
  await pressButton(app, 'Today');

  expect(await app.findByText('Week 53 · 0:00 h planned')).toBeOnTheScreen();
});

test('a week without shifts says that nothing is planned', async () => {
  const { account } = await createPlan();
  const app = await launchAtWeekPlan(account);

  await pressButton(app, 'Next week');

  expect(await app.findByText(/^Shifts appear here/)).toBeOnTheScreen();
});

test('a week that was never loaded is not shown as free without network', async () => {
  const { account } = await createPlan();
  const app = await launchAtWeekPlan(account);
  app.device.goOffline();

  await pressButton(app, 'Previous week');

  expect(await app.findByText('No internet')).toBeOnTheScreen();
  expect(app.getByText('Week 52')).toBeOnTheScreen();
});

test("a tap on a shift, even today's, opens Site detail read-only", async () => {
  const { account } = await createPlan({
    date: TODAY,
    isSpecialCleaning: true,
  });
  const app = await launchAtWeekPlan(account);

  await pressButton(app, 'Town Hall');

  expect(
    await app.findByRole('checkbox', { name: 'Descale the sink' }),
  ).toBeDisabled();
  expect(
    app.queryAllByRole('button', {
      name: /Start|Record damage|Report issue|photos/,
    }).length,
  ).toBe(0);
});
