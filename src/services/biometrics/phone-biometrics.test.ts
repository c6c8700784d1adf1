import { FakeLogger } from '../../../dev/fakes/fake-logger';
import { createPhoneBiometrics } from './phone-biometrics';

const mockSensor = { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() };
jest.mock('react-native-biometrics', () => jest.fn(() => mockSensor));

const biometrics = createPhoneBiometrics(new FakeLogger());
const prompt = { title: 'Unlock', cancelLabel: 'Use PIN' };

it.each([
  [{ available: true, biometryType: 'FaceID' }, 'face'],
  [{ available: true, biometryType: 'TouchID' }, 'fingerprint'],
  [{ available: true, biometryType: 'Biometrics' }, 'generic'],
  [{ available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED' }, null],
])('reports the sensor %j as %s', async (sensorResult, expectedType) => {
  mockSensor.isSensorAvailable.mockResolvedValue(sensorResult);

  expect(await biometrics.getAvailableType()).toBe(expectedType);
});

it('reports no biometric if the sensor query rejects', async () => {
  mockSensor.isSensorAvailable.mockRejectedValue(new Error('No service'));

  expect(await biometrics.getAvailableType()).toBeNull();
});

it.each([true, false])('returns the prompt result %s', async success => {
  mockSensor.simplePrompt.mockResolvedValue({ success });

  expect(await biometrics.authenticate(prompt)).toBe(success);
});

it('does not authenticate after a sensor lockout', async () => {
  mockSensor.simplePrompt.mockRejectedValue(new Error('Too many attempts'));

  expect(await biometrics.authenticate(prompt)).toBe(false);
});
