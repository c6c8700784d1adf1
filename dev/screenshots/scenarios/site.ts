import { SITES } from '../../demo/content/sites';
import type { PreviewPage } from '../../playwright/preview-page';
import type { ScenarioContext } from '../scenario';

const END_OF_LIST = 10_000;
/** Moves the head of the second room above the screen. */
const KITCHEN_SCROLL_DISTANCE = 400;

/** Titles repeat across rooms and the list recycles its rows, so the topmost match is found by position. */
async function tickTasks(app: PreviewPage, titles: string[]): Promise<void> {
  for (const title of titles) {
    const checkboxes = app.page.getByRole('checkbox', {
      name: title,
      checked: false,
    });
    await checkboxes.first().waitFor();
    const offsets = await checkboxes.evaluateAll(elements =>
      elements.map(element => element.getBoundingClientRect().top),
    );
    await checkboxes.nth(offsets.indexOf(Math.min(...offsets))).click();
  }
}

export async function runScenario({
  app,
  t,
  firestore,
  getDemoCompany,
  signIn,
  capture,
}: ScenarioContext): Promise<void> {
  await signIn('elif');
  await app.pressText(SITES.praxis.name);
  await app.waitForText(t('reports.kinds.after'));
  await capture('special-cleaning');

  await app.pressButton(`${t('reports.kinds.before')}, ${t('site.noPhotos')}`);
  await app.waitForText(t('reports.detail.takenAt'));
  await app.pressButton(t('reports.form.submit'));
  await app.waitForText(t('sync.photoCount', { count: 1 }));
  await capture('before-photo-saved');
  await app.scrollBy(END_OF_LIST);
  await app.getByText(t('reports.form.saved')).waitFor({ state: 'hidden' });
  await capture('end-of-list');
  await app.pressButton(t('common.back'));

  await app.pressText(SITES.rheinufer.name);
  await app.waitForText(t('reports.reportIssue'));
  await capture('before-start');

  await app.pressButton(t('today.start'));
  await app.pressButton(t('today.location.continue'));
  await tickTasks(app, [
    ...SITES.rheinufer.tasksByRoom.Empfang.map(task => task.title),
    'Arbeitsflächen reinigen',
    'Spüle entkalken',
  ]);
  await app.scrollBy(-END_OF_LIST);
  await capture('running');
  await app.scrollBy(KITCHEN_SCROLL_DISTANCE);
  await tickTasks(app, [
    'Kühlschrank innen auswischen',
    'Abfall leeren',
    'Boden nass wischen',
  ]);
  await app.page
    .getByRole('checkbox', { name: 'Abfall leeren', checked: true })
    .waitFor({ state: 'hidden' });
  await capture('room-folded');

  const { companyId } = await getDemoCompany();
  const sites = await firestore
    .collection('sites')
    .where('companyId', '==', companyId)
    .get();
  await Promise.all(sites.docs.map(site => site.ref.update({ rooms: [] })));
  await app.waitForText(t('site.empty.title'));
  await capture('no-tasks');
}
