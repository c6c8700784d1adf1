import type { ScenarioContext } from '../scenario';

export async function runScenario({
  app,
  t,
  signIn,
  signInToEmptyCompany,
  capture,
}: ScenarioContext): Promise<void> {
  await signIn('elif');
  await app.openTab(t('common.tabs.me'));
  await app.waitForText(/^\d+:\d\d$/);
  await capture('me');
  await app.scrollBy(1000);
  await capture('me-bottom');

  await signInToEmptyCompany('elif');
  await app.goOffline();
  await app.openTab(t('common.tabs.me'));
  await capture('me-offline');
  await app.goOnline();
  await app.waitForText('0:00');
  await capture('me-empty');
}
