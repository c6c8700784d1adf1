import { addDays } from '../../src/domain/time/calendar-date';
import { readEntries, waitForEntry } from '../support/clock-flows';
import { readDocuments } from '../support/database';
import { createShift } from '../support/factories';
import { openTab, pressButton } from '../support/flows';
import { createOfficeCompany } from '../support/office-inbox';
import {
  fillManualEntry,
  findTotal,
  launchOnFixedDate,
  pickValue,
  TODAY,
  YESTERDAY,
} from '../support/timesheet-flows';

async function launchAtEmployee() {
  const { office, employee, site } = await createOfficeCompany();
  const shift = await createShift(employee, site, { date: YESTERDAY });
  const app = await launchOnFixedDate(office);
  await openTab(app, 'Office');
  await pressButton(app, 'Employees');
  await pressButton(app, employee.displayName);
  return { app, office, employee, site, shift };
}

test("a time that the office records from an employee's timesheet counts at once", async () => {
  const { app, office, employee, shift } = await launchAtEmployee();
  await pressButton(app, 'Timesheet');
  await pressButton(app, /08:00 – 12:00.*Time missing/);
  await pressButton(app, 'No phone with me');

  await pressButton(app, 'Save');

  expect(await findTotal(app, '4:00')).toBeOnTheScreen();
  await waitForEntry(employee, {
    shiftId: shift.id,
    status: 'approved',
    decidedBy: office.id,
  });
});

test('the office may record a time that is older than 30 days', async () => {
  const { app, employee } = await launchAtEmployee();
  const date = addDays(TODAY, -40);
  await fillManualEntry(app, { date, start: '08:00', end: '12:00' });

  await pressButton(app, 'Save');

  await waitForEntry(employee, { date, status: 'approved' });
});

test('without a connection the form says so and keeps its input', async () => {
  const { app, employee } = await launchAtEmployee();
  await fillManualEntry(app, { date: YESTERDAY, start: '08:00', end: '12:00' });
  app.device.goOffline();

  await pressButton(app, 'Save');

  expect(await app.findByText(/^No connection/)).toBeOnTheScreen();
  expect(app.getByLabelText('Reason')).toHaveDisplayValue('Battery empty');
  expect(await readEntries(employee)).toEqual([]);
});

test('the office may record a sick note that began a week ago', async () => {
  const { app, employee } = await launchAtEmployee();
  const from = addDays(TODAY, -7);
  await pressButton(app, 'Sick note');
  await pickValue(app, 'First day', from);

  await pressButton(app, 'Save');

  await app.findByText('Saved');
  expect(
    await readDocuments('absences', { userId: employee.id }),
  ).toMatchObject([{ type: 'sick', from, to: TODAY, status: 'approved' }]);
});

test('a sick note that the office records leads to the shifts it leaves uncovered', async () => {
  const { app, employee, site } = await launchAtEmployee();
  await createShift(employee, site, {
    date: TODAY,
    start: '17:00',
    end: '20:00',
  });
  await pressButton(app, 'Sick note');

  await pressButton(app, 'Save');

  expect(
    await app.findByRole('button', { name: 'Request cover' }),
  ).toBeOnTheScreen();
});
