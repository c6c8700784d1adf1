import { waitFor } from '@testing-library/react-native';
import { getBerlinInstant } from '../../src/domain/time/berlin-time';
import { addDays } from '../../src/domain/time/calendar-date';
import { HOUR_MS } from '../../src/domain/time/units';
import {
  endShift,
  readEntries,
  waitForEmptyQueue,
} from '../support/clock-flows';
import { readDocument, updateDocument } from '../support/database';
import {
  createEmployeeWithShift,
  createShift,
  createTimeEntry,
} from '../support/factories';
import { pressButton } from '../support/flows';
import {
  findTotal,
  launchOnFixedDate,
  openTimesheet,
  pickValue,
  TODAY,
  YESTERDAY,
} from '../support/timesheet-flows';
import { waitUntil } from '../support/wait-until';

async function launchWithEntry(date: string, entryFields = {}) {
  const { account, site, shift } = await createEmployeeWithShift({ date });
  const entry = await createTimeEntry(shift, entryFields);
  const app = await launchOnFixedDate(account);
  return { app, account, site, entry };
}

/** Waits until the form has closed, because its field "Start" shares a name with Today's button. */
async function sendWithReason(app) {
  await pressButton(app, 'Forgot to clock');
  await pressButton(app, 'Send to the office');
  await waitFor(() => expect(app.queryAllByLabelText('Reason').length).toBe(0));
}

function waitForCorrection(account, expected: object) {
  return waitUntil(async () => {
    const entries = await readEntries(account);
    expect(entries.filter(({ source }) => source === 'manual')).toMatchObject([
      { status: 'pending_approval', ...expected },
    ]);
  });
}

test('a corrected entry stays counted while the office has not decided', async () => {
  const { app, account, entry } = await launchWithEntry(YESTERDAY);
  await openTimesheet(app);
  await pressButton(app, /^08:00 – 12:00/);
  await pressButton(app, 'Correct the time');
  await pickValue(app, 'Start', '07:00');

  await sendWithReason(app);

  expect(
    await app.findByText('A correction is waiting for the office.'),
  ).toBeOnTheScreen();
  expect(await findTotal(app, '4:00')).toBeOnTheScreen();
  expect(app.queryAllByText('Correct the time').length).toBe(0);
  await waitForCorrection(account, {
    replacesEntryId: entry.id,
    shiftId: entry.shiftId,
    clockIn: getBerlinInstant(YESTERDAY, '07:00'),
  });
});

describe('a forgotten clock-out', () => {
  test('is corrected offline, and the next shift can start at once', async () => {
    const { app, account, site, entry } = await launchWithEntry(YESTERDAY, {
      status: 'running',
    });
    await createShift(account, site, {
      date: TODAY,
      start: '14:00',
      end: '16:00',
    });
    await app.findByText('End the running shift first');
    app.device.goOffline();

    await pressButton(app, 'Correct the end time');
    await sendWithReason(app);

    expect(
      await app.findByRole('button', { name: 'Start', disabled: false }),
    ).toBeOnTheScreen();
    app.device.goOnline();
    await waitForCorrection(account, {
      replacesEntryId: entry.id,
      clockOut: getBerlinInstant(YESTERDAY, '12:00'),
    });
    expect(await readDocument('timeEntries', entry.id)).toMatchObject({
      status: 'replaced',
      clockOut: null,
    });
  });

  test('is exempt from the 30-day limit', async () => {
    const { app, account, entry } = await launchWithEntry(addDays(TODAY, -40), {
      status: 'running',
    });
    await pressButton(app, 'Correct the end time');
    await pickValue(app, 'End', '12:00');

    await sendWithReason(app);

    await waitForCorrection(account, { replacesEntryId: entry.id });
  });
});

test('an End that the server refused is sent as a correction, and leaves the queue', async () => {
  const { app, account, entry } = await launchWithEntry(TODAY, {
    status: 'running',
  });
  await app.findByRole('button', { name: 'End' });
  app.device.goOffline();
  await updateDocument('timeEntries', entry.id, {
    status: 'done',
    clockOut: entry.clockIn + HOUR_MS,
    revision: 2,
  });
  app.device.clock.setNow(getBerlinInstant(TODAY, '14:00'));
  await endShift(app);
  app.device.goOnline();
  await pressButton(app, '1 item was not accepted');

  await pressButton(app, 'Send as missing time');
  await sendWithReason(app);

  await waitForEmptyQueue(app);
  await waitForCorrection(account, {
    replacesEntryId: entry.id,
    clockOut: getBerlinInstant(TODAY, '14:00'),
  });
});
