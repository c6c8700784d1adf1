import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  PanResponder,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import {
  MOTION_DURATION_MS,
  radius,
  SHORT_WINDOW_HEIGHT,
  spacing,
  TOUCH_TARGET,
} from '../../themes/tokens';
import type { Tone } from '../../themes/tones';
import { AppText } from '../AppText';
import type { IconComponent } from '../Icon';
import { IconTile } from '../IconTile';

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
  progress,
}: SheetPanelProps & { progress: Animated.Value }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const hasIcon = icon !== undefined && height >= SHORT_WINDOW_HEIGHT;
  const [dragOffset] = useState(() => new Animated.Value(0));

  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderGrant: () => Keyboard.dismiss(),
        onPanResponderMove: (_, { dy }) => dragOffset.setValue(Math.max(0, dy)),
        onPanResponderTerminate: () => dragOffset.setValue(0),
        onPanResponderRelease: (_, { dy }) => {
          const isClosing = dy > CLOSING_DRAG_DISTANCE;
          if (isClosing) {
            onClose();
          }
          // The owner may keep the sheet open, so the offset also returns after a closing drag.
          Animated.timing(dragOffset, {
            toValue: 0,
            delay: isClosing ? MOTION_DURATION_MS : 0,
            duration: MOTION_DURATION_MS,
            useNativeDriver: true,
          }).start();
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

  const opacity = useMemo(
    () =>
      progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [0, 1, 1] }),
    [progress],
  );

  return (
    <>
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
              opacity,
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
            {hasIcon && <IconTile icon={icon} tone={tone} size="medium" />}
            <AppText role="heading" variant={hasIcon ? 'title' : 'headline'}>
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
    </>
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
