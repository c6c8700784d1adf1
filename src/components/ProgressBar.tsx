import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius } from '../themes/tokens';

interface ProgressBarProps {
  value: number;
  maximum: number;
  /** Read by screen readers. */
  label: string;
  variant?: 'default' | 'onInverse';
}

export function ProgressBar({
  value,
  maximum,
  label,
  variant = 'default',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const isOnInverse = variant === 'onInverse';
  const percentage =
    maximum > 0
      ? Math.round(Math.min(1, Math.max(0, value / maximum)) * 100)
      : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[
        styles.bar,
        {
          backgroundColor: isOnInverse
            ? colors.inverseContainer
            : colors.surfaceMuted,
        },
      ]}
    >
      <View
        style={[
          styles.bar,
          {
            width: `${percentage}%`,
            backgroundColor: isOnInverse ? colors.accent : colors.primary,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.full },
});
