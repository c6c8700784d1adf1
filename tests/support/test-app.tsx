import { cleanup, render, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { App } from '../../App';
import type { Services } from '../../src/services/services';
import { registerCleanup } from './cleanup';
import type { TestDevice } from './test-device';

/** A running app. Its queries find only its own elements. */
export type TestApp = ReturnType<typeof within> & {
  device: TestDevice;
  services: Services;
  testId: string;
};

const servicesByTestId = new Map<string, Services>();
let isRootRendered = false;
let launchCount = 0;

/** All apps share one root, because `fireEvent` ignores elements outside the latest root. */
function renderApps(): void {
  const apps = (
    <View>
      {[...servicesByTestId].map(([testId, services]) => (
        <View key={testId} testID={testId}>
          <App services={services} />
        </View>
      ))}
    </View>
  );
  if (isRootRendered) {
    screen.rerender(apps);
    return;
  }
  isRootRendered = true;
  registerCleanup(() => {
    cleanup();
    servicesByTestId.clear();
    isRootRendered = false;
  });
  render(apps);
}

/** Cold-starts the app on `device`. */
export function launchApp(device: TestDevice): TestApp {
  launchCount += 1;
  const testId = `app-${launchCount}`;
  const services = device.startProcess();
  servicesByTestId.set(testId, services);
  renderApps();
  return { ...within(screen.getByTestId(testId)), device, services, testId };
}

/** Ends the app as the system does, without a chance to save anything. */
export async function killApp(app: TestApp): Promise<void> {
  const disposal = app.device.killProcess();
  servicesByTestId.delete(app.testId);
  renderApps();
  await disposal;
}

export async function restartApp(app: TestApp): Promise<TestApp> {
  await killApp(app);
  return launchApp(app.device);
}
