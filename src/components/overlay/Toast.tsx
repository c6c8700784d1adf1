import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import {
  CONTROL_HEIGHT,
  iconSize,
  radius,
  SCREEN_MARGIN,
  spacing,
  TOUCH_TARGET,
} from '../../themes/tokens';
import { tones, type Tone } from '../../themes/tones';
import { AppText } from '../AppText';
import { Icon, type IconComponent } from '../Icon';
import { useTransitionProgress } from './useTransitionProgress';

const HEADER_HEIGHT = TOUCH_TARGET + spacing.lg;
const MIN_DURATION_MS = 4000;
const DURATION_PER_CHARACTER_MS = 90;

const TONE_ICONS: Partial<Record<Tone, IconComponent>> = {
  primary: CircleCheck,
  warning: CircleAlert,
  danger: CircleAlert,
};

export interface ToastContent {
  message: string;
  tone: Tone;
}

interface ToastProps {
  content: ToastContent;
  onHide(): void;
}

/** Appears below the header, clear of the back button, the main action and the keyboard. It passes touches through. */
export function Toast({ content, onHide }: ToastProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [expiredContent, setExpiredContent] = useState<ToastContent | null>(
    null,
  );
  const progress = useTransitionProgress(content !== expiredContent, onHide);
  const { container, foreground } = tones[content.tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(content.message);
    const durationMs = Math.max(
      MIN_DURATION_MS,
      content.message.length * DURATION_PER_CHARACTER_MS,
    );
    const timer = setTimeout(() => setExpiredContent(content), durationMs);
    return () => clearTimeout(timer);
  }, [content]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [-spacing.lg, 0],
  });
  return (
    <Animated.View
      accessible
      role="alert"
      style={[
        styles.toast,
        {
          top: insets.top + HEADER_HEIGHT,
          opacity: progress,
          backgroundColor: colors[container],
          transform: [{ translateY }],
        },
      ]}
    >
      <Icon
        icon={TONE_ICONS[content.tone] ?? Info}
        color={foreground}
        size={iconSize.large}
      />
      <AppText weight="medium" color={foreground}>
        {content.message}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    padding: spacing.lg,
    borderRadius: radius.card,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
    pointerEvents: 'none',
  },
});
