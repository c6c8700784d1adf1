import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SHORT_WINDOW_HEIGHT, spacing } from '../themes/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Illustration } from './illustrations/Illustration';
import type { IllustrationName } from './illustrations/motifs';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'variant'>;
  /** `compact` is for a section that shares the screen with other content. */
  size?: 'regular' | 'compact';
}

/** Fills the free height of its parent and centres itself in it. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  size = 'regular',
}: EmptyStateProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isCompact =
    size === 'compact' || height / fontScale < SHORT_WINDOW_HEIGHT;
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <Illustration name={illustration} size={isCompact ? 112 : 160} />
      <AppText
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        align="center"
        style={styles.text}
      >
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" align="center" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} size="medium" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  compact: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  text: { maxWidth: '100%' },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xxl },
});
