import { signIn, unlock } from '../../dev/playwright/flows';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import { launchBrowserApp } from '../support/browser';
import { readDocuments } from '../support/database';
import { createEmployeeWithShift, getInstantToday } from '../support/factories';
import { waitUntil } from '../support/wait-until';

async function launchWithShift() {
  const { account, site } = await createEmployeeWithShift();
  const app = await launchBrowserApp({ now: getInstantToday('08:00') });
  await signIn(app, account.credentials);
  await app.waitForText(site.name);
  return { app, account };
}

async function waitForEntry(account, expected) {
  await waitUntil(async () =>
    expect(
      await readDocuments('timeEntries', { userId: account.id }),
    ).toMatchObject([expected]),
  );
}

const FINISHED_ENTRY = {
  status: 'done',
  breaks: [{ start: expect.any(Number), end: expect.any(Number) }],
  inLat: expect.any(Number),
  outLat: expect.any(Number),
  netMinutes: expect.any(Number),
};

test('a whole shift arrives after the network was cut, the app restarted and the network restored', async () => {
  const { app, account } = await launchWithShift();
  await app.pressButton('Start');
  await app.pressButton('Got it');
  await waitForEntry(account, { status: 'running' });

  await app.goOffline();
  await app.advanceClock(2 * HOUR_MS);
  await app.pressButton('Break');
  await app.advanceClock(15 * MINUTE_MS);
  await app.restartApp();
  await unlock(app);
  await app.pressButton('Resume');
  await app.advanceClock(HOUR_MS);
  await app.pressButton('End');
  await app.pressButton('Done');
  await app.waitForText('1 item waiting to send');
  await app.goOnline();

  await app.getByText('1 item waiting to send').waitFor({ state: 'hidden' });
  await waitForEntry(account, FINISHED_ENTRY);
});

test('a whole shift arrives through stalled connections, lost answers and resets', async () => {
  const { app, account } = await launchWithShift();

  await app.updateSettings({ networkMode: 'stalled' });
  await app.pressButton('Start');
  await app.pressButton('Got it');
  await app.waitForText('1 item waiting to send');
  await app.updateSettings({ networkMode: 'drop_responses' });
  await app.advanceClock(2 * HOUR_MS);
  await app.pressButton('Break');
  await app.goOffline();
  await app.advanceClock(15 * MINUTE_MS);
  await app.pressButton('Resume');
  await app.updateSettings({ networkMode: 'stalled' });
  await app.advanceClock(HOUR_MS);
  await app.pressButton('End');
  await app.pressButton('Done');
  await app.goOnline();

  await app.getByText('1 item waiting to send').waitFor({ state: 'hidden' });
  await waitForEntry(account, FINISHED_ENTRY);
});
