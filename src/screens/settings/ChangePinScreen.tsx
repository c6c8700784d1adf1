import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useToast';
import { NewPinEntry } from '../auth/NewPinEntry';
import { PinEntry } from '../auth/PinEntry';
import { useCurrentPinCheck } from '../auth/useCurrentPinCheck';
import type { StackScreenProps } from '../routes';

export function ChangePinScreen({
  navigation,
}: StackScreenProps<'ChangePin'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isVerified, setIsVerified] = useState(false);
  const pinCheck = useCurrentPinCheck(() => setIsVerified(true));

  function closeScreen(): void {
    navigation.goBack();
  }

  function handleSaved(): void {
    showToast(t('settings.pinChanged'));
    closeScreen();
  }

  if (isVerified) {
    return <NewPinEntry onBack={closeScreen} onSaved={handleSaved} />;
  }
  return (
    <PinEntry
      {...pinCheck}
      title={t('settings.changePin')}
      message={t('settings.currentPin')}
      onBack={closeScreen}
    />
  );
}
