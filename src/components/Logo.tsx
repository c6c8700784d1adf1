import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme';

export function Logo({ size = 72 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 72 72">
        <Rect width={72} height={72} rx={20} fill={colors.inverseSurface} />
        <G
          fill="none"
          stroke={colors.onInverseSurface}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M52.5 38A18.5 18.5 0 1 1 34 19.5" />
          <Path d="M34 29v9.5l6 4" />
        </G>
        <Path
          d="M51 9c1.3 7.5 4.5 10.7 12 12-7.5 1.3-10.7 4.5-12 12-1.3-7.5-4.5-10.7-12-12 7.5-1.3 10.7-4.5 12-12z"
          fill={colors.accent}
        />
      </Svg>
    </View>
  );
}
