import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing } from '../themes/tokens';
import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** The red number of unread items. It is hidden at zero. */
export function CountBadge({
  count,
  style,
}: CountBadgeProps): ReactElement | null {
  const { colors } = useTheme();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, { backgroundColor: colors.counter }, style]}>
      <AppText
        variant="caption"
        weight="bold"
        color="onCounter"
        maxFontSizeMultiplier={1.3}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
  },
});
