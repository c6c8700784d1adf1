import { startFirstShift, waitForEntry } from '../support/clock-flows';
import { createEmployeeWithShift, getInstantToday } from '../support/factories';
import { launchSignedInApp } from '../support/flows';

test('Start with location denied creates an entry marked "no location"', async () => {
  const { account } = await createEmployeeWithShift();
  const app = await launchSignedInApp(account, {
    now: getInstantToday('08:00'),
  });
  app.device.location.isPermissionGranted = false;

  await startFirstShift(app);

  expect(await app.findByText('No location')).toBeOnTheScreen();
  await waitForEntry(account, {
    status: 'running',
    inLat: null,
    reviewFlags: expect.arrayContaining(['no_location']),
  });
});
