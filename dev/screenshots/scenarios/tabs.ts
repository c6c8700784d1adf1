import type { ScenarioContext } from '../scenario';

const TAB_KEYS = ['today', 'week', 'material', 'chat', 'me'] as const;

export async function runScenario({
  app,
  t,
  signIn,
  capture,
}: ScenarioContext): Promise<void> {
  await signIn('elif');
  for (const tabKey of TAB_KEYS) {
    await app.openTab(t(`common.tabs.${tabKey}`));
    await capture(tabKey);
  }
}
