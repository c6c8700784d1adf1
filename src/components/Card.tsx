import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing } from '../themes/tokens';
import { tones, type Tone } from '../themes/tones';
import { AppPressable } from './AppPressable';

interface CardProps {
  children: ReactNode;
  /** `inverse` is the dark working-time card; a tone tints the card. */
  variant?: 'surface' | Tone;
  /** Makes the card one button, so it must not contain another control. */
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Pads its children by 16 points and puts 12 between them. */
export function Card({
  children,
  variant = 'surface',
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    {
      backgroundColor:
        colors[variant === 'surface' ? 'surface' : tones[variant].container],
    },
    variant === 'inverse' && [
      styles.inverse,
      { backgroundColor: colors.inverseSurface },
    ],
    style,
  ];

  if (onPress) {
    return (
      <AppPressable
        aria-label={accessibilityLabel}
        onPress={() => onPress()}
        style={cardStyle}
      >
        {children}
      </AppPressable>
    );
  }
  return (
    <View
      accessible={accessibilityLabel !== undefined}
      aria-label={accessibilityLabel}
      style={cardStyle}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
  inverse: { padding: spacing.xl, borderRadius: radius.timerCard },
});
