import { MINUTE_MS } from '../../src/domain/time/units';
import {
  endShift,
  startShift,
  toggleBreak,
} from '../../src/redux/clock/clock-thunks';
import {
  handleLiveTimerEventInBackground,
  selectNeedsBackgroundSend,
  sendInBackground,
} from '../../src/redux/live-timer/background-work';
import { selectRunningEntry } from '../../src/redux/clock/clock-selectors';
import { selectWaitingCount } from '../../src/redux/queue/queue-selectors';
import { signOut } from '../../src/redux/session/session-thunks';
import { settingsChanged } from '../../src/redux/settings/settings-slice';
import { getAppStore } from '../../src/redux/store';
import { readDocument } from '../support/database';
import { createEmployeeWithShift, getInstantToday } from '../support/factories';
import { startSignedInStore } from '../support/phone-store';
import { waitUntil } from '../support/wait-until';

async function startRunningShift() {
  const { account, shift } = await createEmployeeWithShift();
  const phone = await startSignedInStore(account, getInstantToday('05:58'));
  // The clock keeps running, and a slow sign-in must not move the clock-in to the next minute.
  phone.device.clock.setNow(getInstantToday('05:58'));
  phone.store.dispatch(startShift(shift));
  await waitUntil(() => phone.device.liveTimer.content !== null);
  return { ...phone, entry: selectRunningEntry(phone.store.getState()) };
}

function waitForTimer({ liveTimer }, expectedContent) {
  return waitUntil(() =>
    expect(liveTimer.content).toMatchObject(expectedContent),
  );
}

function waitForNoTimer({ liveTimer }) {
  return waitUntil(() => expect(liveTimer.content).toBeNull());
}

describe('the live timer', () => {
  it('counts from the clock-in after Start', async () => {
    const { device, entry } = await startRunningShift();

    expect(device.liveTimer.content).toMatchObject({
      entryId: entry.id,
      isOnBreak: false,
      timerOrigin: entry.clockIn,
      labels: { status: 'since 05:58', breakAction: 'Break' },
    });
  });

  it('stands at the time worked during a break', async () => {
    const { device, store } = await startRunningShift();
    device.clock.advance(210 * MINUTE_MS);

    store.dispatch(toggleBreak());

    await waitForTimer(device, {
      isOnBreak: true,
      labels: {
        title: 'On a break since 09:28',
        status: '3:30 h worked',
        breakAction: 'Resume work',
      },
    });
  });

  it('leaves the break out after work resumes', async () => {
    const { device, store, entry } = await startRunningShift();
    store.dispatch(toggleBreak());
    device.clock.advance(30 * MINUTE_MS);

    store.dispatch(toggleBreak());

    const [{ start, end }] = selectRunningEntry(store.getState()).breaks;
    await waitForTimer(device, {
      isOnBreak: false,
      timerOrigin: entry.clockIn + (end - start),
    });
  });

  it('disappears after End', async () => {
    const { device, store } = await startRunningShift();

    store.dispatch(endShift());

    await waitForNoTimer(device);
  });

  it('disappears after sign-out', async () => {
    const { device, store } = await startRunningShift();

    await store.dispatch(signOut());

    await waitForNoTimer(device);
  });

  it('disappears once the entry is over 14 hours old', async () => {
    const { device } = await startRunningShift();
    device.clock.advance(841 * MINUTE_MS);

    device.liveTimer.emitEvent('toggle_break');

    await waitForNoTimer(device);
  });

  it('returns after an offline restart, before the PIN', async () => {
    const { device, entry, kill, launch } = await startRunningShift();
    device.goOffline();
    await kill();
    device.liveTimer.content = null;

    await launch();

    await waitForTimer(device, { timerOrigin: entry.clockIn });
  });

  it('returns after it was dismissed', async () => {
    const { device, entry } = await startRunningShift();

    device.liveTimer.emitEvent('dismissed');

    await waitForTimer(device, { entryId: entry.id });
  });

  it('is renewed in the foreground', async () => {
    const { device, store, entry } = await startRunningShift();
    device.goOffline();
    await store.flushQueue();
    device.lifecycle.setState('background');
    device.liveTimer.content = null;

    device.lifecycle.setState('foreground');

    await waitForTimer(device, { entryId: entry.id });
  });

  it('follows the language setting', async () => {
    const { device, store } = await startRunningShift();

    store.dispatch(settingsChanged({ language: 'de' }));

    await waitForTimer(device, { labels: { status: 'seit 05:58' } });
  });

  it('starts a break from its own button', async () => {
    const { device } = await startRunningShift();

    device.liveTimer.emitEvent('toggle_break');

    await waitForTimer(device, { isOnBreak: true });
  });

  it('leaves ending the shift to the app', async () => {
    const { device, store } = await startRunningShift();

    device.liveTimer.emitEvent('end');

    expect(selectRunningEntry(store.getState())).toBeDefined();
  });

  it('recovers on the next change after the system refused it', async () => {
    const { device, store } = await startRunningShift();
    const show = jest
      .spyOn(device.liveTimer, 'show')
      .mockRejectedValue(new Error('Refused'));
    device.liveTimer.emitEvent('dismissed');
    await waitUntil(() => expect(show).toHaveBeenCalled());
    show.mockRestore();

    store.dispatch(toggleBreak());

    await waitForTimer(device, { isOnBreak: true });
  });
});

describe('with the app closed', () => {
  it('Break on the notification reaches the server', async () => {
    const { device, entry, kill } = await startRunningShift();
    await kill();

    await handleLiveTimerEventInBackground(
      device.startProcess(),
      'toggle_break',
    );

    expect(device.liveTimer.content.isOnBreak).toBe(true);
    expect((await readDocument('timeEntries', entry.id)).breaks).toMatchObject([
      { end: null },
    ]);
  });

  it('Break on the notification stays queued offline', async () => {
    const { device, store, kill } = await startRunningShift();
    await store.flushQueue();
    device.goOffline();
    await kill();
    const services = device.startProcess();

    await handleLiveTimerEventInBackground(services, 'toggle_break');

    expect(selectWaitingCount(getAppStore(services).getState())).toBe(1);
  });

  it('the background task shows the timer again after a reboot', async () => {
    const { device, entry, kill } = await startRunningShift();
    await kill();
    device.liveTimer.content = null;

    await sendInBackground(device.startProcess());

    expect(device.liveTimer.content.timerOrigin).toBe(entry.clockIn);
  });

  describe('after an offline clock-out', () => {
    async function endShiftOffline() {
      const phone = await startRunningShift();
      phone.device.goOffline();
      phone.store.dispatch(endShift());
      await phone.kill();
      phone.device.goOnline();
      return phone;
    }

    it('the background task sends it and is then no longer needed', async () => {
      const { device, entry } = await endShiftOffline();
      const services = device.startProcess();

      await sendInBackground(services);

      expect((await readDocument('timeEntries', entry.id)).status).toBe('done');
      expect(selectNeedsBackgroundSend(getAppStore(services).getState())).toBe(
        false,
      );
    });

    it('the background task asks for no location', async () => {
      const { device } = await endShiftOffline();
      const requestPermission = jest.spyOn(
        device.location,
        'requestPermission',
      );
      const getCurrentPosition = jest.spyOn(
        device.location,
        'getCurrentPosition',
      );

      await sendInBackground(device.startProcess());

      expect(requestPermission).not.toHaveBeenCalled();
      expect(getCurrentPosition).not.toHaveBeenCalled();
    });
  });
});
