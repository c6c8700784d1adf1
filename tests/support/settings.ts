import { openTab, pressButton } from './flows';
import type { TestApp } from './test-app';
import { fireEvent } from '@testing-library/react-native';

export async function openSettings(app: TestApp): Promise<void> {
  await openTab(app, 'Me');
  await pressButton(app, 'Settings');
}

export async function chooseOption(app: TestApp, name: string): Promise<void> {
  fireEvent.press(await app.findByRole('radio', { name }));
}

export async function requestSignOut(app: TestApp): Promise<void> {
  await openSettings(app);
  await pressButton(app, 'Sign out');
  await app.findByText('Sign out?');
}

export async function confirmSignOut(app: TestApp): Promise<void> {
  await pressButton(app, 'Sign out');
  await app.findByLabelText('Password');
}

export function spendTimeInBackground(
  { device }: TestApp,
  durationMs: number,
): void {
  device.lifecycle.setState('background');
  device.clock.advance(durationMs);
  device.lifecycle.setState('foreground');
}
