import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import type { TimeEntry } from '../../domain/schemas/time-entry';
import { toEpochMinutes } from '../../domain/time/units';
import {
  calculateWorkingTime,
  getEffectiveTimes,
} from '../../domain/working-time/net-time';
import { useFormats } from '../../hooks/useFormats';
import { spacing } from '../../themes/tokens';

interface LineProps {
  label: string;
  minutes: number;
  isTotal?: boolean;
}

function Line({ label, minutes, isTotal = false }: LineProps): ReactElement {
  const { formatDuration } = useFormats();
  const textProps = isTotal
    ? ({ weight: 'bold' } as const)
    : ({ variant: 'secondary', color: 'textMuted' } as const);
  return (
    <View accessible style={styles.line}>
      <AppText {...textProps}>{label}</AppText>
      <AppText {...textProps} style={styles.minutes}>
        {formatDuration(minutes)}
      </AppText>
    </View>
  );
}

interface EntryCalculationProps {
  /** A finished entry with valid times. */
  entry: TimeEntry;
  /** `undefined` for an entry that is in no total. */
  countedMinutes: number | undefined;
}

/** Accounts for every minute between the entry's start and its end. */
export function EntryCalculation({
  entry,
  countedMinutes,
}: EntryCalculationProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormats();
  const { breaks, breakMinutes, clockOut } = getEffectiveTimes(entry);
  const { grossMinutes, autoBreakMinutes, netMinutes } =
    calculateWorkingTime(entry);
  const deductions = [
    ...breaks.map(({ start, end: recordedEnd }) => {
      const end = recordedEnd ?? clockOut ?? start;
      return {
        label: t('timesheet.entry.timedBreak', {
          times: formatTimeRange({ start, end }),
        }),
        minutes: toEpochMinutes(end) - toEpochMinutes(start),
      };
    }),
    { label: t('timesheet.entry.break'), minutes: breakMinutes ?? 0 },
    {
      label: t('timesheet.autoBreak', { minutes: autoBreakMinutes }),
      minutes: autoBreakMinutes,
    },
    {
      label: t('timesheet.entry.shared'),
      minutes: netMinutes - (countedMinutes ?? netMinutes),
    },
  ].filter(({ minutes }) => minutes > 0);
  const uncountedKey =
    entry.status === 'pending_approval'
      ? 'timesheet.entry.notCountedYet'
      : 'timesheet.entry.notCounted';

  return (
    <View style={styles.lines}>
      <Divider />
      {deductions.length > 0 && (
        <Line label={t('timesheet.entry.gross')} minutes={grossMinutes} />
      )}
      {deductions.map(({ label, minutes }) => (
        <Line key={label} label={label} minutes={-minutes} />
      ))}
      <Line
        isTotal
        label={t(
          countedMinutes === undefined ? uncountedKey : 'timesheet.entry.net',
        )}
        minutes={countedMinutes ?? netMinutes}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm },
  line: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  minutes: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
