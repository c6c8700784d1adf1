import { MINUTE_MS } from '../../../src/domain/time/units';
import { SITES } from '../../demo/content/sites';
import {
  choosePin,
  enterPin,
  PREVIEW_PIN,
  submitCredentials,
} from '../../playwright/flows';
import type { ScenarioContext } from '../scenario';

const WRONG_PIN = '0000';

async function captureSignIn({
  app,
  t,
  capture,
  getDemoCompany,
}: ScenarioContext): Promise<void> {
  const login = (await getDemoCompany()).logins.elif;
  await app.waitForText(t('auth.signIn.submit'));
  await capture('sign-in');
  await app.pressButton(new RegExp(`^${t('settings.language')}`));
  await capture('language');
  await app.page.getByRole('radio', { checked: true }).click();
  await app.pressButton(t('auth.signIn.submit'));
  await capture('blank-fields');
  await submitCredentials(app, { ...login, password: 'wrong-password' });
  await app.waitForText(t('common.errors.invalid_credentials'));
  await capture('refused');
  await app.updateSettings({ biometricType: 'face' });
  await submitCredentials(app, login);
}

async function capturePinSetup({
  app,
  t,
  capture,
}: ScenarioContext): Promise<void> {
  await app.waitForText(t('auth.pin.choose'));
  await enterPin(app, PREVIEW_PIN);
  await capture('choose-pin');
  await app.pressButton(t('auth.pin.continue'));
  await capture('repeat-pin');
  await enterPin(app, WRONG_PIN);
  await app.waitForText(t('auth.pin.mismatch'));
  await capture('pin-mismatch');
  await choosePin(app);
  await app.waitForText(t('auth.biometric.offer'));
  await capture('face-unlock-offer');
  await app.pressButton(t('auth.biometric.enable'));
}

async function captureExpiredSession({
  app,
  t,
  capture,
  firestore,
  getDemoCompany,
}: ScenarioContext): Promise<void> {
  const { userId } = (await getDemoCompany()).logins.elif;
  await app.waitForText(SITES.rheinufer.name);
  await app.goOffline();
  await app.pressText(t('today.start'));
  await app.pressButton(t('today.location.continue'));
  await app.advanceClock(90 * MINUTE_MS);
  await app.pressButton(t('today.break'));
  await firestore.doc(`users/${userId}`).update({ isActive: false });
  await app.goOnline();
  await app.waitForText(t('auth.signIn.reasons.expired'));
  await app.goOffline();
  await app.waitForText(t('auth.signIn.postpone'));
  await capture('expired-offline');
  await app.scrollBy(2000);
  await capture('unsent-times');
}

async function captureUnlock({
  app,
  t,
  capture,
}: ScenarioContext): Promise<void> {
  await app.updateSettings({ isUserRecognized: false });
  await app.restartApp();
  await app.waitForText(t('auth.unlock.title'));
  await capture('unlock');
  await enterPin(app, `${WRONG_PIN.repeat(2)}47`);
  await capture('wrong-pin');
  await app.pressButton(t('auth.unlock.forgotPin'));
  await capture('forgot-pin');
  await app.pressButton(t('common.back'));
  await enterPin(app, WRONG_PIN.repeat(3));
  await app.waitForText(t('auth.signIn.reasons.passwordRequired'));
  await capture('lockout');
}

export async function runScenario(context: ScenarioContext): Promise<void> {
  await captureSignIn(context);
  await capturePinSetup(context);
  await captureExpiredSession(context);
  await captureUnlock(context);
}
