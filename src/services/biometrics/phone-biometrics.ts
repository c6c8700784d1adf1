import ReactNativeBiometrics, {
  type BiometryType,
} from 'react-native-biometrics';
import type { Logger } from '../logger/logger';
import type { Biometrics, BiometricType } from './biometrics';

const BIOMETRIC_TYPES: Record<BiometryType, BiometricType> = {
  FaceID: 'face',
  TouchID: 'fingerprint',
  // Android does not say which sensor its prompt will use.
  Biometrics: 'generic',
};

/** A sensor error never rejects, because the PIN is always available instead. */
export function createPhoneBiometrics(logger: Logger): Biometrics {
  const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: false });
  return {
    async getAvailableType() {
      try {
        const { available, biometryType } = await sensor.isSensorAvailable();
        return available ? BIOMETRIC_TYPES[biometryType ?? 'Biometrics'] : null;
      } catch (error) {
        logger.logError('The biometric sensor query failed.', error);
        return null;
      }
    },
    async authenticate({ title, cancelLabel }) {
      try {
        const { success } = await sensor.simplePrompt({
          promptMessage: title,
          cancelButtonText: cancelLabel,
        });
        return success;
      } catch (error) {
        logger.logError('The biometric prompt failed.', error);
        return false;
      }
    },
  };
}
