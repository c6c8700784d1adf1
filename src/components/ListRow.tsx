import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { CONTROL_HEIGHT, spacing } from '../themes/tokens';
import type { Tone } from '../themes/tones';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';

/** Below this width, a wide `trailing` element moves to its own line. */
const MIN_CONTENT_WIDTH = 112;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  titleWeight?: 'medium' | 'bold';
  icon?: IconComponent;
  tone?: Tone;
  /** Stands in the position of the icon: an avatar or a picture. */
  leading?: ReactNode;
  badge?: BadgeProps;
  value?: string;
  /** Replaces the chevron. In a row with `onPress` it must not be a control. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?(): void;
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** A row without horizontal padding, for use in a `ListGroup` or a sheet. */
export function ListRow({
  title,
  subtitle,
  titleWeight = 'medium',
  icon,
  tone,
  leading,
  badge,
  value,
  trailing,
  onPress,
  hasChevron = onPress !== undefined && !trailing,
  disabled = false,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  // A large title needs the width of the decorative icon.
  const isIconVisible = !useIsTextLarge();
  const content = (
    <>
      {icon && isIconVisible ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText weight={titleWeight} color={disabled ? 'textMuted' : 'text'}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" color="textMuted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {badge && <Badge {...badge} />}
        {value ? <AppText color="textMuted">{value}</AppText> : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon icon={ChevronRight} color="textMuted" />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <AppPressable
      aria-label={
        accessibilityLabel ??
        [title, subtitle, badge?.label, value].filter(Boolean).join(', ')
      }
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: 10,
  },
  // The badge and the value move below the title where one line is too narrow.
  content: {
    flexGrow: 1,
    flexBasis: MIN_CONTENT_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  trailing: { marginLeft: 'auto' },
  texts: { flexGrow: 1, maxWidth: '100%' },
});
