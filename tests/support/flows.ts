import { fireEvent, waitFor } from '@testing-library/react-native';
import type { Credentials } from '../../src/domain/callables';
import type { Account } from './factories';
import { launchApp, type TestApp } from './test-app';
import { createTestDevice, type TestDeviceOptions } from './test-device';

export const TEST_PIN = '4719';

type Name = string | RegExp;
type TabName = 'Today' | 'Week' | 'Supplies' | 'Chat' | 'Me' | 'Office';

/** Waits until the button is shown and enabled, then presses it. */
export async function pressButton(app: TestApp, name: Name): Promise<void> {
  fireEvent.press(await app.findByRole('button', { name, disabled: false }));
}

export async function fillField(
  app: TestApp,
  label: Name,
  text: string,
): Promise<void> {
  fireEvent.changeText(await app.findByLabelText(label), text);
}

/** Matches the start of the name, which a badge may extend. */
function findTab(app: TestApp, name: TabName) {
  return app.findByRole('tab', { name: new RegExp(`^${name}\\b`) });
}

export async function openTab(app: TestApp, name: TabName): Promise<void> {
  fireEvent.press(await findTab(app, name));
}

export async function enterPin(app: TestApp, pin: string): Promise<void> {
  for (const digit of pin) {
    await pressButton(app, digit);
  }
}

export async function submitCredentials(
  app: TestApp,
  { companyCode, username, password }: Credentials,
): Promise<void> {
  await fillField(app, 'Company code', companyCode);
  await fillField(app, 'Username', username);
  await fillField(app, 'Password', password);
  await pressButton(app, 'Sign in');
}

export async function choosePin(app: TestApp, pin = TEST_PIN): Promise<void> {
  await app.findByText('Choose a PIN');
  await enterPin(app, pin);
  await pressButton(app, 'Continue');
  await app.findByText('Repeat your PIN');
  await enterPin(app, pin);
}

/** Signs in through the screens, sets the PIN and waits for the tabs. */
export async function signIn(
  app: TestApp,
  account: Pick<Account, 'credentials'>,
): Promise<void> {
  await submitCredentials(app, account.credentials);
  await choosePin(app);
  await findTab(app, 'Today');
}

/** Enters the PIN and waits until the Unlock screen is gone. */
export async function unlock(app: TestApp, pin = TEST_PIN): Promise<void> {
  await app.findByText('Enter your PIN');
  await enterPin(app, pin);
  await waitFor(() =>
    expect(app.queryAllByText('Enter your PIN').length).toBe(0),
  );
}

/** Starts the app on a new device and signs `account` in. */
export async function launchSignedInApp(
  account: Pick<Account, 'credentials'>,
  options?: TestDeviceOptions,
): Promise<TestApp> {
  const app = launchApp(await createTestDevice(options));
  await signIn(app, account);
  return app;
}
