import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Badge, type BadgeProps } from '../../components/Badge';
import { useDocument } from '../../hooks/useQuery';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing, TOUCH_TARGET } from '../../themes/tokens';

const NAME_SKELETON_WIDTH = 112;

/** Names the record's owner, and opens their page. */
export function CardHeader({
  userId,
  subtitle,
  badge,
}: {
  userId: string;
  subtitle?: string;
  badge: BadgeProps;
}): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { document: user } = useDocument('users', userId);
  const name = user?.displayName ?? '';

  return (
    <AppPressable
      aria-label={[name, subtitle, badge.label].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Employee', { userId })}
      style={styles.header}
    >
      <Avatar name={name} tone={user ? 'primary' : 'neutral'} />
      <View style={styles.content}>
        <View style={styles.texts}>
          {user ? (
            <AppText weight="bold">{name}</AppText>
          ) : (
            <View
              style={[
                styles.nameSkeleton,
                { backgroundColor: colors.surfaceMuted },
              ]}
            />
          )}
          {subtitle ? (
            <AppText variant="secondary" color="textMuted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <Badge {...badge} />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET,
  },
  // The badge moves below the name where one line is too narrow.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  nameSkeleton: {
    width: NAME_SKELETON_WIDTH,
    height: spacing.lg,
    marginVertical: spacing.xs,
    borderRadius: radius.full,
  },
  texts: { flexGrow: 1, maxWidth: '100%' },
});
