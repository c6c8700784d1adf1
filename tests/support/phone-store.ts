import { openApp, setPin } from '../../src/redux/session/pin-thunks';
import { signIn } from '../../src/redux/session/session-thunks';
import { startApp } from '../../src/redux/start-app';
import { getAppStore } from '../../src/redux/store';
import { registerCleanup } from './cleanup';
import type { Account } from './factories';
import { createTestDevice } from './test-device';

const PIN = '4719';

/** Runs the app without its screens, for what it shows outside them. */
export async function startSignedInStore(account: Account, now: number) {
  const device = await createTestDevice({ now });
  let stopApp = () => {};
  registerCleanup(() => stopApp());

  async function launch() {
    const services = device.startProcess();
    const store = getAppStore(services);
    await store.ready;
    stopApp = startApp(store, services);
    return { services, store };
  }

  async function kill() {
    const disposal = device.killProcess();
    stopApp();
    stopApp = () => {};
    await disposal;
  }

  const { services, store } = await launch();
  await store.dispatch(signIn(account.credentials));
  await store.dispatch(setPin(PIN));
  store.dispatch(openApp());
  return { device, services, store, launch, kill };
}
