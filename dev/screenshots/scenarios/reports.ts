import { SITES } from '../../demo/content/sites';
import type { ScenarioContext } from '../scenario';

const MEDIA_URL_PATTERN = /\/media\b/;

async function captureDamageForm({
  app,
  t,
  capture,
}: ScenarioContext): Promise<void> {
  await app.updateSettings({ cameraStatus: 'denied' });
  await app.pressButton(t('reports.recordDamage'));
  await app.waitForText(t('media.denied.camera'));
  await capture('camera-denied');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('reports.form.submit'));
  await app.waitForText(t('reports.form.errors.photo_required'));
  await capture('damage-without-photo');

  await app.updateSettings({ cameraStatus: 'picked' });
  await app.pressButton(t('media.takePhoto'));
  await app.waitForText(t('reports.detail.takenAt'));
  await app.pressButton(t('media.takePhoto'));
  await app.fillField(
    t('reports.form.optionalText'),
    'Riss im Waschbecken, WC im 1. OG',
  );
  await capture('damage');
  await app.pressButton(t('media.photoPosition', { number: 1, total: 2 }));
  await capture('viewer');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.back'));
  await capture('discard');
  await app.page
    .getByRole('button', { name: t('common.discard.cancel') })
    .click();
  await app.goOffline();
  await app.pressButton(t('reports.form.submit'));
  await app.getByText(t('reports.form.savedOffline')).waitFor();
  await app
    .getByText(t('reports.form.savedOffline'))
    .waitFor({ state: 'hidden' });
}

async function captureIssueForm({
  app,
  t,
  capture,
}: ScenarioContext): Promise<void> {
  await app.pressButton(t('reports.reportIssue'));
  await app.pressButton(t('reports.form.submit'));
  await app.waitForText(t('reports.form.errors.kind_required'));
  await capture('issue-errors');
  await app.pressText(t('reports.kinds.defect'));
  await app.updateSettings({ cameraStatus: 'too_large' });
  await app.pressButton(t('media.addPhoto'));
  await capture('photo-source');
  await app.pressText(t('media.choosePhoto'));
  await app.waitForText(t('media.problem.too_large'));
  await capture('photo-too-large');
  await app.pressButton(t('common.back'));
  await app
    .getByText(t('media.problem.too_large'))
    .waitFor({ state: 'hidden' });
  await app.pressButton(t('common.back'));
}

async function captureReportList({
  app,
  t,
  capture,
}: ScenarioContext): Promise<void> {
  await app.openTab(t('common.tabs.me'));
  await app.pressText(t('me.reports'));
  await app.waitForText(t('sync.states.local'));
  await capture('list-offline');

  await app.page.route(MEDIA_URL_PATTERN, route =>
    route.request().method() === 'PUT'
      ? route.fulfill({ status: 413 })
      : route.continue(),
  );
  await app.goOnline();
  await app.pressText(t('sync.states.failed'));
  await capture('upload-refused');
  await app.page.unroute(MEDIA_URL_PATTERN);
  await app.page.getByRole('button', { name: t('common.retry') }).click();
  await app.pressButton(t('common.back'));
  await app.waitForText(t('reports.statuses.resolved'));
  await app.getByText(t('sync.states.local')).waitFor({ state: 'hidden' });
  await capture('list');
  await app.pressText(t('reports.kinds.damage'));
  await capture('detail');
  await app.pressButton(t('common.back'));
  await app.pressText(t('reports.statuses.seen'));
  await capture('detail-with-reply');
}

export async function runScenario(context: ScenarioContext): Promise<void> {
  const { app, t, signIn, signInToEmptyCompany, capture } = context;
  await signIn('elif');
  await app.pressText(SITES.rheinufer.name);
  await app.waitForText(t('reports.reportIssue'));
  await captureDamageForm(context);
  await captureIssueForm(context);
  await app.pressButton(t('common.back'));
  await captureReportList(context);

  await signInToEmptyCompany('elif');
  await app.openTab(t('common.tabs.me'));
  await app.pressText(t('me.reports'));
  await app.waitForText(t('reports.list.emptyTitle'));
  await capture('empty');
}
