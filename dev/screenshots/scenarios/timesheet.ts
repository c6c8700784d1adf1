import { randomUUID } from 'node:crypto';
import { getBerlinDate } from '../../../src/domain/time/berlin-time';
import { HOUR_MS } from '../../../src/domain/time/units';
import type { PreviewPage } from '../../playwright/preview-page';
import type { ScenarioContext } from '../scenario';

/** The demo's past entries lie in the previous month during the first days of a month. */
async function openItem(app: PreviewPage, text: string): Promise<void> {
  await app.waitForText(app.t('timesheet.worked'));
  const item = app.getByText(text).first();
  if (!(await item.isVisible())) {
    await app.pressButton(app.t('common.previous.month'));
  }
  await item.click();
}

async function pickValue(
  app: PreviewPage,
  label: string,
  value: string,
): Promise<void> {
  await app.pressButton(label);
  await app.page.getByTestId('date-time-picker').fill(value);
  await app.pressButton(app.t('common.done'));
  // The sheet closes with an animation.
  await app.page.getByTestId('date-time-picker').waitFor({ state: 'detached' });
}

async function captureMonth({
  app,
  t,
  capture,
}: ScenarioContext): Promise<void> {
  await app.pressButton(t('timesheet.title'));
  await app.waitForText(t('timesheet.worked'));
  await capture('month');
  await app.scrollBy(500);
  await capture('month-open-items');
  await app.scrollBy(600);
  await capture('month-days');
}

async function captureDays({
  app,
  t,
  capture,
}: ScenarioContext): Promise<void> {
  const textsByName = {
    'day-automatic-break': t('timesheet.autoBreak', { minutes: 30 }),
    'day-pending': t('timesheet.status.pending_approval'),
    'day-no-location': t('timesheet.noLocation'),
    'day-corrected': t('timesheet.status.approved'),
  };
  for (const [name, text] of Object.entries(textsByName)) {
    await openItem(app, text);
    await capture(name);
    if (name === 'day-no-location') {
      await app.pressButton(t('timesheet.correct'));
      await capture('form-correction');
      await app.pressButton(t('common.back'));
    }
    await app.pressButton(t('common.back'));
  }
}

async function captureForms({
  app,
  t,
  capture,
}: ScenarioContext): Promise<void> {
  await app.pressButton(t('timesheet.addTime'));
  await capture('form-empty');
  await pickValue(app, t('timesheet.form.start'), '20:00');
  await pickValue(app, t('timesheet.form.end'), '11:00');
  await app.pressButton(t('timesheet.form.send'));
  await capture('form-errors');
  await app.pressButton(t('common.back'));
  await capture('form-discard');
  await app.pressButton(t('common.discard.confirm'));
}

async function captureMissingShift({
  app,
  t,
  capture,
}: ScenarioContext): Promise<void> {
  await openItem(app, t('timesheet.status.missing'));
  await app.pressButton(t('timesheet.reasons.battery'));
  await capture('form-from-plan');
  await app.goOffline();
  await app.pressButton(t('timesheet.form.send'));
  await app.getByText(t('sync.states.local')).first().scrollIntoViewIfNeeded();
  await capture('month-unsent');
}

/** Adds what the demo company lacks to today: amended times, and a rejection. */
async function addDecidedEntries({
  firestore,
  now,
  getDemoCompany,
}: ScenarioContext): Promise<void> {
  const { companyId, logins } = await getDemoCompany();

  async function addEntry(clockIn: number, decision: object): Promise<void> {
    await firestore.doc(`timeEntries/${randomUUID()}`).set({
      companyId,
      userId: logins.elif.userId,
      date: getBerlinDate(clockIn),
      clockIn,
      clockOut: clockIn + 2 * HOUR_MS,
      breakMinutes: 0,
      source: 'manual',
      reason: 'Akku leer',
      revision: 1,
      recordedAt: now,
      decidedAt: now,
      decidedByName: 'Sabine Roth',
      ...decision,
    });
  }

  const clockIn = now - 5 * HOUR_MS;
  await addEntry(clockIn, {
    status: 'approved',
    amendedTimes: { clockIn, clockOut: clockIn + HOUR_MS, breakMinutes: 15 },
    officeComment: 'Laut Pförtner warst du um 02:02 fertig.',
  });
  await addEntry(now - 3 * HOUR_MS, {
    status: 'rejected',
    officeComment: 'Um diese Zeit war das Haus geschlossen.',
  });
}

async function captureOfficeView(context: ScenarioContext): Promise<void> {
  const { app, t, signIn, capture } = context;
  await addDecidedEntries(context);
  await signIn('sabine');
  await app.openTab(t('common.tabs.office'));
  await app.pressButton(t('office.employees.title'));
  await app.fillField(t('office.employees.search'), 'kaya');
  await app.pressButton(/^Elif Kaya/);
  await app.pressText(t('timesheet.title'));
  await app.waitForText(t('timesheet.worked'));
  await capture('office-month');
  await app.pressText(/^01:02/);
  await capture('office-day-amended');
  await app.scrollBy(1000);
  await capture('office-day-rejected');
  await app.pressButton(t('timesheet.addTime'));
  await capture('office-form');
}

async function captureLoadStates({
  app,
  t,
  capture,
}: ScenarioContext): Promise<void> {
  await app.updateSettings({ networkMode: 'stalled' });
  await app.pressButton(t('common.previous.month'));
  await capture('month-loading');
  await app.goOffline();
  await app.waitForText(t('common.offline.title'));
  await capture('month-offline');
}

export async function runScenario(context: ScenarioContext): Promise<void> {
  const { app, t, signIn, signInToEmptyCompany, capture } = context;
  await signIn('elif');
  await app.openTab(t('common.tabs.me'));
  await captureMonth(context);
  await captureForms(context);
  await captureDays(context);
  await app.pressButton(t('common.back'));
  await app.pressButton(t('timesheet.title'));
  await captureMissingShift(context);
  await captureOfficeView(context);

  await signInToEmptyCompany('elif');
  await app.openTab(t('common.tabs.me'));
  await app.pressButton(t('timesheet.title'));
  await app.getByText(t('timesheet.emptyMonth')).scrollIntoViewIfNeeded();
  await capture('month-empty');
  await app.pressText('15');
  await capture('day-empty');
  await app.pressButton(t('common.back'));
  await captureLoadStates(context);
}
