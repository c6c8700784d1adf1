import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import type { TimeEntry } from '../../domain/schemas/time-entry';
import { calculateWorkingTime } from '../../domain/working-time/net-time';
import { useFormats } from '../../hooks/useFormats';
import { useDocument } from '../../hooks/useQuery';
import { spacing, TOUCH_TARGET } from '../../themes/tokens';
import { formatEntryTimes } from '../timesheet/timesheet-texts';
import { FactDetail } from './FactRow';

/** The recorded times above the planned ones. A tap opens the day in the employee's timesheet. */
export function EntrySummary({ entry }: { entry: TimeEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const { document: shift, status } = useDocument('shifts', entry.shiftId);
  const { recordedBreakMinutes, autoBreakMinutes, netMinutes } =
    calculateWorkingTime(entry);
  const { date, userId } = entry;

  return (
    <AppPressable
      onPress={() => navigation.navigate('TimesheetDay', { date, userId })}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText weight="medium">
          {`${formats.formatShortDate(date)} · ${formatEntryTimes(entry, formats, t)}`}
        </AppText>
        {status === 'loaded' && (
          <FactDetail
            text={
              shift
                ? t('timesheet.planned', {
                    hours: formats.formatTimeRange(shift),
                  })
                : t('timesheet.form.noShift')
            }
          />
        )}
        {recordedBreakMinutes > 0 && (
          <FactDetail
            text={t('office.entry.break', {
              duration: formats.formatMinutes(recordedBreakMinutes),
            })}
          />
        )}
        {autoBreakMinutes > 0 && (
          <FactDetail
            text={t('timesheet.autoBreak', { minutes: autoBreakMinutes })}
          />
        )}
      </View>
      {entry.clockOut !== null && (
        <AppText variant="heading">
          {formats.formatDuration(netMinutes)}
        </AppText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET,
  },
  texts: { flex: 1 },
});
