import type { Credentials } from '../../src/domain/callables';
import type { PreviewPage } from './preview-page';

export const PREVIEW_PIN = '4719';

export async function enterPin(app: PreviewPage, pin: string): Promise<void> {
  for (const digit of pin) {
    await app.pressButton(digit);
  }
}

export async function submitCredentials(
  app: PreviewPage,
  { companyCode, username, password }: Credentials,
): Promise<void> {
  await app.fillField(app.t('auth.signIn.companyCode'), companyCode);
  await app.fillField(app.t('auth.signIn.username'), username);
  await app.fillField(app.t('auth.signIn.password'), password);
  await app.pressButton(app.t('auth.signIn.submit'));
}

export async function choosePin(app: PreviewPage): Promise<void> {
  await app.waitForText(app.t('auth.pin.choose'));
  await enterPin(app, PREVIEW_PIN);
  await app.pressButton(app.t('auth.pin.continue'));
  await app.waitForText(app.t('auth.pin.repeat'));
  await enterPin(app, PREVIEW_PIN);
}

/** Signs in through the screens, sets the PIN and waits for the tabs. */
export async function signIn(
  app: PreviewPage,
  credentials: Credentials,
): Promise<void> {
  await submitCredentials(app, credentials);
  await choosePin(app);
  await app.getTab(app.t('common.tabs.today')).waitFor();
}

export async function unlock(app: PreviewPage): Promise<void> {
  const heading = app.getByText(app.t('auth.unlock.title'));
  await heading.waitFor();
  await enterPin(app, PREVIEW_PIN);
  await heading.waitFor({ state: 'hidden' });
}
