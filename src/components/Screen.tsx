import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../hooks/useTheme';
import { CARD_GAP, SCREEN_MARGIN, spacing } from '../themes/tokens';
import { AppRefreshControl } from './AppRefreshControl';
import { ScreenHeader } from './ScreenHeader';

interface ScreenProps {
  /** Large on a tab; beside a back button on a pushed screen. */
  title?: string;
  subtitle?: string;
  headerAction?: ReactNode;
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Replaces the navigator's back action, and shows the back button on any screen. */
  onBack?(): void;
  /** `false` for a screen with its own list. Both kinds have the screen margin and the card gap. */
  scrollable?: boolean;
  /** `false` removes the horizontal margin of the content. */
  padded?: boolean;
  /** Enables pull to refresh on a scrollable screen. */
  onRefresh?(): void;
  refreshing?: boolean;
  /** A bar that stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  scrollViewRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  headerAction,
  header,
  onBack,
  scrollable = true,
  padded = true,
  onRefresh,
  refreshing = false,
  footer,
  contentStyle,
  scrollViewRef,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const contentBottomInset = footer ? 0 : bottomInset;
  const headerContent =
    header ??
    (title !== undefined && (
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        action={headerAction}
        onBack={onBack}
      />
    ));

  return (
    <KeyboardAvoidingView
      // Android's adjustResize has no effect edge-to-edge, so both platforms use padding.
      behavior="padding"
      // The keyboard covers the bottom inset, which the content already reserves.
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {headerContent ? (
        <View style={styles.header}>{headerContent}</View>
      ) : null}
      {scrollable ? (
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          refreshControl={
            onRefresh && (
              <AppRefreshControl
                refreshing={refreshing}
                onRefresh={onRefresh}
              />
            )
          }
          style={styles.fill}
          contentContainerStyle={[
            styles.content,
            padded && styles.padded,
            { paddingBottom: contentBottomInset + spacing.xxl },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View
          style={[
            styles.content,
            styles.fill,
            padded && styles.padded,
            { paddingBottom: contentBottomInset },
            contentStyle,
          ]}
        >
          {children}
        </View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: colors.surface,
              borderTopColor: colors.border,
              paddingBottom: bottomInset + spacing.md,
            },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  content: { flexGrow: 1, gap: CARD_GAP },
  padded: { paddingHorizontal: SCREEN_MARGIN },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
