import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import { BackendError } from '../../src/services/backend/backend-error';
import {
  endShift,
  readEntries,
  startFirstShift,
  waitForEmptyQueue,
  waitForEntry,
} from '../support/clock-flows';
import { updateDocument } from '../support/database';
import { createEmployeeWithShift, getInstantToday } from '../support/factories';
import { launchSignedInApp, pressButton } from '../support/flows';
import { waitUntil } from '../support/wait-until';

/** Returns an app whose running entry is on the server. */
async function launchWithRunningEntry() {
  const { account } = await createEmployeeWithShift();
  const app = await launchSignedInApp(account, {
    now: getInstantToday('08:00'),
  });
  await startFirstShift(app);
  await waitForEmptyQueue(app);
  const entry = await waitForEntry(account, { status: 'running' });
  app.device.clock.advance(2 * HOUR_MS);
  return { app, account, entry };
}

/** Another phone's clock is ahead, so its revision is higher than any of this phone. */
function changeOnOtherPhone(entry, fields) {
  return updateDocument('timeEntries', entry.id, {
    ...fields,
    revision: entry.revision + 24 * HOUR_MS,
  });
}

test('a denied read-back pauses the queue and asks for sign-in', async () => {
  const { app, account } = await launchWithRunningEntry();
  app.device.goOffline();
  await endShift(app);
  await updateDocument('users', account.id, { isActive: false });

  app.device.goOnline();

  expect(await app.findByLabelText('Password')).toBeOnTheScreen();
  expect(
    app.device.storage.getAllKeys().filter(key => key.startsWith('queue/')),
  ).toHaveLength(1);
  await waitForEntry(account, { status: 'running' });
});

test('a lost acknowledgement leaves one entry and an empty queue', async () => {
  const { app, account } = await launchWithRunningEntry();
  app.device.location.isPermissionGranted = false;
  app.device.network.setMode('drop_responses');
  await endShift(app);
  const storedEntry = await waitForEntry(account, { status: 'done' });

  app.device.goOffline();
  app.device.goOnline();

  await waitForEmptyQueue(app);
  await waitForEntry(account, {
    revision: storedEntry.revision,
    receivedAt: storedEntry.receivedAt,
  });
});

test('a valid End that the server refuses once is still delivered', async () => {
  const { app, account } = await launchWithRunningEntry();
  app.device.location.isPermissionGranted = false;
  jest
    .spyOn(app.services.backend, 'writeRecords')
    .mockRejectedValueOnce(
      new BackendError('forbidden', 'a read in the rules failed'),
    );

  await endShift(app);

  await waitForEmptyQueue(app);
  await waitForEntry(account, { status: 'done' });
});

test('End is applied on top of a break from another phone', async () => {
  const { app, account, entry } = await launchWithRunningEntry();
  const otherBreak = {
    start: entry.clockIn + 30 * MINUTE_MS,
    end: entry.clockIn + 45 * MINUTE_MS,
  };
  app.device.goOffline();
  await changeOnOtherPhone(entry, { breaks: [otherBreak] });
  await endShift(app);

  app.device.goOnline();

  await waitForEmptyQueue(app);
  await waitForEntry(account, { status: 'done', breaks: [otherBreak] });
});

test('an entry that was ended elsewhere replaces the running one', async () => {
  const { app, account, entry } = await launchWithRunningEntry();
  app.device.goOffline();
  await changeOnOtherPhone(entry, {
    status: 'done',
    clockOut: entry.clockIn + HOUR_MS,
  });
  await pressButton(app, 'Break');

  app.device.goOnline();

  expect(
    await app.findByRole('button', { name: 'Start again' }),
  ).toBeOnTheScreen();
  await waitForEmptyQueue(app);
  await waitForEntry(account, { status: 'done', breaks: [] });
});

describe('an End that conflicts with an End from another phone', () => {
  async function launchWithFailedEnd() {
    const { app, account, entry } = await launchWithRunningEntry();
    app.device.goOffline();
    await changeOnOtherPhone(entry, {
      status: 'done',
      clockOut: entry.clockIn + HOUR_MS,
    });
    await endShift(app);
    app.device.goOnline();
    await app.findByText('1 item was not accepted');
    return { app, account };
  }

  test('stays on the phone with its cause, Retry and the manual form', async () => {
    const { app } = await launchWithFailedEnd();

    await pressButton(app, '1 item was not accepted');

    expect(await app.findByText(/changed in the meantime/)).toBeOnTheScreen();
    expect(app.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(
      app.getByRole('button', { name: 'Send as missing time' }),
    ).toBeOnTheScreen();
  });

  test('does not block the next clock event', async () => {
    const { app, account } = await launchWithFailedEnd();

    await pressButton(app, 'Start again');

    await waitUntil(async () =>
      expect(await readEntries(account)).toHaveLength(2),
    );
  });
});
