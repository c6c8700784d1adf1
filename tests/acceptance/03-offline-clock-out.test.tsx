import { waitFor } from '@testing-library/react-native';
import {
  endShift,
  readEntries,
  startFirstShift,
  waitForEmptyQueue,
  waitForEntry,
} from '../support/clock-flows';
import { createEmployeeWithShift, getInstantToday } from '../support/factories';
import { launchSignedInApp } from '../support/flows';

test('End in airplane mode waits on the phone and reaches the server once after reconnecting', async () => {
  const { account } = await createEmployeeWithShift();
  const app = await launchSignedInApp(account, {
    now: getInstantToday('08:00'),
  });
  await startFirstShift(app);
  await waitForEmptyQueue(app);

  app.device.goOffline();
  await endShift(app);

  expect(await app.findByText('1 item waiting to send')).toBeOnTheScreen();
  expect(await readEntries(account)).toMatchObject([{ status: 'running' }]);

  app.device.goOnline();

  await waitFor(() =>
    expect(app.queryAllByText('1 item waiting to send').length).toBe(0),
  );
  await waitForEntry(account, { status: 'done' });
});
