import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useRunAction } from '../../hooks/useRunAction';
import { openApp, unlockWithBiometrics } from '../../redux/session/pin-thunks';
import { selectCurrentUser } from '../../redux/session/session-selectors';
import { PinEntry } from './PinEntry';
import { useBiometric } from './useBiometric';
import { useCurrentPinCheck } from './useCurrentPinCheck';

export function UnlockScreen({
  onForgotPin,
}: {
  onForgotPin(): void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const firstName = useAppSelector(
    state => selectCurrentUser(state)?.displayName.split(' ')[0],
  );
  const isBiometricEnabled = useAppSelector(
    state => state.session.lock?.isBiometricEnabled ?? false,
  );
  const biometric = useBiometric();
  const pinCheck = useCurrentPinCheck(() => dispatch(openApp()));
  useHardwareBack();

  const biometricAction =
    isBiometricEnabled && biometric
      ? {
          label: biometric.label,
          icon: biometric.icon,
          onPress: () => runAction(unlockWithBiometrics(biometric.prompt)),
        }
      : undefined;
  const hasBiometricAction = biometricAction !== undefined;
  const promptForBiometric = useEffectEvent(() => biometricAction?.onPress());

  useEffect(() => {
    if (hasBiometricAction) {
      void promptForBiometric();
    }
  }, [hasBiometricAction]);

  return (
    <PinEntry
      {...pinCheck}
      title={
        firstName
          ? t('auth.unlock.greeting', { name: firstName })
          : t('auth.appName')
      }
      message={t('auth.unlock.title')}
      padAction={biometricAction}
      footer={
        <Button
          label={t('auth.unlock.forgotPin')}
          variant="text"
          onPress={onForgotPin}
        />
      }
    />
  );
}
