import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  PanResponder,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing, TOUCH_TARGET } from '../../themes/tokens';
import type { Tone } from '../../themes/tones';
import { AppText } from '../AppText';
import type { IconComponent } from '../Icon';
import { IconTile } from '../IconTile';
import { useOverlay } from './overlay-context';
import { useEntranceProgress } from './useEntranceProgress';

const ENTRANCE_DISTANCE = 240;
const CLOSING_DRAG_DISTANCE = 64;

export interface SheetPanelProps {
  title: string;
  message?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Called for a tap on the scrim, a downward drag of the handle and Android's back button. */
  onClose(): void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetPanel({
  title,
  message,
  icon,
  tone = 'primary',
  onClose,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { registerOpenSheet } = useOverlay();
  const progress = useEntranceProgress();
  const [dragOffset] = useState(() => new Animated.Value(0));

  useEffect(registerOpenSheet, [registerOpenSheet]);

  // Subscribing only once keeps the topmost of several sheets first in BackHandler's order.
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, []);

  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderGrant: () => Keyboard.dismiss(),
        onPanResponderMove: (_, { dy }) => dragOffset.setValue(Math.max(0, dy)),
        onPanResponderTerminate: () => dragOffset.setValue(0),
        onPanResponderRelease: (_, { dy }) => {
          dragOffset.setValue(0);
          if (dy > CLOSING_DRAG_DISTANCE) {
            onClose();
          }
        },
      }),
    [dragOffset, onClose],
  );

  const translateY = useMemo(
    () =>
      Animated.add(
        dragOffset,
        progress.interpolate({
          inputRange: [0, 1],
          outputRange: [ENTRANCE_DISTANCE, 0],
        }),
      ),
    [dragOffset, progress],
  );

  return (
    <View
      aria-modal
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.scrim, opacity: progress },
        ]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.frame}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={[styles.closeArea, { minHeight: insets.top + TOUCH_TARGET }]}
        />
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[
            styles.panel,
            {
              backgroundColor: colors.surface,
              paddingBottom: insets.bottom + spacing.lg,
              transform: [{ translateY }],
            },
          ]}
        >
          <View {...dragResponder.panHandlers} style={styles.handleArea}>
            <View
              style={[styles.handle, { backgroundColor: colors.outline }]}
            />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            {icon && <IconTile icon={icon} tone={tone} size="medium" />}
            <AppText role="heading" variant={icon ? 'title' : 'headline'}>
              {title}
            </AppText>
            {message ? (
              <AppText color="textMuted" style={styles.message}>
                {message}
              </AppText>
            ) : null}
            {children}
          </ScrollView>
          {footer ? (
            <View style={[styles.content, styles.footer]}>{footer}</View>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  closeArea: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handleArea: {
    alignItems: 'center',
    paddingTop: 10,
    paddingBottom: spacing.xl,
  },
  handle: { width: 40, height: spacing.xs, borderRadius: radius.full },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  message: { marginBottom: spacing.xs },
  footer: { paddingTop: spacing.md },
});
