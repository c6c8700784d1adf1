import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../themes/tokens';

interface PinDotsProps {
  dotCount: number;
  filledCount: number;
}

export function PinDots({ dotCount, filledCount }: PinDotsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const filledStyle = {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  };
  return (
    <View
      accessible
      aria-live="polite"
      aria-label={t('auth.pin.enteredDigits', { digitCount: filledCount })}
      style={styles.dots}
    >
      {Array.from({ length: dotCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index < filledCount ? filledStyle : { borderColor: colors.outline },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: spacing.lg },
  dot: { width: 16, height: 16, borderWidth: 2, borderRadius: radius.full },
});
