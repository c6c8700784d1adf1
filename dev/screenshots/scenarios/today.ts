import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import type { ScenarioContext } from '../scenario';

export async function runScenario({
  app,
  t,
  firestore,
  getDemoCompany,
  signIn,
  signInToEmptyCompany,
  capture,
}: ScenarioContext): Promise<void> {
  await signIn('joao');
  await app.waitForText(t('today.empty.title'));
  await capture('no-shifts');
  await signInToEmptyCompany('elif');
  await app.waitForText(t('today.empty.title'));
  await capture('empty-company');

  await app.goOffline();
  await app.advanceClock(28 * DAY_MS);
  await app.waitForText(t('common.offline.title'));
  await capture('offline-without-cache');
  await app.advanceClock(-28 * DAY_MS);

  await signIn('sabine');
  await capture('office-tabs');

  await signIn('elif');
  await app.waitForText(t('reports.recordDamage'));
  await capture('before-start');

  await app.pressButton(t('today.start'));
  await capture('location-notice');
  await app.pressButton(t('today.location.continue'));
  const { logins } = await getDemoCompany();
  const runningEntries = firestore
    .collection('timeEntries')
    .where('userId', '==', logins.elif.userId)
    .where('status', '==', 'running');
  await app.advanceClock(2 * HOUR_MS);
  await capture('running');

  await app.goOffline();
  await app.pressButton(t('today.break'));
  await app.advanceClock(15 * MINUTE_MS);
  await capture('break-offline');
  await app.pressButton(t('sync.waitingCount', { count: 1 }));
  await capture('queue-waiting');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('today.resume'));
  await app.openTab(t('common.tabs.me'));
  await capture('running-bar');
  await app.openTab(t('common.tabs.today'));

  // Another phone ends the entry first, so that this End is refused.
  for (const entry of (await runningEntries.get()).docs) {
    await entry.ref.update({
      status: 'done',
      clockOut: entry.get('clockIn') + HOUR_MS,
    });
  }
  await app.advanceClock(5 * HOUR_MS);
  await app.pressButton(t('today.end'));
  await capture('summary');
  await app.pressButton(t('common.done'));
  await app.goOnline();
  await app.waitForText(t('sync.failedCount', { count: 1 }));
  await capture('finished-with-failure');
  await app.pressButton(t('sync.failedCount', { count: 1 }));
  await capture('queue-failed');
  await app.pressButton(t('sync.discard.action'));
  await capture('queue-discard');
  await app.page
    .getByRole('button', { name: t('sync.discard.action') })
    .last()
    .click();
  await capture('queue-empty');
  await app.pressButton(t('common.back'));

  await app.updateSettings({ isLocationGranted: false });
  await app.pressButton(t('today.start'));
  await app.pressButton(t('today.end'));
  await capture('after-photo-warning');
  await app.page.mouse.click(10, 10);
  await app.advanceClock(15 * HOUR_MS);
  await app.waitForText(t('today.forgotten.title'));
  await capture('forgotten-end');
}
