import {
  CHEMICALS_BRIEFING,
  FALLS_BRIEFING,
} from '../../demo/pdf/personnel-documents';
import type { ScenarioContext } from '../scenario';

export async function runScenario({
  app,
  t,
  firestore,
  getDemoCompany,
  signIn,
  signInToEmptyCompany,
  capture,
}: ScenarioContext): Promise<void> {
  const goBack = (): Promise<void> => app.pressButton(t('common.back'));

  async function openDocuments(): Promise<void> {
    await app.openTab(t('common.tabs.me'));
    await app.pressText(t('me.documents'));
  }

  async function openDocument(title: string): Promise<void> {
    await app.pressText(title);
    await app.page.locator('canvas').first().waitFor();
  }

  await signIn('elif');
  await openDocuments();
  await app.waitForText(FALLS_BRIEFING.subtitle);
  await capture('list');
  await openDocument(FALLS_BRIEFING.subtitle);
  await capture('briefing');
  await app.goOffline();
  await app.pressButton(t('documents.confirm'));
  await capture('briefing-confirmed-offline');
  await goBack();
  await app.pressText('Arbeitsvertrag');
  await app.waitForText(t('common.offline.title'));
  await capture('file-offline');

  const { companyId } = await getDemoCompany();
  const contracts = firestore
    .collection('documents')
    .where('companyId', '==', companyId)
    .where('category', '==', 'contract');
  const { docs } = await contracts.get();
  await Promise.all(
    docs.map(({ ref }) =>
      ref.update({ path: `companies/${companyId}/public/missing.pdf` }),
    ),
  );
  await app.goOnline();
  await app.waitForText(t('documents.viewer.failed'));
  await capture('file-failed');
  await Promise.all(docs.map(({ ref }) => ref.delete()));
  await app.waitForText(t('documents.withdrawn'));
  await capture('withdrawn');
  await goBack();
  await app.updateSettings({ networkMode: 'stalled' });
  await app.pressText(CHEMICALS_BRIEFING.subtitle);
  await capture('download');
  await app.goOnline();

  await signIn('sabine');
  await openDocuments();
  await openDocument(CHEMICALS_BRIEFING.subtitle);
  await capture('briefing-office');
  await app.pressButton(t('documents.readers.title'));
  await app.waitForText(t('documents.readers.pending'));
  await capture('readers');

  await signInToEmptyCompany('elif');
  await openDocuments();
  await app.waitForText(t('documents.empty.title'));
  await capture('empty');
}
