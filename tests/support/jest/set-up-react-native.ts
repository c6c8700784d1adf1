import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-safe-area-context', () => {
  const mock = require('react-native-safe-area-context/jest/mock');
  return mock.default ?? mock;
});

configure({ asyncUtilTimeout: 30_000 });

// Real network replies update the screens at any moment, which `act` cannot enclose.
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// Firebase Auth leaves its 30 s timeout running after a failed request, which would delay Jest's exit.
const timers: NodeJS.Timeout[] = [];
globalThis.setTimeout = new Proxy(setTimeout, {
  apply(target, _receiver, parameters: Parameters<typeof setTimeout>) {
    const timer = target(...parameters);
    timers.push(timer);
    return timer;
  },
});
afterAll(() => timers.forEach(timer => timer.unref()));
