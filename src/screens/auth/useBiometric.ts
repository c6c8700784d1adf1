import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '../../components/Icon';
import { useServices } from '../../hooks/useServices';
import type {
  BiometricPrompt,
  BiometricType,
} from '../../services/biometrics/biometrics';

export interface Biometric {
  label: string;
  icon: IconComponent;
  prompt: BiometricPrompt;
}

/** Returns `undefined` until the phone has answered, and `null` if it has no enrolled biometric. */
export function useBiometric(): Biometric | null | undefined {
  const { t } = useTranslation();
  const { biometrics, logger } = useServices();
  const [type, setType] = useState<BiometricType | null>();

  useEffect(() => {
    biometrics.getAvailableType().then(setType, error => {
      logger.logError('Could not read the biometric type', error);
      setType(null);
    });
  }, [biometrics, logger]);

  if (!type) {
    return type;
  }
  const label = t(`auth.biometric.${type}`);
  return {
    label,
    icon: type === 'face' ? ScanFace : FingerprintPattern,
    prompt: { title: label, cancelLabel: t('common.cancel') },
  };
}
