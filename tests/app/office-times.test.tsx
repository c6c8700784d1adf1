import { fireEvent } from '@testing-library/react-native';
import { DEFAULT_POSITION } from '../../dev/fakes/fake-location';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import {
  createManualEntry,
  getTimes,
  PAST_DATE,
} from '../functions/support/records';
import { readDocument } from '../support/database';
import { createShift, createTimeEntry } from '../support/factories';
import { fillField, pressButton } from '../support/flows';
import { createOfficeCompany, launchAtInbox } from '../support/office-inbox';
import type { TestApp } from '../support/test-app';
import { waitUntil } from '../support/wait-until';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

async function createPastShift() {
  const { office, employee, site } = await createOfficeCompany();
  const shift = await createShift(employee, site, { date: PAST_DATE });
  return { office, employee, shift };
}

function waitForOpenFlags(entryId: string) {
  return waitUntil(
    async () => (await readDocument('timeEntries', entryId)).hasOpenFlags,
  );
}

async function pickTime(app: TestApp, label: string, time: string) {
  await pressButton(app, label);
  // The picker's sheet lies on the decision's, and the library treats both modal siblings as hidden.
  const options = { includeHiddenElements: true };
  fireEvent.changeText(
    await app.findByTestId('date-time-picker', options),
    time,
  );
  await app.findByDisplayValue(time, options);
  fireEvent.press(app.getByText('Done', options));
}

test('a correction shows its times, the plan, the replaced entry and the reason', async () => {
  const { office, employee, shift } = await createPastShift();
  const original = await createTimeEntry(shift, {
    clockOut: getTimes('08:00', '09:00').clockOut,
  });
  await createManualEntry(employee, {
    ...getTimes('08:00', '12:30'),
    shiftId: shift.id,
    replacesEntryId: original.id,
    reason: 'Akku leer',
  });

  const app = await launchAtInbox(office, 'Times');

  expect(await app.findByText(/· 08:00 – 12:30$/)).toBeOnTheScreen();
  expect(await app.findByText('Planned: 08:00 – 12:00')).toBeOnTheScreen();
  expect(await app.findByText(/^Replaces .* 08:00 – 09:00$/)).toBeOnTheScreen();
  expect(app.getByText('Battery empty')).toBeOnTheScreen();
});

test('Approve approves an entry with one tap and empties the inbox', async () => {
  const { office, employee } = await createOfficeCompany();
  const { id } = await createManualEntry(employee);
  const app = await launchAtInbox(office, 'Times');

  await pressButton(app, 'Approve');

  await app.findByText('All done');
  expect(await readDocument('timeEntries', id)).toMatchObject({
    status: 'approved',
    amendedTimes: null,
  });
});

test('an entry can be approved with amended times and a comment', async () => {
  const { office, employee } = await createOfficeCompany();
  const { id } = await createManualEntry(employee);
  const app = await launchAtInbox(office, 'Times');

  await pressButton(app, 'Change the time or add a comment');
  await pickTime(app, 'End', '11:30');
  await fillField(app, 'Break in minutes', '15');
  await fillField(app, 'Comment (optional)', 'As on the door log');
  await pressButton(app, 'Approve');

  await app.findByText('All done');
  expect(await readDocument('timeEntries', id)).toMatchObject({
    status: 'approved',
    amendedTimes: getTimes('08:00', '11:30', 15),
    netMinutes: 195,
    officeComment: 'As on the door log',
  });
});

test('an amended break that is longer than the work is refused under its field', async () => {
  const { office, employee } = await createOfficeCompany();
  const { id } = await createManualEntry(employee);
  const app = await launchAtInbox(office, 'Times');

  await pressButton(app, 'Change the time or add a comment');
  await fillField(app, 'Break in minutes', '300');
  await pressButton(app, 'Approve');

  expect(
    await app.findByText('The break must be shorter than the work.'),
  ).toBeOnTheScreen();
  expect((await readDocument('timeEntries', id)).status).toBe(
    'pending_approval',
  );
});

test('the approval of an overlap is refused with its reason', async () => {
  const { office, employee, shift } = await createPastShift();
  await createManualEntry(employee, { status: 'approved', shiftId: shift.id });
  await createManualEntry(employee, getTimes('11:00', '13:00'));
  const app = await launchAtInbox(office, 'Times');

  await pressButton(app, 'Approve');

  expect(
    await app.findByText(/already an entry for this time/),
  ).toBeOnTheScreen();
});

test('a distant Start shows distance and accuracy until it is marked as seen', async () => {
  const { office, shift } = await createPastShift();
  const { id } = await createTimeEntry(shift, {
    inLat: DEFAULT_POSITION.lat + 820 / METERS_PER_DEGREE_OF_LATITUDE,
    inAccuracyMeters: 25,
  });
  await waitForOpenFlags(id);
  const app = await launchAtInbox(office, 'Times');
  await app.findByText('Start: 820 m from the site (± 25 m)');

  await pressButton(app, 'Seen');

  await app.findByText('All done');
  expect((await readDocument('timeEntries', id)).hasOpenFlags).toBe(false);
});

test('a missing location appears only after the position can no longer arrive', async () => {
  const { office, shift } = await createPastShift();
  const app = await launchAtInbox(office, 'Times');
  const clockIn = Date.now();
  jest.spyOn(app.device.clock, 'getNow').mockReturnValue(clockIn);
  const { id } = await createTimeEntry(shift, {
    status: 'running',
    clockIn,
    inLat: null,
    inLng: null,
  });
  await waitForOpenFlags(id);
  // A later write: once the app shows it, it has received the flag too.
  await createTimeEntry(shift, { inLat: 0 });
  await app.findByText('Clocked away from the site');
  expect(app.queryAllByText('Clocked without a location').length).toBe(0);

  jest
    .spyOn(app.device.clock, 'getNow')
    .mockReturnValue(clockIn + 2 * MINUTE_MS);

  expect(await app.findByText('Clocked without a location')).toBeOnTheScreen();
});

test('a running entry enters the inbox after 14 hours, without a write', async () => {
  const { office, shift } = await createPastShift();
  await createTimeEntry(shift, {
    status: 'running',
    clockIn: Date.now() - 13 * HOUR_MS,
  });
  const app = await launchAtInbox(office, 'Times');
  await app.findByText('All done');

  app.device.clock.advance(2 * HOUR_MS);

  expect(await app.findByText('Longer than 14 hours')).toBeOnTheScreen();
  expect(
    app.getByRole('button', { name: 'Correct the end time' }),
  ).toBeOnTheScreen();
  expect(app.getByRole('radio', { name: 'Times 1' })).toBeOnTheScreen();
});
