import { pressButton } from '../support/flows';
import { createOfficeCompany, launchAtInbox } from '../support/office-inbox';
import {
  fillManualEntry,
  findTotal,
  launchOnFixedDate,
  openTimesheet,
  YESTERDAY,
} from '../support/timesheet-flows';

test("yesterday's missing time counts only after the office approves it", async () => {
  const { office, employee } = await createOfficeCompany();
  const employeeApp = await launchOnFixedDate(employee);
  const officeApp = await launchAtInbox(office, 'Times');
  await openTimesheet(employeeApp);
  await fillManualEntry(employeeApp, {
    date: YESTERDAY,
    start: '08:00',
    end: '12:00',
  });

  await pressButton(employeeApp, 'Send to the office');

  expect(
    await employeeApp.findByText('Waiting for the office'),
  ).toBeOnTheScreen();
  expect(await findTotal(employeeApp, '0:00')).toBeOnTheScreen();

  await pressButton(officeApp, 'Approve');

  expect(await findTotal(employeeApp, '4:00')).toBeOnTheScreen();
  expect(employeeApp.getByText('Approved')).toBeOnTheScreen();
});
