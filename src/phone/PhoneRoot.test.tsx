import { fireEvent, render, screen } from '@testing-library/react-native';
import BootSplash from 'react-native-bootsplash';
import { PhoneRoot } from './PhoneRoot';
import { createServicesLoader } from './services-loader';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => {}) }));
jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.0.0',
  getBuildNumber: () => '1',
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageCode: 'en' }],
}));
jest.mock('../../App', () => {
  const { Text } = require('react-native');
  return { App: () => <Text>The app</Text> };
});
jest.mock('../redux/store', () => ({
  getAppStore: () => ({ ready: Promise.resolve() }),
}));
jest.mock('./background-tasks', () => ({
  startBackgroundSchedule: () => () => {},
}));

function renderWithLockedKeychain() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const createServices = jest
    .fn()
    .mockRejectedValueOnce(new Error('Locked'))
    .mockResolvedValue({});
  render(<PhoneRoot loadServices={createServicesLoader(createServices)} />);
}

it('replaces the splash screen with an explanation if the Keychain is unavailable', async () => {
  renderWithLockedKeychain();

  expect(
    await screen.findByText('The app cannot open your data'),
  ).toBeOnTheScreen();
  expect(BootSplash.hide).toHaveBeenCalled();
});

it('shows the app after a successful retry', async () => {
  renderWithLockedKeychain();

  fireEvent.press(await screen.findByRole('button'));

  expect(await screen.findByText('The app')).toBeOnTheScreen();
});

it('gives the root component and a background task the same services', async () => {
  const loadServices = createServicesLoader(async () => ({}));

  const [first, second] = await Promise.all([loadServices(), loadServices()]);

  expect(first).toBe(second);
});
