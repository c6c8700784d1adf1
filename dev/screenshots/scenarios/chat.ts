import { MAX_MESSAGE_LENGTH } from '../../../src/domain/schemas/chat';
import { PEOPLE } from '../../demo/content/people';
import type { PreviewPage } from '../../playwright/preview-page';
import type { ScenarioContext } from '../scenario';

async function waitForPhoto(app: PreviewPage): Promise<void> {
  await app.page
    .getByRole('button', { name: app.t('chat.photo'), exact: true })
    .locator('img')
    .first()
    .waitFor({ state: 'attached' });
}

async function captureEmployeeChat({
  app,
  t,
  signIn,
  capture,
  firestore,
  getDemoCompany,
}: ScenarioContext): Promise<void> {
  await signIn('elif');
  await app.openTab(t('common.tabs.chat'));
  await app.waitForText(/Sieht toll aus/);
  await capture('threads');
  await app.pressText(/Sieht toll aus/);
  await app.waitForText('Sieht toll aus, Ivana!');
  await waitForPhoto(app);
  await capture('team-thread');
  await app.pressButton(t('common.back'));

  await app.pressText(t('common.tabs.office'));
  await app.waitForText('Das ist die letzte Flasche.');
  await waitForPhoto(app);
  await capture('office-thread');
  await app.goOffline();
  await app.fillField(t('chat.message'), 'Super, danke!');
  await app.pressButton(t('common.send'));
  await capture('waiting');

  // The rules refuse a message whose `senderName` differs from the stored name.
  const { userId } = (await getDemoCompany()).logins.elif;
  await firestore.doc(`users/${userId}`).update({ displayName: 'Elif Demir' });
  await app.goOnline();
  await app.waitForText(t('common.retry'));
  await capture('failed');

  await app.pressButton(t('media.addPhoto'));
  await app.pressButton(t('media.takePhoto'));
  await app.page.getByLabel(t('media.removePhoto', { number: 1 })).waitFor();
  await app.fillField(t('chat.message'), 'a '.repeat(MAX_MESSAGE_LENGTH));
  await capture('photo-and-too-long');
}

async function captureOfficeChat({
  app,
  t,
  signIn,
  capture,
}: ScenarioContext): Promise<void> {
  await signIn('sabine');
  await app.openTab(t('common.tabs.chat'));
  await app.page
    .getByRole('button', {
      name: `${PEOPLE.eleni.displayName}, ${t('chat.unread', { unreadCount: 1 })}`,
    })
    .waitFor();
  await capture('office-threads');
  await app.pressButton(t('chat.newChat'));
  await app.waitForText(PEOPLE.arben.displayName);
  await capture('new-chat');
  await app.fillField(t('office.employees.search'), 'xyz');
  await capture('nobody-found');
  await app.fillField(t('office.employees.search'), 'arben');
  await app.pressText(PEOPLE.arben.displayName);
  await app.waitForText(t('chat.writeFirst'));
  await capture('empty-thread');
  await app.pressButton(t('common.back'));
  await app.goOffline();
  await app.pressText(/leider krank/);
  await capture('thread-offline');
}

export async function runScenario(context: ScenarioContext): Promise<void> {
  await captureEmployeeChat(context);
  await captureOfficeChat(context);
  await context.signInToEmptyCompany('sabine');
  await context.app.openTab(context.t('common.tabs.chat'));
  await context.app.waitForText(context.t('chat.noMessages'));
  await context.capture('no-threads');
}
