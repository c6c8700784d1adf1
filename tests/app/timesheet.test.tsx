import { getBerlinInstant } from '../../src/domain/time/berlin-time';
import { storeDocument } from '../support/database';
import { createEmployeeWithShift, createTimeEntry } from '../support/factories';
import { openTab, pressButton } from '../support/flows';
import {
  findTotal,
  launchOnFixedDate,
  openTimesheet,
  YESTERDAY,
} from '../support/timesheet-flows';

function getInstant(timeOfDay: string) {
  return getBerlinInstant(YESTERDAY, timeOfDay);
}

async function openDayWithEntry(entryFields) {
  const { account, shift } = await createEmployeeWithShift({ date: YESTERDAY });
  await createTimeEntry(shift, entryFields);
  const app = await launchOnFixedDate(account);
  await openTimesheet(app);
  await pressButton(app, /^Tuesday, 11 November/);
  return app;
}

test('the month marks holidays and sick days, and plans no hours on a sick day', async () => {
  const { account, company } = await createEmployeeWithShift({
    date: YESTERDAY,
  });
  await storeDocument('absences', {
    companyId: company.id,
    userId: account.id,
    type: 'sick',
    from: '2025-11-10',
    to: YESTERDAY,
    status: 'approved',
    revision: 1,
    recordedAt: 0,
  });
  const app = await launchOnFixedDate(account);

  await openTimesheet(app);

  expect(await app.findByText('Sick: 2')).toBeOnTheScreen();
  expect(
    app.getByRole('button', { name: "Saturday, 1 November, All Saints' Day" }),
  ).toBeOnTheScreen();
  expect(
    app.getByRole('button', { name: 'Tuesday, 11 November, Sick' }),
  ).toBeOnTheScreen();
  expect(app.queryAllByText(/Time missing|^Planned/).length).toBe(0);
});

test('a day shows its breaks, a missing location and the planned hours', async () => {
  const app = await openDayWithEntry({
    breaks: [{ start: getInstant('10:00'), end: getInstant('10:15') }],
    inLat: null,
    inLng: null,
  });

  expect(await app.findByText('Break 10:00 – 10:15')).toBeOnTheScreen();
  expect(await findTotal(app, '3:45')).toBeOnTheScreen();
  expect(await app.findByText('Planned: 4:00 h')).toBeOnTheScreen();
  expect(app.getByText('No location')).toBeOnTheScreen();
});

test('a day shows amended times, who approved them and the comment', async () => {
  const app = await openDayWithEntry({
    source: 'manual',
    status: 'approved',
    reason: 'Akku leer',
    amendedTimes: {
      clockIn: getInstant('08:00'),
      clockOut: getInstant('11:30'),
      breakMinutes: 0,
    },
    decidedByName: 'Sabine Roth',
    decidedAt: getInstant('15:00'),
    officeComment: 'The site closed at 11:30.',
  });

  expect(await app.findByText('Approved by Sabine Roth')).toBeOnTheScreen();
  expect(app.getByText('The site closed at 11:30.')).toBeOnTheScreen();
  expect(app.getByRole('heading', { name: '08:00 – 11:30' })).toBeOnTheScreen();
  expect(app.getByText(/It was sent as 08:00 – 12:00/)).toBeOnTheScreen();
  expect(app.getByText('Reason: Battery empty')).toBeOnTheScreen();
});

test('a month that was never loaded is shown as offline, not as empty', async () => {
  const { account } = await createEmployeeWithShift();
  const app = await launchOnFixedDate(account);
  await openTimesheet(app);
  await app.findByText('No times in this month');
  app.device.goOffline();

  await pressButton(app, 'Previous month');

  expect(await app.findByText('No internet')).toBeOnTheScreen();
});

test('Me says why the hours of a month that was never loaded are missing', async () => {
  const { account } = await createEmployeeWithShift();
  const app = await launchOnFixedDate(account);
  app.device.goOffline();

  await openTab(app, 'Me');

  expect(await app.findByLabelText('November No internet')).toBeOnTheScreen();
});
