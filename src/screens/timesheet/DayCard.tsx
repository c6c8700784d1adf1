import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import type { TimeEntry } from '../../domain/schemas/time-entry';
import type { TimesheetDay } from '../../domain/working-time/timesheet';
import { useFormats } from '../../hooks/useFormats';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing, TOUCH_TARGET } from '../../themes/tokens';
import { tones } from '../../themes/tones';
import { ABSENCE_APPEARANCES } from '../absence/absence-appearance';
import { EntryRow } from './EntryRow';
import { describeAbsence } from './timesheet-texts';

interface DayCardProps {
  day: TimesheetDay;
  entries: readonly TimeEntry[];
  now: number;
}

export function DayCard({ day, entries, now }: DayCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatHours, formatShortDate } = useFormats();
  const absence = describeAbsence(day, t);
  const appearance = absence && ABSENCE_APPEARANCES[absence.type];
  const hasHours = day.netMinutes > 0;
  const stripeColor = hasHours
    ? 'accent'
    : tones[appearance?.tone ?? 'neutral'].foreground;

  return (
    <Card style={styles.card}>
      <View style={[styles.stripe, { backgroundColor: colors[stripeColor] }]} />
      <View style={styles.heading}>
        <AppText role="heading" weight="bold" style={styles.date}>
          {formatShortDate(day.date)}
        </AppText>
        {absence && <Badge {...appearance} label={absence.label} />}
        {hasHours && (
          <AppText weight="bold">{formatHours(day.netMinutes)}</AppText>
        )}
      </View>
      {entries.map(entry => (
        <View key={entry.id}>
          <Divider />
          <EntryRow entry={entry} now={now} hasMinutes={entries.length > 1} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0, paddingLeft: spacing.xxl },
  stripe: {
    position: 'absolute',
    top: 14,
    bottom: 14,
    left: 10,
    width: spacing.xs,
    borderRadius: radius.full,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    paddingVertical: spacing.md,
  },
  date: { flexGrow: 1 },
});
