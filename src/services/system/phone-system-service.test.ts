import { Linking, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { createPhoneSystemService } from './phone-system-service';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

const logger = { logError: jest.fn() };
const system = createPhoneSystemService(logger);

it.each([
  ['ios', 48.1, 11.6, 'maps://?q=A%26B%20Weg%201&sll=48.1,11.6'],
  ['ios', null, null, 'maps://?q=A%26B%20Weg%201'],
  ['android', 48.1, 11.6, 'geo:48.1,11.6?q=A%26B%20Weg%201'],
  ['android', null, null, 'geo:0,0?q=A%26B%20Weg%201'],
])('opens the map on %s at %s, %s', async (os, lat, lng, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', os);

  await system.openMap({ address: 'A&B Weg 1', lat, lng });

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it.each([
  ['089 / 123 45-6', 'tel:089123456'],
  ['+49 (0)89 123456', 'tel:+4989123456'],
  ['(089) 123456', 'tel:089123456'],
])('dials %s as %s', async (phoneNumber, expectedUrl) => {
  await system.openDialer(phoneNumber);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('rejects if the phone has no app for the request', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity'));

  await expect(system.openDialer('110')).rejects.toThrow('No activity');
});

it('logs a failure to hide the splash screen', async () => {
  const error = new Error('No activity');
  BootSplash.hide.mockRejectedValue(error);

  system.hideSplashScreen();
  await Promise.resolve();

  expect(logger.logError).toHaveBeenCalledWith(expect.any(String), error);
});
