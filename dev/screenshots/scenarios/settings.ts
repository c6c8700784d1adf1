import type { ScenarioContext } from '../scenario';

export async function runScenario({
  app,
  t,
  signIn,
  capture,
}: ScenarioContext): Promise<void> {
  await signIn('elif');
  await app.updateSettings({ biometricType: 'fingerprint' });
  await app.waitForText(t('today.start'));
  await app.goOffline();
  await app.pressText(t('today.start'));
  await app.pressButton(t('today.location.continue'));
  await app.openTab(t('common.tabs.me'));
  await app.pressButton(t('settings.title'));
  await capture('settings');
  await app.pressText(t('settings.theme.title'));
  await capture('theme');
  await app.page.getByRole('radio', { checked: true }).click();
  await app.pressButton(t('settings.changePin'));
  await capture('current-pin');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('settings.signOut.action'));
  await capture('sign-out');
}
