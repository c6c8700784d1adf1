import { getBerlinInstant } from '../../src/domain/time/berlin-time';
import { waitForEntry } from '../support/clock-flows';
import { createEmployeeWithShift, createTimeEntry } from '../support/factories';
import { pressButton } from '../support/flows';
import {
  findTotal,
  launchOnFixedDate,
  openTimesheet,
  TODAY,
} from '../support/timesheet-flows';

test('End after 7 hours without a break counts 6:30 and shows the automatic break', async () => {
  const { account, shift } = await createEmployeeWithShift({
    date: TODAY,
    start: '07:00',
    end: '14:00',
  });
  await createTimeEntry(shift, { status: 'running' });
  const app = await launchOnFixedDate(account);
  await app.findByRole('button', { name: 'End' });
  app.device.clock.setNow(getBerlinInstant(TODAY, '14:00'));

  await pressButton(app, 'End');
  await pressButton(app, 'Done');
  await openTimesheet(app);

  expect(await findTotal(app, '6:30')).toBeOnTheScreen();
  expect(app.getByText('Break added automatically (30 min)')).toBeOnTheScreen();
  await waitForEntry(account, { netMinutes: 390, autoBreakMinutes: 30 });
});
