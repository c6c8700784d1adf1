import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../hooks/useTheme';
import {
  CONTROL_HEIGHT,
  radius,
  spacing,
  TOUCH_TARGET,
} from '../themes/tokens';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { getButtonColorNames, type ButtonVariant } from './button-variants';
import { Icon, type IconComponent } from './Icon';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  /** `large` is 56 points high, `medium` 48. The default is `large`, or `medium` without a fill. */
  size?: 'large' | 'medium';
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  loading?: boolean;
  disabled?: boolean;
  /** Ignores presses like `disabled`, but keeps the colours. For a state too short to show. */
  inert?: boolean;
  /** Shows `icon` alone. Screen readers still read `label`. */
  iconOnly?: boolean;
  /** Replaces `label` for screen readers where several buttons share it. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size,
  icon,
  trailingIcon,
  loading = false,
  disabled = false,
  inert = false,
  iconOnly = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { container, foreground } = getButtonColorNames(variant, disabled);
  const isLarge = size ? size === 'large' : container !== undefined;

  return (
    <AppPressable
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading || inert}
      onPress={() => onPress()}
      style={[
        styles.button,
        isLarge && styles.large,
        container && { backgroundColor: colors[container] },
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!loading && icon && <Icon icon={icon} color={foreground} />}
      {!iconOnly && (
        <AppText
          variant={isLarge ? 'buttonLarge' : 'button'}
          weight={disabled ? 'medium' : 'bold'}
          color={foreground}
          align="center"
        >
          {label}
        </AppText>
      )}
      {trailingIcon && <Icon icon={trailingIcon} color={foreground} />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    // A full radius would cut into a label of several lines.
    borderRadius: radius.sheet,
  },
  large: { minHeight: CONTROL_HEIGHT, paddingHorizontal: spacing.xl },
});
