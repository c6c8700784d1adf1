import type { ScenarioContext } from '../scenario';

export async function runScenario({
  app,
  t,
  signIn,
  capture,
}: ScenarioContext): Promise<void> {
  await signIn('elif');
  await app.openTab(t('common.tabs.me'));
  await app.pressText(t('me.settings'));
  await app.pressText(t('settings.privacy'));
  await app.waitForText(t('privacy.headline'));
  await capture('privacy');
  await app.scrollBy(2000);
  await capture('privacy-end');
}
