import { addDays } from '../../src/domain/time/calendar-date';
import { readEntries, waitForEmptyQueue } from '../support/clock-flows';
import { createEmployeeWithShift } from '../support/factories';
import { pressButton } from '../support/flows';
import {
  fillManualEntry,
  launchOnFixedDate,
  openTimesheet,
  TODAY,
} from '../support/timesheet-flows';

test('a date 40 days ago shows an error, keeps the input and saves nothing', async () => {
  const { account } = await createEmployeeWithShift();
  const app = await launchOnFixedDate(account);
  await openTimesheet(app);
  await fillManualEntry(app, {
    date: addDays(TODAY, -40),
    start: '08:00',
    end: '12:00',
  });

  await pressButton(app, 'Send to the office');

  expect(
    await app.findByText(
      'That is more than 30 days ago. Please ask your office.',
    ),
  ).toBeOnTheScreen();
  expect(app.getByLabelText('Reason')).toHaveDisplayValue('Battery empty');
  await waitForEmptyQueue(app);
  expect(await readEntries(account)).toEqual([]);
});
