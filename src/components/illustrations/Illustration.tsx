import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { motifs, type IllustrationName } from './motifs';

interface IllustrationProps {
  name: IllustrationName;
  size?: number;
}

export function Illustration({
  name,
  size = 160,
}: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 160 160">
        <Circle cx={80} cy={80} r={70} fill={colors.primaryContainer} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Circle
            cx={16}
            cy={42}
            r={7}
            stroke={colors.accent}
            strokeWidth={3}
          />
          {motifs[name]}
        </G>
        <Path
          d="M140 16c1.3 7.5 4.5 10.7 12 12-7.5 1.3-10.7 4.5-12 12-1.3-7.5-4.5-10.7-12-12 7.5-1.3 10.7-4.5 12-12z"
          fill={colors.accent}
        />
      </Svg>
    </View>
  );
}
