import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Coffee from 'lucide-react-native/icons/coffee';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../components/AppPressable';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { WorkTimer } from '../components/work/WorkTimer';
import { findOpenBreak } from '../domain/working-time/clock-events';
import { useAppSelector } from '../hooks/useAppSelector';
import { useDocument } from '../hooks/useQuery';
import { useTheme } from '../hooks/useTheme';
import { selectRunningEntry } from '../redux/clock/clock-selectors';
import { SCREEN_MARGIN, spacing, TOUCH_TARGET } from '../themes/tokens';

/** Keeps the timer in view on the other tabs. */
export function RunningBar({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const entry = useAppSelector(selectRunningEntry);
  const { document: site } = useDocument('sites', entry?.siteId);
  if (!entry) {
    return null;
  }
  const isOnBreak = findOpenBreak(entry) !== undefined;
  return (
    <AppPressable
      aria-label={t('today.backToRunningShift')}
      onPress={onPress}
      style={[styles.bar, { backgroundColor: colors.inverseSurface }]}
    >
      <Icon icon={isOnBreak ? Coffee : Timer} color="accent" />
      <WorkTimer entry={entry} color="onInverseSurface" />
      <AppText
        variant="secondary"
        color="onInverseSurfaceMuted"
        numberOfLines={1}
        style={styles.label}
      >
        {isOnBreak ? t('today.onBreak') : site?.name}
      </AppText>
      <Icon icon={ChevronRight} color="onInverseSurface" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SCREEN_MARGIN,
  },
  label: { flex: 1 },
});
