import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Sun from 'lucide-react-native/icons/sun';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppPressable } from '../components/AppPressable';
import { AppText } from '../components/AppText';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { useOfficeInboxCount } from '../hooks/useOfficeInboxCount';
import { useTheme } from '../hooks/useTheme';
import { useUnreadMessageCount } from '../hooks/useUnreadMessageCount';
import { iconSize, radius, spacing } from '../themes/tokens';
import { regionFontScales } from '../themes/typography';
import { RunningBar } from './RunningBar';

const TABS = [
  { name: 'Today', labelKey: 'today', icon: Sun },
  { name: 'Week', labelKey: 'week', icon: CalendarDays },
  { name: 'Material', labelKey: 'material', icon: SprayCan },
  { name: 'Chat', labelKey: 'chat', icon: MessageCircle },
  { name: 'Me', labelKey: 'me', icon: UserRound },
  { name: 'Office', labelKey: 'office', icon: Inbox },
] as const;

const INDICATOR_WIDTH = 56;
/** Six tabs with long labels fit 320 points only at this width. */
const COMPACT_INDICATOR_WIDTH = 44;

interface TabButtonProps {
  tab: (typeof TABS)[number];
  count: number;
  isSelected: boolean;
  indicatorWidth: number;
  onPress(): void;
}

function TabButton({
  tab,
  count,
  isSelected,
  indicatorWidth,
  onPress,
}: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(`common.tabs.${tab.labelKey}`);
  return (
    <AppPressable
      role="tab"
      aria-label={count > 0 ? `${label}, ${count}` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[
          styles.indicator,
          { width: indicatorWidth },
          isSelected && { backgroundColor: colors.primaryContainer },
        ]}
      >
        <Icon
          icon={tab.icon}
          size={iconSize.large}
          color={isSelected ? 'onPrimaryContainer' : 'textMuted'}
        />
        <CountBadge count={count} style={styles.count} />
      </View>
      <AppText
        variant="caption"
        weight={isSelected ? 'bold' : 'regular'}
        color={isSelected ? 'text' : 'textMuted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={regionFontScales.tabBar}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const counts: Record<string, number> = {
    Chat: useUnreadMessageCount(),
    Office: useOfficeInboxCount(),
  };
  const { width } = useWindowDimensions();
  const tabs = TABS.filter(({ name }) => state.routeNames.includes(name));
  const isCompact = width / tabs.length < INDICATOR_WIDTH + spacing.md;
  const selectedName = state.routeNames[state.index];

  return (
    <View>
      {selectedName !== 'Today' && (
        <RunningBar onPress={() => navigation.navigate('Today')} />
      )}
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            backgroundColor: colors.surface,
            borderTopColor: colors.border,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        {tabs.map(tab => (
          <TabButton
            key={tab.name}
            tab={tab}
            count={counts[tab.name] ?? 0}
            indicatorWidth={
              isCompact ? COMPACT_INDICATOR_WIDTH : INDICATOR_WIDTH
            }
            isSelected={tab.name === selectedName}
            onPress={() => navigation.navigate(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  // A long label takes the width that a short one leaves.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: COMPACT_INDICATOR_WIDTH,
    paddingVertical: spacing.sm,
  },
  indicator: {
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  label: { marginHorizontal: 2 },
  count: { position: 'absolute', top: -spacing.xs, right: 0 },
});
