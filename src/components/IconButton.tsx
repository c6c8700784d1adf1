import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import {
  DISABLED_OPACITY,
  iconSize,
  radius,
  TOUCH_TARGET,
} from '../themes/tokens';
import { AppPressable } from './AppPressable';
import { getButtonColorNames, type ButtonVariant } from './button-variants';
import { Icon, type IconComponent } from './Icon';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { container, foreground } = getButtonColorNames(variant, disabled);
  return (
    <AppPressable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        container && { backgroundColor: colors[container] },
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon icon={icon} color={foreground} size={iconSize.large} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
