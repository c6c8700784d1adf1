import type { ScenarioContext } from '../scenario';

async function captureLeave({
  app,
  t,
  capture,
}: ScenarioContext): Promise<void> {
  await app.pressText(t('absence.titles.vacation'));
  await app.waitForText(t('absence.withdraw.action'));
  await capture('leave-list');
  await app.pressText(t('absence.withdraw.action'));
  await capture('leave-withdraw');
  await app.pressButton(t('common.cancel'));

  await app.pressButton(t('absence.create.vacation'));
  await app.pressButton(t('common.next.month'));
  await app.pressText('1');
  await app.pressText('4');
  await capture('leave-form');
  await app.pressButton(t('absence.form.to'));
  await app.page.getByTestId('date-time-picker').fill('2020-01-01');
  await app.pressButton(t('common.done'));
  await app.pressButton(t('timesheet.form.send'));
  await capture('leave-form-error');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('common.discard.confirm'));
  await app.pressButton(t('common.back'));
}

async function captureSickNote({
  app,
  t,
  capture,
}: ScenarioContext): Promise<void> {
  await app.pressButton(t('absence.titles.sick'));
  await capture('sick-form');
  await app.scrollBy(1000);
  await capture('sick-form-bottom');
  await app.goOffline();
  await app.pressButton(t('timesheet.form.send'));
  await app.waitForText(t('absence.unsent.title'));
  await capture('sick-unsent');
  await app.goOnline();
  await app.waitForText(t('absence.status.reported'));
  await capture('sick-reported');
}

async function captureOfficeForms({
  app,
  t,
  signIn,
  capture,
}: ScenarioContext): Promise<void> {
  await signIn('sabine');
  await app.openTab(t('common.tabs.office'));
  await app.pressButton(t('office.employees.title'));
  await app.fillField(t('office.employees.search'), 'kaya');
  await app.pressButton(/^Elif Kaya/);
  await app.pressButton(t('absence.titles.sick'));
  await capture('office-sick-form');
  await app.pressButton(t('common.back'));
  await app.pressButton(new RegExp(`^${t('absence.titles.vacation')}`));
  await capture('office-leave-form');
}

export async function runScenario(context: ScenarioContext): Promise<void> {
  const { app, t, signIn, signInToEmptyCompany, capture } = context;
  await signIn('elif');
  await app.openTab(t('common.tabs.me'));
  await captureLeave(context);
  await captureSickNote(context);
  await captureOfficeForms(context);

  await signInToEmptyCompany('elif');
  await app.openTab(t('common.tabs.me'));
  await app.pressButton(t('absence.titles.vacation'));
  await app.waitForText(t('absence.empty.vacation'));
  await capture('leave-empty');
  await app.goOffline();
  await app.pressButton(t('common.previous.year'));
  await app.waitForText(t('common.offline.title'));
  await capture('leave-offline');
}
