import { useEffect, useState, type ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { openApp } from '../../redux/session/pin-thunks';
import { BiometricOffer } from './BiometricOffer';
import { NewPinEntry } from './NewPinEntry';
import { useBiometric } from './useBiometric';

export function PinSetupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const biometric = useBiometric();
  const [isPinSaved, setIsPinSaved] = useState(false);
  useHardwareBack();

  useEffect(() => {
    if (isPinSaved && biometric === null) {
      dispatch(openApp());
    }
  }, [biometric, dispatch, isPinSaved]);

  if (isPinSaved && biometric) {
    return (
      <BiometricOffer
        biometric={biometric}
        onDone={() => dispatch(openApp())}
      />
    );
  }
  return <NewPinEntry onSaved={() => setIsPinSaved(true)} />;
}
