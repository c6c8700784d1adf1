import type CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../themes/colors';
import { iconSize } from '../themes/tokens';

/** The type of every Lucide icon. */
export type IconComponent = typeof CheckIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** A decorative icon in a theme colour. Screen readers skip it. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = iconSize.medium,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
