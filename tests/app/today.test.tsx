import { act, fireEvent } from '@testing-library/react-native';
import { addDays } from '../../src/domain/time/calendar-date';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import {
  endShift,
  readEntries,
  startFirstShift,
  waitForEmptyQueue,
  waitForEntry,
  waitForStoredCache,
} from '../support/clock-flows';
import { updateDocument } from '../support/database';
import {
  createEmployeeWithShift,
  createShift,
  getInstantToday,
  getToday,
} from '../support/factories';
import {
  launchSignedInApp,
  openTab,
  pressButton,
  unlock,
} from '../support/flows';
import { killApp, launchApp, restartApp } from '../support/test-app';

async function launchWithShift(shiftFields = {}, timeOfDay = '08:00') {
  const setup = await createEmployeeWithShift(shiftFields);
  const app = await launchSignedInApp(setup.account, {
    now: getInstantToday(timeOfDay),
  });
  return { ...setup, app };
}

describe('the plan', () => {
  test('a card shows the site, its address, the times and the important note', async () => {
    const { app, site } = await launchWithShift({
      importantNote: 'Use the back door',
    });

    expect(await app.findByText(site.name)).toBeOnTheScreen();
    expect(app.getByText(site.address)).toBeOnTheScreen();
    expect(app.getByText('08:00 – 12:00')).toBeOnTheScreen();
    expect(app.getByText('Use the back door')).toBeOnTheScreen();
  });

  test('the map button opens the address', async () => {
    const { app, site } = await launchWithShift();

    await pressButton(app, 'Show the way on the map');

    expect(app.device.system.openedMaps).toMatchObject([
      { address: site.address },
    ]);
  });

  test('a day without shifts names the next one', async () => {
    const { app } = await launchWithShift({ date: addDays(getToday(), 2) });

    expect(
      await app.findByText(/Your next shift: .*08:00 · Town Hall/),
    ).toBeOnTheScreen();
  });

  test("tomorrow's shift appears at midnight without a restart", async () => {
    const { app } = await launchWithShift(
      { date: addDays(getToday(), 1) },
      '23:00',
    );
    await app.findByText('No shifts today');

    app.device.clock.advance(HOUR_MS);

    expect(await app.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test("yesterday's night shift stays until its planned end", async () => {
    const { app } = await launchWithShift(
      { date: addDays(getToday(), -1), start: '22:00', end: '06:00' },
      '05:00',
    );
    await app.findByText('22:00 – 06:00');

    app.device.clock.advance(HOUR_MS);

    expect(await app.findByText('No shifts today')).toBeOnTheScreen();
  });
});

test('a damaged cache is rebuilt from the server, with the running entry', async () => {
  const { app, site } = await launchWithShift();
  await startFirstShift(app);
  await waitForEmptyQueue(app);
  await killApp(app);
  app.device.storage.setItem('persist:cache', '{"documents":"{\\"shi');

  const restartedApp = launchApp(app.device);
  await unlock(restartedApp);

  expect(await restartedApp.findByRole('timer')).toBeOnTheScreen();
  expect(await restartedApp.findByText(site.name)).toBeOnTheScreen();
});

describe('Start', () => {
  test('shows the timer while the network stalls and no position has arrived', async () => {
    const { app } = await launchWithShift();
    const startButton = await app.findByRole('button', { name: 'Start' });
    app.device.network.setMode('stalled');
    app.device.location.positionGate.close();

    fireEvent.press(startButton);

    expect(
      app.getByRole('timer', { includeHiddenElements: true }),
    ).toHaveTextContent('0:00:00');
  });

  test('does not show "no location" while the position may still arrive', async () => {
    const { app } = await launchWithShift();
    app.device.location.positionGate.close();

    await startFirstShift(app);

    await app.findByRole('timer');
    expect(app.queryByText('No location')).toBeNull();
  });

  test('explains the location request before the system prompt', async () => {
    const { app } = await launchWithShift();

    await pressButton(app, 'Start');

    await app.findByText(/Only at Start and End/);
    expect(app.device.location.permissionRequestCount).toBe(0);
  });

  test('three quick taps make one entry', async () => {
    const { app, account } = await launchWithShift();
    const startButton = await app.findByRole('button', { name: 'Start' });

    act(() => [1, 2, 3].forEach(() => fireEvent.press(startButton)));

    await waitForEmptyQueue(app);
    expect(await readEntries(account)).toHaveLength(1);
  });

  test('ignores a second tap that lands on End', async () => {
    const { app } = await launchWithShift();
    await startFirstShift(app);
    await endShift(app);
    fireEvent.press(await app.findByRole('button', { name: 'Start again' }));

    fireEvent.press(app.getByRole('button', { name: 'End' }));

    expect(app.getByRole('timer')).toBeOnTheScreen();
  });

  test('is disabled on a second shift while the first is running', async () => {
    const { app, account, site } = await launchWithShift();
    await startFirstShift(app);

    await createShift(account, site, { start: '13:00', end: '15:00' });

    expect(
      await app.findByRole('button', { name: 'End the running shift first' }),
    ).toBeDisabled();
  });

  test('on a finished shift makes a new entry', async () => {
    const { app, account } = await launchWithShift();
    await startFirstShift(app);
    await endShift(app);

    await pressButton(app, 'Start again');

    await waitForEmptyQueue(app);
    expect(
      (await readEntries(account)).map(({ status }) => status).sort(),
    ).toEqual(['done', 'running']);
  });

  test('on a full disk reports the failure and shows no timer', async () => {
    const { app } = await launchWithShift();
    const startButton = await app.findByRole('button', { name: 'Start' });
    app.device.storage.isDiskFull = true;

    fireEvent.press(startButton);

    expect(await app.findByText(/^Not saved/)).toBeOnTheScreen();
    expect(app.queryByRole('timer')).toBeNull();
  });
});

describe('a running entry', () => {
  test('a double tap on Break leaves the break open', async () => {
    const { app } = await launchWithShift();
    await startFirstShift(app);
    fireEvent.press(
      await app.findByRole('button', { name: 'Break', disabled: false }),
    );

    fireEvent.press(app.getByRole('button', { name: 'Resume' }));

    expect(app.getByText(/^On a break since/)).toBeOnTheScreen();
  });

  test('End closes an open break, and the summary shows the net time', async () => {
    const { app, account } = await launchWithShift();
    await app.findByRole('button', { name: 'Start' });
    app.device.clock.setNow(getInstantToday('08:00'));
    await startFirstShift(app);
    app.device.clock.advanceTo(getInstantToday('11:30'));
    await pressButton(app, 'Break');
    app.device.clock.advanceTo(getInstantToday('12:15'));

    await pressButton(app, 'End');

    expect(
      await app.findByText('08:00 – 12:15 · 45 min break'),
    ).toBeOnTheScreen();
    await waitForEntry(account, { status: 'done', netMinutes: 210 });
  });

  test('survives a kill without network, and End works after the PIN', async () => {
    const { app, account, site } = await launchWithShift();
    await app.findByText(site.name);
    await waitForStoredCache(app);
    app.device.goOffline();
    await startFirstShift(app);
    app.device.clock.advance(90 * MINUTE_MS);

    const restartedApp = await restartApp(app);
    await unlock(restartedApp);

    expect(restartedApp.getByText(site.name)).toBeOnTheScreen();
    expect(restartedApp.getByRole('timer')).toHaveTextContent(/^1:3\d:\d\d$/);
    await endShift(restartedApp);
    app.device.goOnline();
    await waitForEntry(account, { status: 'done' });
  });

  test('can be ended after its shift was given to someone else', async () => {
    const { app, account, shift } = await launchWithShift();
    await startFirstShift(app);
    await updateDocument('shifts', shift.id, { userId: 'colleague' });

    await endShift(app);

    await waitForEntry(account, {
      status: 'done',
      reviewFlags: expect.arrayContaining(['shift_changed']),
    });
  });

  test('offers only the correction after 14 hours', async () => {
    const { app } = await launchWithShift();
    await startFirstShift(app);

    app.device.clock.advance(14 * HOUR_MS + 2 * MINUTE_MS);

    await app.findByText('Forgot to end?');
    expect(app.queryByRole('button', { name: 'End' })).toBeNull();
    expect(
      app.getByRole('button', { name: 'Correct the end time' }),
    ).toBeOnTheScreen();
  });

  test('shows a bar on the other tabs that leads back to Today', async () => {
    const { app } = await launchWithShift();
    await startFirstShift(app);
    await openTab(app, 'Me');

    await pressButton(app, 'Go to the running shift');

    expect(
      await app.findByRole('tab', { name: 'Today', selected: true }),
    ).toBeOnTheScreen();
  });
});
