import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../hooks/useTheme';
import { iconSize, radius, spacing } from '../../themes/tokens';

/** Reserves the height of one line, so that the keys do not move when `message` appears. */
export function PinError({ message }: { message?: string }): ReactElement {
  const { colors } = useTheme();

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return <View style={styles.pill} />;
  }
  return (
    <View style={[styles.pill, { backgroundColor: colors.dangerContainer }]}>
      <Icon icon={CircleAlert} color="danger" size={iconSize.small} />
      <AppText role="alert" variant="badge" color="danger">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 26,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
  },
});
