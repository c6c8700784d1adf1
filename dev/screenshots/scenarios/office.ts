import { randomUUID } from 'node:crypto';
import { getBerlinDate } from '../../../src/domain/time/berlin-time';
import { HOUR_MS } from '../../../src/domain/time/units';
import type { InboxName } from '../../../src/domain/inbox';
import type { ScenarioContext } from '../scenario';

const SCROLL_DISTANCE = 520;

/** Adds what the demo company lacks: a forgotten End, and a correction of the office user's own time. */
async function addEntries({
  firestore,
  now,
  getDemoCompany,
}: ScenarioContext): Promise<void> {
  const { companyId, logins } = await getDemoCompany();

  async function addEntry(
    userId: string,
    clockIn: number,
    fields: object,
  ): Promise<string> {
    const id = randomUUID();
    await firestore.doc(`timeEntries/${id}`).set({
      companyId,
      userId,
      clockIn,
      date: getBerlinDate(clockIn),
      revision: 1,
      recordedAt: clockIn,
      ...fields,
    });
    return id;
  }

  const clockIn = now - 17 * HOUR_MS;
  await addEntry(logins.joao.userId, clockIn, {
    source: 'live',
    status: 'running',
  });
  await addEntry(logins.sabine.userId, clockIn, {
    source: 'manual',
    status: 'pending_approval',
    clockOut: clockIn + 7 * HOUR_MS,
    reason: 'Stempeln vergessen',
    replacesEntryId: await addEntry(logins.sabine.userId, clockIn, {
      source: 'live',
      status: 'replaced',
    }),
  });
}

export async function runScenario(context: ScenarioContext): Promise<void> {
  const { app, t, signIn, signInToEmptyCompany, capture } = context;

  async function openInbox(name: InboxName): Promise<void> {
    await app.scrollBy(-10 * SCROLL_DISTANCE);
    await app.page
      .getByRole('radio', { name: t(`office.inboxes.${name}`) })
      .click();
  }

  async function captureScrolled(name: string): Promise<void> {
    await app.scrollBy(SCROLL_DISTANCE);
    await capture(name);
  }

  await signIn('sabine');
  await app.openTab(t('common.tabs.office'));
  await app.waitForText('Bürohaus Rheinufer');
  await capture('times');

  await app.pressButton(t('office.actions.amend'));
  await capture('amend');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('office.actions.reject'));
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: t('office.actions.reject') })
    .click();
  await capture('reject-without-comment');
  await app.pressButton(t('common.cancel'));

  await addEntries(context);
  await app.waitForText(t('timesheet.correctEnd'));
  await capture('forgotten-end');
  await captureScrolled('own-correction');
  await captureScrolled('flagged-entries');

  for (const name of ['absences', 'orders', 'reports'] as const) {
    await openInbox(name);
    await capture(name);
    await captureScrolled(`${name}-scrolled`);
  }
  await app.goOffline();
  await openInbox('times');
  await capture('offline');
  await app.goOnline();

  await app.pressButton(t('office.employees.title'));
  await app.waitForText('Arben Krasniqi');
  await capture('employees');
  await app.fillField(t('office.employees.search'), 'xyz');
  await capture('employees-no-match');
  await app.fillField(t('office.employees.search'), 'kaya');
  await app.pressButton(/^Elif Kaya/);
  await app.waitForText(t('office.employee.contract'));
  await capture('employee');
  await captureScrolled('employee-scrolled');

  await signInToEmptyCompany('sabine');
  await app.openTab(t('common.tabs.office'));
  await app.waitForText(t('office.empty.title'));
  await capture('empty');
  await app.goOffline();
  await openInbox('orders');
  await capture('offline-not-loaded');
}
