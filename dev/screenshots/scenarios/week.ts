import { SITES } from '../../demo/content/sites';
import type { ScenarioContext } from '../scenario';

export async function runScenario({
  app,
  t,
  signIn,
  signInToEmptyCompany,
  capture,
}: ScenarioContext): Promise<void> {
  await signIn('elif');
  await app.openTab(t('common.tabs.week'));
  await app.waitForText(SITES.logistik.name);
  await capture('current-week');

  await app.pressText(SITES.logistik.name);
  await app.waitForText(t('material.howWeWork.title'));
  await capture('read-only-shift');
  await app.pressButton(t('common.back'));
  await app.pressText(SITES.hotel.name);
  await capture('cancelled-shift');
  await app.pressButton(t('common.back'));

  await app.pressButton(t('common.previous.week'));
  await app.page
    .getByRole('button', { name: SITES.rheinufer.name })
    .first()
    .waitFor();
  await capture('previous-week');
  await app.pressButton(t('common.previous.week'));
  await app.page
    .getByRole('button', { name: SITES.rheinufer.name })
    .first()
    .waitFor();
  await capture('two-weeks-ago');

  await app.goOffline();
  await app.pressButton(t('common.previous.week'));
  await app.waitForText(t('common.offline.title'));
  await capture('offline');

  await signInToEmptyCompany('elif');
  await app.openTab(t('common.tabs.week'));
  await app.waitForText(t('week.unplanned'));
  await capture('empty');
}
