import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { CONTROL_HEIGHT, radius, spacing } from '../../themes/tokens';
import { Icon, type IconComponent } from '../Icon';

interface FieldBoxProps {
  icon?: IconComponent;
  isFocused?: boolean;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The filled frame that all fields share. */
export function FieldBox({
  icon,
  isFocused = false,
  hasError = false,
  style,
  children,
}: FieldBoxProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.box,
        {
          backgroundColor: colors.surfaceMuted,
          borderColor: colors.surfaceMuted,
        },
        isFocused && { borderColor: colors.primary },
        hasError && { borderColor: colors.danger },
        style,
      ]}
    >
      {icon && <Icon icon={icon} color="textMuted" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderRadius: radius.input,
  },
});
