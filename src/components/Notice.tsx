import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing, TOUCH_TARGET } from '../themes/tokens';
import { tones, type Tone } from '../themes/tones';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';

interface NoticeProps {
  tone?: Tone;
  icon?: IconComponent;
  title?: string;
  message?: string;
  /** Makes the whole notice a button with a chevron. Use either this or `action`. */
  onPress?(): void;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  tone = 'info',
  icon,
  title,
  message,
  onPress,
  action,
  style,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { container, foreground } = tones[tone];
  const noticeStyle = [
    styles.notice,
    { backgroundColor: colors[container] },
    style,
  ];
  const content = (
    <View style={styles.content}>
      {icon && <Icon icon={icon} color={foreground} />}
      <View style={styles.texts}>
        {title ? (
          <AppText variant="secondary" weight="bold" color={foreground}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText
            role={tone === 'danger' ? 'alert' : undefined}
            variant={title ? 'secondary' : 'label'}
            color={foreground}
          >
            {message}
          </AppText>
        ) : null}
        {action && (
          <Button
            {...action}
            variant="surface"
            size="medium"
            style={styles.action}
          />
        )}
      </View>
    </View>
  );

  if (!onPress) {
    return <View style={noticeStyle}>{content}</View>;
  }
  return (
    <AppPressable
      aria-label={[title, message].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={noticeStyle}
    >
      {content}
      <Icon icon={ChevronRight} color={foreground} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    padding: spacing.md,
    borderRadius: radius.input,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  texts: { flex: 1, paddingTop: 1 },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
