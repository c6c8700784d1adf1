import NetInfo from '@react-native-community/netinfo';
import { createPhoneConnectivity } from './phone-connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%s as isOnline=%s', (isConnected, expectedIsOnline) => {
  NetInfo.addEventListener.mockImplementation(emit => emit({ isConnected }));
  const listener = jest.fn();

  createPhoneConnectivity().onChange(listener);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

it('switches off the reachability request to Google', () => {
  createPhoneConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});
