import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { iconSize, radius } from '../themes/tokens';
import { tones, type Tone } from '../themes/tones';
import { Icon, type IconComponent } from './Icon';

const SIZES = {
  small: { tile: 40, icon: iconSize.large, borderRadius: radius.tile },
  medium: { tile: 56, icon: 26, borderRadius: radius.full },
  large: { tile: 80, icon: 36, borderRadius: radius.full },
} as const;

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  /** `small` is the square of a list row; `medium` (sheets) and `large` (page heads) are round. */
  size?: keyof typeof SIZES;
}

export function IconTile({
  icon,
  tone = 'neutral',
  size = 'small',
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { container, foreground } = tones[tone];
  const { tile, borderRadius } = SIZES[size];
  return (
    <View
      style={[
        styles.tile,
        {
          width: tile,
          height: tile,
          borderRadius,
          backgroundColor: colors[container],
        },
      ]}
    >
      <Icon icon={icon} color={foreground} size={SIZES[size].icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
