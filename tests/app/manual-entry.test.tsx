import { fireEvent } from '@testing-library/react-native';
import { getBerlinInstant } from '../../src/domain/time/berlin-time';
import {
  readEntries,
  waitForEmptyQueue,
  waitForEntry,
} from '../support/clock-flows';
import { updateDocument } from '../support/database';
import { createEmployeeWithShift, createTimeEntry } from '../support/factories';
import { fillField, openTab, pressButton } from '../support/flows';
import {
  countTaps,
  fillManualEntry,
  findTotal,
  launchOnFixedDate,
  openTimesheet,
  pickValue,
  YESTERDAY,
} from '../support/timesheet-flows';

const PLANNED_TIMES = { date: YESTERDAY, start: '08:00', end: '12:00' };

async function launchWithMissingShift() {
  const fixtures = await createEmployeeWithShift(PLANNED_TIMES);
  const app = await launchOnFixedDate(fixtures.account);
  return { ...fixtures, app };
}

async function launchOnTimesheet() {
  const fixtures = await launchWithMissingShift();
  await openTimesheet(fixtures.app);
  return fixtures;
}

async function openMissingShift(app) {
  await pressButton(app, /08:00 – 12:00.*Time missing/);
}

test('a missing shift is sent with four taps from Me', async () => {
  const { app, account, shift } = await launchWithMissingShift();
  await openTab(app, 'Me');

  const tapCount = await countTaps(async () => {
    await pressButton(app, 'Timesheet');
    await openMissingShift(app);
    await pressButton(app, 'Forgot to clock');
    await pressButton(app, 'Send to the office');
  });

  expect(tapCount).toBe(4);
  await waitForEntry(account, {
    shiftId: shift.id,
    siteId: shift.siteId,
    clockIn: getBerlinInstant(YESTERDAY, '08:00'),
    clockOut: getBerlinInstant(YESTERDAY, '12:00'),
    status: 'pending_approval',
    reason: 'Stempeln vergessen',
  });
});

test('typed times are assigned to the shift that they overlap', async () => {
  const { app, account, shift } = await launchOnTimesheet();
  await app.findByText('Time missing');
  await fillManualEntry(app, { ...PLANNED_TIMES, start: '08:30' });
  fireEvent.press(app.getByRole('radio', { name: 'Other break' }));
  await fillField(app, 'Break', '20');

  await pressButton(app, 'Send to the office');

  await waitForEntry(account, {
    shiftId: shift.id,
    breakMinutes: 20,
    netMinutes: 190,
  });
});

test('an end before the start is announced as the next day', async () => {
  const { app } = await launchOnTimesheet();

  await fillManualEntry(app, { date: YESTERDAY, start: '22:30', end: '01:15' });

  expect(await app.findByText('On the next day')).toBeOnTheScreen();
  expect(app.getByText('2:45 h')).toBeOnTheScreen();
});

test('the timesheet turns to the month of the saved entry', async () => {
  const { app } = await launchOnTimesheet();
  await fillManualEntry(app, { ...PLANNED_TIMES, date: '2025-10-30' });

  await pressButton(app, 'Send to the office');

  expect(await app.findByText('October 2025')).toBeOnTheScreen();
  expect(await app.findByText('Waiting for the office')).toBeOnTheScreen();
});

test('an overlap is refused until the times are changed', async () => {
  const { account, shift } = await createEmployeeWithShift(PLANNED_TIMES);
  await createTimeEntry(shift);
  const app = await launchOnFixedDate(account);
  await openTimesheet(app);
  await findTotal(app, '4:00');
  await fillManualEntry(app, { date: YESTERDAY, start: '11:00', end: '15:00' });

  await pressButton(app, 'Send to the office');
  await app.findByText('There is already an entry for this time.');
  expect(await readEntries(account)).toHaveLength(1);
  await pickValue(app, 'Start', '12:00');
  await pressButton(app, 'Send to the office');

  expect(await app.findByText('Waiting for the office')).toBeOnTheScreen();
});

test('going back asks first, and "Keep editing" keeps the input', async () => {
  const { app } = await launchOnTimesheet();
  await openMissingShift(app);
  await fillField(app, 'Reason', 'No signal');

  await pressButton(app, 'Back');
  await pressButton(app, 'Keep editing');

  expect(await app.findByLabelText('Reason')).toHaveDisplayValue('No signal');
});

test('"Discard" leaves the form without saving', async () => {
  const { app } = await launchOnTimesheet();
  await openMissingShift(app);
  await fillField(app, 'Reason', 'No signal');

  await pressButton(app, 'Back');
  await pressButton(app, 'Discard');

  expect(await app.findByText('Time missing')).toBeOnTheScreen();
});

test('an entry that is sent again after its approval stays approved', async () => {
  const { app, account } = await launchOnTimesheet();
  await openMissingShift(app);
  await pressButton(app, 'Battery empty');
  app.device.network.setMode('drop_responses');
  await pressButton(app, 'Send to the office');
  const entry = await waitForEntry(account, { status: 'pending_approval' });
  app.device.goOffline();
  await updateDocument('timeEntries', entry.id, { status: 'approved' });

  app.device.goOnline();

  await waitForEmptyQueue(app);
  expect(await findTotal(app, '4:00')).toBeOnTheScreen();
  expect(await readEntries(account)).toMatchObject([{ status: 'approved' }]);
});
