import { fireEvent } from '@testing-library/react-native';
import { fillField, openTab, pressButton } from '../support/flows';
import { createOfficeCompany, launchAtInbox } from '../support/office-inbox';
import { launchOnFixedDate } from '../support/timesheet-flows';

const COMMENT = 'We need everyone that week.';

test('a vacation request is listed as requested, then as rejected with the comment', async () => {
  const { office, employee } = await createOfficeCompany();
  const employeeApp = await launchOnFixedDate(employee);
  const officeApp = await launchAtInbox(office, 'Absences');
  await openTab(employeeApp, 'Me');
  await pressButton(employeeApp, 'Leave');
  await pressButton(employeeApp, 'Request leave');
  // The date fields show tomorrow too, so its calendar cell is found by label.
  fireEvent.press(await employeeApp.findByLabelText('Thursday, 13 November'));
  await pressButton(employeeApp, 'Saturday, 15 November');

  await pressButton(employeeApp, 'Send to the office');

  expect(await employeeApp.findByText('Requested')).toBeOnTheScreen();
  expect(
    employeeApp.getByRole('heading', { name: '13 – 15 November' }),
  ).toBeOnTheScreen();

  await pressButton(officeApp, 'Reject');
  await fillField(officeApp, 'Comment', COMMENT);
  await pressButton(officeApp, 'Reject');

  expect(await employeeApp.findByText('Rejected')).toBeOnTheScreen();
  expect(employeeApp.getByText(COMMENT)).toBeOnTheScreen();
});
