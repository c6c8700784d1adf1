import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../domain/app-lock';
import { useRunAction } from '../../hooks/useRunAction';
import { setPin } from '../../redux/session/pin-thunks';
import { PinEntry } from './PinEntry';

interface NewPinEntryProps {
  onBack?(): void;
  onSaved(): void;
}

/** Asks for a PIN twice and stores it. */
export function NewPinEntry({
  onBack,
  onSaved,
}: NewPinEntryProps): ReactElement {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const [chosenPin, setChosenPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  function restartEntry(isMismatch: boolean): void {
    setHasMismatch(isMismatch);
    setChosenPin(null);
  }

  async function confirmPin(repeatedPin: string): Promise<void> {
    if (repeatedPin !== chosenPin) {
      restartEntry(true);
    } else if (await runAction(setPin(repeatedPin))) {
      onSaved();
    }
  }

  if (chosenPin === null) {
    return (
      <PinEntry
        key="choose"
        title={t('auth.pin.choose')}
        message={t('auth.pin.chooseHint', {
          min: MIN_PIN_LENGTH,
          max: MAX_PIN_LENGTH,
        })}
        error={hasMismatch ? t('auth.pin.mismatch') : undefined}
        onBack={onBack}
        onSubmit={setChosenPin}
      />
    );
  }
  return (
    <PinEntry
      key="repeat"
      title={t('auth.pin.repeat')}
      message={t('auth.pin.repeatHint')}
      pinLength={chosenPin.length}
      onBack={() => restartEntry(false)}
      onSubmit={confirmPin}
    />
  );
}
