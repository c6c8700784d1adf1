import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Shift } from '../../domain/schemas/shift';
import { findOpenBreak } from '../../domain/working-time/clock-events';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectRunningEntry } from '../../redux/clock/clock-selectors';
import { spacing } from '../../themes/tokens';
import { AppText } from '../AppText';
import { ClockButtons } from './ClockButtons';
import { StartButton } from './StartButton';
import { WorkTimer } from './WorkTimer';

/** A screen's footer: Start, or the timer with Break and End while `shift` is running. */
export function ClockBar({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const entry = useAppSelector(selectRunningEntry);
  if (entry?.shiftId !== shift.id) {
    return <StartButton shift={shift} isMainAction />;
  }
  return (
    <View style={styles.bar}>
      <View>
        <AppText variant="caption" color="textMuted">
          {t(findOpenBreak(entry) ? 'today.onBreak' : 'today.workingTime')}
        </AppText>
        <WorkTimer entry={entry} variant="heading" />
      </View>
      <View style={styles.buttons}>
        <ClockButtons entry={entry} placement="bar" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  buttons: { flexGrow: 1, maxWidth: '100%' },
});
