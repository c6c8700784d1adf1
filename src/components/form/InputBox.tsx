import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { spacing, TOUCH_TARGET } from '../../themes/tokens';
import { MAX_FONT_SCALE, typography } from '../../themes/typography';
import type { IconComponent } from '../Icon';
import { FieldBox } from './FieldBox';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  /** Read by screen readers. */
  label: string;
  icon?: IconComponent;
  hasError?: boolean;
  trailingButton?: ReactNode;
  style?: StyleProp<ViewStyle>;
  inputStyle?: TextInputProps['style'];
  ref?: Ref<TextInput>;
}

/** A text input without a visible label, as in a search bar or a chat composer. */
export function InputBox({
  label,
  icon,
  hasError,
  trailingButton,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldBox
      icon={icon}
      isFocused={isFocused}
      hasError={hasError}
      style={style}
    >
      <TextInput
        aria-label={label}
        cursorColor={colors.primary}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: colors.text }, inputStyle]}
      />
      {trailingButton ? (
        <View style={styles.trailingButton}>{trailingButton}</View>
      ) : null}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  // No lineHeight: on iOS it moves the text of a single-line input off centre.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    includeFontPadding: false,
    // FieldBox draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  trailingButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
