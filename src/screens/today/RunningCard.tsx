import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Coffee from 'lucide-react-native/icons/coffee';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { ClockButtons } from '../../components/work/ClockButtons';
import { ImportantNote } from '../../components/work/ImportantNote';
import { WorkTimer } from '../../components/work/WorkTimer';
import { WrapRow } from '../../components/WrapRow';
import type { Shift } from '../../domain/schemas/shift';
import type { TimeEntry } from '../../domain/schemas/time-entry';
import { getBerlinDate } from '../../domain/time/berlin-time';
import { findOpenBreak } from '../../domain/working-time/clock-events';
import { calculateWorkingTime } from '../../domain/working-time/net-time';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormats } from '../../hooks/useFormats';
import { useIsOverMaxDuration } from '../../hooks/useIsOverMaxDuration';
import { useDocument } from '../../hooks/useQuery';
import { useShiftProgress } from '../../hooks/useShiftProgress';
import { selectDocument } from '../../redux/cache/cache-selectors';
import {
  SHORT_WINDOW_HEIGHT,
  spacing,
  TOUCH_TARGET,
} from '../../themes/tokens';
import { NoLocationBadge } from './NoLocationBadge';

/** `shift` is missing if it was reassigned after Start. */
function SiteLink({
  siteId,
  shift,
}: {
  siteId: string | null;
  shift: Shift | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { document: site } = useDocument('sites', siteId);
  const { doneCount, taskCount } = useShiftProgress(shift);
  const progressLabel = t('today.tasksDone', { doneCount, count: taskCount });

  return (
    <View style={styles.siteSection}>
      <AppPressable
        style={styles.siteLink}
        disabled={!shift}
        onPress={() =>
          shift && navigation.navigate('SiteDetail', { shiftId: shift.id })
        }
      >
        <View style={styles.siteTexts}>
          <AppText variant="heading" color="onInverseSurface">
            {site?.name ?? t('today.unknownSite')}
          </AppText>
          <AppText variant="secondary" color="onInverseSurfaceMuted">
            {taskCount > 0 ? progressLabel : site?.address}
          </AppText>
        </View>
        {shift && <Icon icon={ChevronRight} color="onInverseSurface" />}
      </AppPressable>
      {taskCount > 0 && (
        <ProgressBar
          value={doneCount}
          maximum={taskCount}
          label={progressLabel}
          variant="onInverse"
        />
      )}
    </View>
  );
}

export function RunningCard({
  entry,
  now,
}: {
  entry: TimeEntry;
  now: number;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormats();
  const shift = useAppSelector(state =>
    selectDocument(state, 'shifts', entry.shiftId),
  );
  const isForgotten = useIsOverMaxDuration(entry);
  const { height, fontScale } = useWindowDimensions();
  // On a short screen, the note would push Break and End out of view.
  const isNoteLast =
    height / fontScale < SHORT_WINDOW_HEIGHT && Boolean(shift?.importantNote);
  const openBreak = findOpenBreak(entry);
  const breakMinutes = calculateWorkingTime({
    ...entry,
    clockOut: now,
  }).recordedBreakMinutes;
  const startTime =
    entry.date === getBerlinDate(now)
      ? formatTime(entry.clockIn)
      : formatDateTime(entry.clockIn);

  return (
    <Card variant="inverse" style={!isForgotten && !isNoteLast && styles.card}>
      <WrapRow spread>
        {openBreak ? (
          <Badge
            tone="warning"
            icon={Coffee}
            label={t('today.breakSince', { time: formatTime(openBreak.start) })}
          />
        ) : (
          <Badge
            tone="inverse"
            hasDot
            label={t('today.runningSince', { time: startTime })}
          />
        )}
        {shift && (
          <AppText variant="secondary" color="onInverseSurfaceMuted">
            {t('today.untilTime', { time: shift.end })}
          </AppText>
        )}
      </WrapRow>
      <View>
        <WorkTimer entry={entry} variant="timer" color="onInverseSurface" />
        <WrapRow spread>
          <AppText variant="secondary" color="onInverseSurfaceMuted">
            {breakMinutes > 0
              ? t('today.workingTimeWithBreak', { minutes: breakMinutes })
              : t('today.workingTime')}
          </AppText>
          <NoLocationBadge entry={entry} />
        </WrapRow>
      </View>
      <SiteLink siteId={entry.siteId} shift={shift} />
      {isForgotten ? (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('today.forgotten.title')}
          message={t('today.forgotten.message')}
        />
      ) : (
        !isNoteLast && <ImportantNote shift={shift} />
      )}
      <ClockButtons entry={entry} placement="card" />
      {!isForgotten && isNoteLast && <ImportantNote shift={shift} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The text button at the end brings its own margin.
  card: { paddingBottom: spacing.sm },
  siteSection: { gap: spacing.sm },
  siteLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET,
  },
  siteTexts: { flex: 1 },
});
