import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { spacing } from '../../themes/tokens';
import type { Biometric } from './useBiometric';
import { useEnableBiometric } from './useEnableBiometric';

interface BiometricOfferProps {
  biometric: Biometric;
  onDone(): void;
}

export function BiometricOffer({
  biometric,
  onDone,
}: BiometricOfferProps): ReactElement {
  const { t } = useTranslation();
  const enableBiometric = useEnableBiometric();
  return (
    <Screen>
      <View style={styles.explanation}>
        <IconTile icon={biometric.icon} tone="primary" size="large" />
        <AppText role="heading" variant="title" align="center">
          {biometric.label}
        </AppText>
        <AppText color="textMuted" align="center">
          {t('auth.biometric.offer')}
        </AppText>
      </View>
      <Button
        label={t('auth.biometric.enable')}
        onPress={() => enableBiometric(biometric, onDone)}
      />
      <Button
        label={t('auth.biometric.skip')}
        variant="text"
        onPress={onDone}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
});
