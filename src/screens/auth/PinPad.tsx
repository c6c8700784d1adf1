import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon, type IconComponent } from '../../components/Icon';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../themes/tokens';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const KEY_ICON_SIZE = 28;

export interface PinPadAction {
  label: string;
  icon: IconComponent;
  onPress(): void;
}

interface PinPadProps {
  isCompact: boolean;
  disabled: boolean;
  /** The key to the left of 0. */
  action?: PinPadAction;
  onDigit(digit: string): void;
  onDelete(): void;
}

export function PinPad({
  isCompact,
  disabled,
  action,
  onDigit,
  onDelete,
}: PinPadProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const keyStyle = [styles.key, isCompact && styles.compactKey];
  const rowStyle = [styles.row, isCompact && styles.compactRow];

  function renderDigit(digit: string): ReactElement {
    return (
      <AppPressable
        key={digit}
        aria-label={digit}
        disabled={disabled}
        onPress={() => onDigit(digit)}
        style={[keyStyle, { backgroundColor: colors.surface }]}
      >
        <AppText variant={isCompact ? 'title' : 'display'} weight="medium">
          {digit}
        </AppText>
      </AppPressable>
    );
  }

  return (
    <View style={isCompact ? styles.compactPad : styles.pad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits[0]} style={rowStyle}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={rowStyle}>
        {action ? (
          <AppPressable
            aria-label={action.label}
            disabled={disabled}
            onPress={() => action.onPress()}
            style={keyStyle}
          >
            <Icon icon={action.icon} color="primary" size={KEY_ICON_SIZE} />
          </AppPressable>
        ) : (
          <View style={keyStyle} />
        )}
        {renderDigit('0')}
        <AppPressable
          aria-label={t('auth.pin.deleteDigit')}
          disabled={disabled}
          onPress={() => onDelete()}
          style={keyStyle}
        >
          <Icon icon={Delete} size={KEY_ICON_SIZE} />
        </AppPressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: spacing.md },
  compactPad: { gap: spacing.sm },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xxl },
  compactRow: { gap: spacing.md },
  key: {
    width: 78,
    height: 78,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  compactKey: { height: 52 },
});
