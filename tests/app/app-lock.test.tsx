import { BackHandler } from 'react-native';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import { createOfficeThread, openThread } from '../support/chat';
import { createCompany, createUser } from '../support/factories';
import {
  choosePin,
  enterPin,
  fillField,
  launchSignedInApp,
  pressButton,
  submitCredentials,
  TEST_PIN,
  unlock,
} from '../support/flows';
import { spendTimeInBackground } from '../support/settings';
import { launchApp, restartApp } from '../support/test-app';
import { createTestDevice } from '../support/test-device';
import { waitUntil } from '../support/wait-until';

const WRONG_PIN = '0000';

let account;

beforeAll(async () => {
  account = await createUser(await createCompany());
  await createOfficeThread(account);
});

afterEach(() => jest.restoreAllMocks());

async function lockApp(app) {
  spendTimeInBackground(app, 5 * MINUTE_MS);
  await app.findByText('Enter your PIN');
}

async function launchLockedApp() {
  const app = await launchSignedInApp(account);
  await lockApp(app);
  return app;
}

function findTodayTab(app) {
  return app.findByRole('tab', { name: /^Today/ });
}

it('hides a form after 5 minutes in the background and keeps its input', async () => {
  const app = await launchSignedInApp(account);
  await openThread(app, 'Office');
  await fillField(app, 'Message', 'The key is');

  await lockApp(app);
  expect(app.queryByLabelText('Message')).toBeNull();
  await unlock(app);

  expect(await app.findByLabelText('Message')).toHaveDisplayValue('The key is');
});

it('locks if the clock was set back in the background', async () => {
  const app = await launchSignedInApp(account);
  const { clock, lifecycle } = app.device;

  lifecycle.setState('background');
  clock.setNow(clock.getNow() - HOUR_MS);
  lifecycle.setState('foreground');

  expect(await app.findByText('Enter your PIN')).toBeOnTheScreen();
});

it('keeps the attempt count across a restart', async () => {
  const app = await launchLockedApp();
  await enterPin(app, WRONG_PIN.repeat(2));
  await app.findByText('Wrong PIN. 3 attempts left.');

  const restartedApp = await restartApp(app);
  await enterPin(restartedApp, WRONG_PIN);

  expect(
    await restartedApp.findByText('Wrong PIN. 2 attempts left.'),
  ).toBeOnTheScreen();
});

it('uses up no attempt while the secure storage is unavailable', async () => {
  const app = await launchLockedApp();
  app.device.secureStorage.isAvailable = false;
  await enterPin(app, TEST_PIN);
  await app.findByText(/The PIN cannot be checked right now/);

  app.device.secureStorage.isAvailable = true;
  await enterPin(app, WRONG_PIN);

  expect(await app.findByText('Wrong PIN. 4 attempts left.')).toBeOnTheScreen();
});

it("leaves the app on Android's back button without navigating beneath the lock", async () => {
  const app = await launchSignedInApp(account);
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await lockApp(app);
  // Android calls the latest listener first, and stops at one that returns true.
  const [, handleBackPress] = await waitUntil(
    () => addEventListener.mock.lastCall ?? false,
  );

  expect(handleBackPress()).toBe(true);
  expect(exitApp).toHaveBeenCalledTimes(1);
});

describe('a forgotten PIN', () => {
  it('is replaced after a sign-in with the password', async () => {
    const app = await launchLockedApp();
    await pressButton(app, 'Forgot PIN?');
    await fillField(app, 'Password', account.credentials.password);
    await pressButton(app, 'Sign in');
    await choosePin(app, '2580');
    await findTodayTab(app);

    await lockApp(app);
    await unlock(app, '2580');

    expect(await findTodayTab(app)).toBeOnTheScreen();
  });

  it('still unlocks after going back', async () => {
    const app = await launchLockedApp();
    await pressButton(app, 'Forgot PIN?');

    await pressButton(app, 'Back');
    await unlock(app);

    expect(await findTodayTab(app)).toBeOnTheScreen();
  });
});

describe('face unlock', () => {
  async function launchBiometricOffer(type = 'face') {
    const device = await createTestDevice();
    device.biometrics.availableType = type;
    const app = launchApp(device);
    await submitCredentials(app, account.credentials);
    await choosePin(app);
    return app;
  }

  async function launchWithFaceUnlock() {
    const app = await launchBiometricOffer();
    await pressButton(app, 'Turn on');
    await findTodayTab(app);
    return app;
  }

  it('opens the app on a cold start without a tap', async () => {
    const app = await restartApp(await launchWithFaceUnlock());

    await findTodayTab(app);

    expect(app.device.biometrics.prompts).toHaveLength(2);
  });

  it('stays locked if the face is not recognised, and can be tried again', async () => {
    const app = await launchWithFaceUnlock();
    const { biometrics } = app.device;
    biometrics.isUserRecognized = false;
    await lockApp(app);
    await waitUntil(() => biometrics.prompts.length === 2);
    expect(app.queryByRole('tab')).toBeNull();

    biometrics.isUserRecognized = true;
    await pressButton(app, 'Face unlock');

    expect(await findTodayTab(app)).toBeOnTheScreen();
  });

  it('never prompts if the user declined it', async () => {
    const app = await launchBiometricOffer();
    await pressButton(app, 'Not now');
    await findTodayTab(app);

    await lockApp(app);
    await unlock(app);

    expect(app.device.biometrics.prompts).toEqual([]);
  });

  it('is labelled after the biometric of the phone', async () => {
    const app = await launchBiometricOffer('fingerprint');

    expect(await app.findByText('Fingerprint unlock')).toBeOnTheScreen();
  });
});
