import { randomUUID } from 'node:crypto';
import { getBerlinTimeOfDay } from '../../src/domain/time/berlin-time';
import { MINUTE_MS } from '../../src/domain/time/units';
import {
  endShift,
  startShift,
  toggleBreak,
} from '../../src/redux/clock/clock-thunks';
import { handleLiveTimerEventInBackground } from '../../src/redux/live-timer/background-work';
import { saveRecords } from '../../src/redux/queue/queue-thunks';
import { updateReminders } from '../../src/redux/reminders/reminder-sync';
import { signOut } from '../../src/redux/session/session-thunks';
import { settingsChanged } from '../../src/redux/settings/settings-slice';
import { getShiftsQuery } from '../../src/redux/cache/employee-queries';
import { updateDocument } from '../support/database';
import { createEmployeeWithShift, getInstantToday } from '../support/factories';
import { startSignedInStore } from '../support/phone-store';
import { waitUntil } from '../support/wait-until';

function waitForReminders({ reminders }, expectedDescriptions) {
  return waitUntil(() =>
    expect(
      reminders.scheduled.map(
        ({ id, firesAt }) =>
          `${id.split(':')[0]} ${getBerlinTimeOfDay(firesAt)}`,
      ),
    ).toEqual(expectedDescriptions),
  );
}

async function startWithPlannedShift() {
  const { account, shift } = await createEmployeeWithShift({
    start: '06:00',
    end: '14:00',
  });
  const phone = await startSignedInStore(account, getInstantToday('04:00'));
  phone.store.subscriptions.retain(
    getShiftsQuery(
      { companyId: account.companyId, userId: account.id },
      { from: shift.date, to: shift.date },
    ),
  );
  await waitForReminders(phone.device, ['shift_start 05:30']);
  return { ...phone, account, shift };
}

async function startWithRunningShift() {
  const phone = await startWithPlannedShift();
  phone.device.clock.advanceTo(getInstantToday('06:00'));
  phone.store.dispatch(startShift(phone.shift));
  await waitForReminders(phone.device, [
    'break_due 11:30',
    'planned_end 14:15',
  ]);
  return phone;
}

it("names the shift's start in the user's language", async () => {
  const { device, store } = await startWithPlannedShift();

  store.dispatch(settingsChanged({ language: 'de' }));

  await waitUntil(() =>
    expect(device.reminders.scheduled).toMatchObject([
      { title: 'Deine Schicht beginnt bald', body: 'Beginn ist um 06:00.' },
    ]),
  );
});

it('follows a shift that the office moves', async () => {
  const { device, shift } = await startWithPlannedShift();

  await updateDocument('shifts', shift.id, { start: '08:00' });

  await waitForReminders(device, ['shift_start 07:30']);
});

it.each([
  ['cancels', { status: 'cancelled' }],
  ['gives to a colleague', { userId: 'colleague' }],
])('drops a shift that the office %s', async (_description, change) => {
  const { device, shift } = await startWithPlannedShift();

  await updateDocument('shifts', shift.id, change);

  await waitForReminders(device, []);
});

it('drops the day of a sick note that is still unsent', async () => {
  const { device, store, account, shift } = await startWithPlannedShift();
  device.goOffline();
  const record = {
    id: randomUUID(),
    userId: account.id,
    type: 'sick',
    status: 'requested',
    from: shift.date,
    to: shift.date,
  };

  store.dispatch(saveRecords([{ collection: 'absences', record }]));

  await waitForReminders(device, []);
});

it('clears everything when switched off, and restores it when switched on', async () => {
  const { device, store } = await startWithPlannedShift();

  store.dispatch(settingsChanged({ areRemindersEnabled: false }));
  await waitForReminders(device, []);
  store.dispatch(settingsChanged({ areRemindersEnabled: true }));

  await waitForReminders(device, ['shift_start 05:30']);
});

it('clears everything at sign-out', async () => {
  const { device, store } = await startWithPlannedShift();

  await store.dispatch(signOut());

  await waitForReminders(device, []);
});

it('postpones the break reminder by a short break', async () => {
  const { device, store } = await startWithRunningShift();

  store.dispatch(toggleBreak());
  device.clock.advance(10 * MINUTE_MS);
  store.dispatch(toggleBreak());

  await waitForReminders(device, ['break_due 11:40', 'planned_end 14:15']);
});

it('drops the break reminder on Break from the notification', async () => {
  const { device, store, kill } = await startWithRunningShift();
  await store.flushState();
  await kill();

  await handleLiveTimerEventInBackground(device.startProcess(), 'toggle_break');

  await waitForReminders(device, ['planned_end 14:15']);
});

it('drops the reminders of the entry at End', async () => {
  const { device, store } = await startWithRunningShift();

  store.dispatch(endShift());

  await waitForReminders(device, []);
});

it('schedules nothing again while the reminders are unchanged', async () => {
  const { device, store, services } = await startWithPlannedShift();
  const replaceAll = jest.spyOn(device.reminders, 'replaceAll');

  await updateReminders(store, services);

  expect(replaceAll).not.toHaveBeenCalled();
});

it('schedules again in the foreground after a failure', async () => {
  const { device, shift } = await startWithPlannedShift();
  const replaceAll = jest
    .spyOn(device.reminders, 'replaceAll')
    .mockRejectedValue(new Error('Refused'));
  await updateDocument('shifts', shift.id, { start: '08:00' });
  await waitUntil(() => expect(replaceAll).toHaveBeenCalled());
  replaceAll.mockRestore();

  device.lifecycle.setState('background');
  device.lifecycle.setState('foreground');

  await waitForReminders(device, ['shift_start 07:30']);
});
