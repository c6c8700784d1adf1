import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import {
  CONTROL_HEIGHT,
  DISABLED_OPACITY,
  radius,
  spacing,
} from '../themes/tokens';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { Icon } from './Icon';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
  description?: string;
  /** Shown above the label. */
  badge?: BadgeProps;
  /** For a task, which needs no more attention once it is checked. */
  isMutedWhenChecked?: boolean;
  disabled?: boolean;
}

/** A full-width row, all of which toggles the box. */
export function Checkbox({
  label,
  checked,
  onChange,
  description,
  badge,
  isMutedWhenChecked = false,
  disabled = false,
}: CheckboxProps): ReactElement {
  const { colors } = useTheme();
  return (
    <AppPressable
      role="checkbox"
      aria-label={[label, badge?.label, description].filter(Boolean).join(', ')}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <View
        style={[
          styles.box,
          { borderColor: checked ? colors.primary : colors.outline },
          checked && { backgroundColor: colors.primary },
          disabled && styles.disabled,
        ]}
      >
        {checked && (
          <Icon icon={Check} color="onPrimary" size={18} strokeWidth={3} />
        )}
      </View>
      <View style={styles.texts}>
        {badge && <Badge {...badge} />}
        <AppText color={checked && isMutedWhenChecked ? 'textMuted' : 'text'}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="secondary" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: spacing.sm,
  },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.checkbox,
  },
  disabled: { opacity: DISABLED_OPACITY },
  texts: { flex: 1, gap: 2 },
});
