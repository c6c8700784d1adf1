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
  await app.pressButton(t('me.discard.confirm'));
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

  await signInToEmptyCompany('elif');
  await app.openTab(t('common.tabs.me'));
  await app.pressButton(t('timesheet.title'));
  await app.getByText(t('timesheet.emptyMonth')).scrollIntoViewIfNeeded();
  await capture('month-empty');
  await app.pressText('15');
  await capture('day-empty');
  await app.pressButton(t('common.back'));
  await app.goOffline();
  await app.pressButton(t('common.previous.month'));
  await app.waitForText(t('common.offline.title'));
  await capture('month-offline');
}
