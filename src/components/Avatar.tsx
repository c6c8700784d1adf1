import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../themes/colors';
import { radius } from '../themes/tokens';
import { tones, type Tone } from '../themes/tones';
import { AppText } from './AppText';

const DIAMETERS = { medium: 44, large: 60 } as const;

const STATUS_COLORS = {
  idle: 'outline',
  working: 'accent',
  paused: 'onWarningContainer',
} as const satisfies Record<string, ColorName>;

interface AvatarProps {
  name: string;
  size?: keyof typeof DIAMETERS;
  tone?: Tone;
  status?: keyof typeof STATUS_COLORS;
}

function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return letters
    .filter((_, index) => index === 0 || index === letters.length - 1)
    .join('')
    .toUpperCase();
}

/** Screen readers skip it, so the name and the status must also appear as text. */
export function Avatar({
  name,
  size = 'medium',
  tone = 'primary',
  status,
}: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const { container, foreground } = tones[tone];
  const diameter = DIAMETERS[size];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: diameter,
          height: diameter,
          backgroundColor: colors[container],
        },
      ]}
    >
      <AppText
        variant={size === 'large' ? 'headline' : 'body'}
        weight="bold"
        color={foreground}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
      {status && (
        <View
          style={[
            styles.dot,
            {
              backgroundColor: colors[STATUS_COLORS[status]],
              borderColor: colors.background,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  dot: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 16,
    height: 16,
    borderWidth: 2.5,
    borderRadius: radius.full,
  },
});
