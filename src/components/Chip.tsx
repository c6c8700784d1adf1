import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing, TOUCH_TARGET } from '../themes/tokens';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { getButtonColorNames } from './button-variants';
import { Icon, type IconComponent } from './Icon';

export interface ChipProps {
  label: string;
  onPress(): void;
  /** Omitted for a chip that only triggers an action, such as a suggested text. */
  selected?: boolean;
  /** The default is `radio` where `selected` is given, else `button`. */
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  /** The fill while not selected. */
  variant?: 'secondary' | 'surface';
  icon?: IconComponent;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  selected,
  role = selected === undefined ? 'button' : 'radio',
  variant = 'secondary',
  icon,
  disabled = false,
  accessibilityLabel,
  style,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { container, foreground } = getButtonColorNames(
    selected ? 'primary' : variant,
    disabled,
  );
  const isCheckable = role === 'radio' || role === 'checkbox';
  return (
    <AppPressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isCheckable ? selected : undefined}
      aria-selected={isCheckable ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.chip,
        container && { backgroundColor: colors[container] },
        style,
      ]}
    >
      {icon && <Icon icon={icon} color={foreground} />}
      <AppText
        variant="button"
        weight={selected === undefined ? 'medium' : 'bold'}
        color={foreground}
        align="center"
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
  },
});
