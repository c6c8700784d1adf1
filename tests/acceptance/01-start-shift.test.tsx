import { DEFAULT_POSITION } from '../../dev/fakes/fake-location';
import { startFirstShift, waitForEntry } from '../support/clock-flows';
import { createEmployeeWithShift, getInstantToday } from '../support/factories';
import { launchSignedInApp } from '../support/flows';

test('Start with location allowed runs the timer and stores a running entry with coordinates', async () => {
  const { account, shift } = await createEmployeeWithShift();
  const app = await launchSignedInApp(account, {
    now: getInstantToday('08:00'),
  });

  await startFirstShift(app);
  app.device.clock.advance(65 * 60_000);

  expect(
    await app.findByRole('timer', { name: /^1:0[56]:\d\d$/ }),
  ).toBeOnTheScreen();
  await waitForEntry(account, {
    shiftId: shift.id,
    status: 'running',
    inLat: DEFAULT_POSITION.lat,
    inLng: DEFAULT_POSITION.lng,
  });
});
