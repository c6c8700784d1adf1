import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import type { CalendarDay } from '../../domain/calendar/absence-days';
import type { Shift } from '../../domain/schemas/shift';
import { CONTROL_HEIGHT, spacing } from '../../themes/tokens';
import { AbsenceCard } from './AbsenceCard';
import { DayLabel } from './DayLabel';
import { ShiftRow } from './ShiftRow';

interface DayRowProps {
  day: CalendarDay;
  isToday: boolean;
  /** Whether the week has any shift. Otherwise it may just not be planned yet, and no day is called a day off. */
  hasPlan: boolean;
  shifts: readonly Shift[];
  workedMinutesByShift: ReadonlyMap<string, number>;
  onLayout?(event: LayoutChangeEvent): void;
}

export function DayRow({
  day,
  isToday,
  hasPlan,
  shifts,
  workedMinutesByShift,
  onLayout,
}: DayRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View onLayout={onLayout} style={styles.row}>
      <DayLabel date={day.date} isToday={isToday} />
      <View style={styles.content}>
        {day.absenceType && (
          <AbsenceCard type={day.absenceType} holiday={day.holiday} />
        )}
        {shifts.length > 0 && (
          <ListGroup>
            {shifts.map(shift => (
              <ShiftRow
                key={shift.id}
                shift={shift}
                workedMinutes={workedMinutesByShift.get(shift.id)}
              />
            ))}
          </ListGroup>
        )}
        {shifts.length === 0 && !day.absenceType && (
          <AppText variant="secondary" color="textMuted" style={styles.dayOff}>
            {t(hasPlan ? 'week.dayOff' : 'week.unplanned')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  content: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
  },
  dayOff: { paddingHorizontal: spacing.lg },
});
