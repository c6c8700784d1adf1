import { HOUR_MS } from '../../src/domain/time/units';
import { createEmployeeWithShift, getInstantToday } from '../support/factories';
import { launchSignedInApp, pressButton } from '../support/flows';

test('no position is taken if the explanation of the first Start is closed hours later', async () => {
  const { account } = await createEmployeeWithShift();
  const app = await launchSignedInApp(account, {
    now: getInstantToday('08:00'),
  });
  await pressButton(app, 'Start');
  app.device.clock.advance(3 * HOUR_MS);

  await pressButton(app, 'Got it');

  expect(await app.findByText('No location')).toBeOnTheScreen();
  expect(app.device.location.positionRequestCount).toBe(0);
});
