import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../themes/colors';
import {
  fontFamilies,
  MAX_FONT_SCALE,
  maxFontScales,
  typography,
  type FontWeight,
  type TextVariant,
} from '../themes/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        weight && { fontFamily: fontFamilies[weight] },
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Without flexShrink, text in a row overflows instead of wrapping.
  text: { flexShrink: 1, includeFontPadding: false },
});
