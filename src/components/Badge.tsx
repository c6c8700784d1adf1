import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { iconSize, radius, spacing } from '../themes/tokens';
import { tones, type Tone } from '../themes/tones';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  /** Shows the green dot of a running entry. */
  hasDot?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  hasDot = false,
  style,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { container, foreground } = tones[tone];
  return (
    <View style={[styles.frame, style]}>
      <View style={[styles.badge, { backgroundColor: colors[container] }]}>
        {hasDot && (
          <View style={[styles.dot, { backgroundColor: colors.accent }]} />
        )}
        {icon && (
          <Icon
            icon={icon}
            color={foreground}
            size={iconSize.small}
            strokeWidth={2.4}
          />
        )}
        <AppText variant="badge" color={foreground}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The frame keeps the badge at its content width in a column without overriding a row's alignment.
  frame: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.full },
});
