import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../hooks/useRunAction';
import { useToast } from '../../hooks/useToast';
import { enableBiometrics } from '../../redux/session/pin-thunks';
import type { Biometric } from './useBiometric';

/** Returns a function that enables `biometric` and then calls `onEnabled`. A failed recognition shows a toast. */
export function useEnableBiometric(): (
  biometric: Biometric,
  onEnabled?: () => void,
) => void {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const showToast = useToast();

  return (biometric, onEnabled) => {
    void runAction(async dispatch => {
      if (await dispatch(enableBiometrics(biometric.prompt))) {
        onEnabled?.();
      } else {
        showToast(t('auth.biometric.notRecognised'), 'danger');
      }
    });
  };
}
