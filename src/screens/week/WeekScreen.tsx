import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type LayoutChangeEvent,
  type ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadState } from '../../components/LoadState';
import { PeriodSwitcher } from '../../components/PeriodSwitcher';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { sumPlannedMinutes } from '../../domain/calendar/shift-plan';
import {
  addDays,
  getIsoWeekNumber,
  getWeekRange,
  getYear,
} from '../../domain/time/calendar-date';
import { useFormats } from '../../hooks/useFormats';
import { useRefresh } from '../../hooks/useRefresh';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../themes/tokens';
import { DayRow } from './DayRow';
import { useWeekPlan } from './useWeekPlan';

export function WeekScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange, formatDayAndMonth, formatHours } = useFormats();
  const { height: windowHeight } = useWindowDimensions();
  const refresh = useRefresh();
  const today = useToday();
  const scrollView = useRef<ScrollView>(null);
  // `null` follows today, also into the next week.
  const [selectedMonday, setSelectedMonday] = useState<string | null>(null);
  const currentMonday = getWeekRange(today).from;
  const week = getWeekRange(selectedMonday ?? today);
  const { status, days, shifts, workedMinutesByShift } = useWeekPlan(
    week,
    today,
  );
  const number = getIsoWeekNumber(week.from);
  const isEmpty =
    shifts.length === 0 && days.every(day => day.absenceType === null);
  // With both years, the week of New Year would not fit between the arrows.
  const title =
    getYear(week.from) === getYear(week.to)
      ? formatDateRange(week)
      : `${formatDayAndMonth(week.from)} – ${formatDayAndMonth(week.to)}`;

  function showWeek(monday: string): void {
    setSelectedMonday(monday === currentMonday ? null : monday);
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }

  function revealToday({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.y > windowHeight / 2) {
      scrollView.current?.scrollTo({ y: layout.y, animated: false });
    }
  }

  const header = (
    <View style={styles.header}>
      <ScreenHeader
        title={t('week.title')}
        action={
          week.from !== currentMonday && (
            <Button
              label={t('common.today')}
              variant="surface"
              size="medium"
              onPress={() => showWeek(currentMonday)}
            />
          )
        }
      />
      <PeriodSwitcher
        period="week"
        title={title}
        subtitle={
          status === 'loaded'
            ? t('week.summary', {
                number,
                hours: formatHours(sumPlannedMinutes(shifts)),
              })
            : t('week.number', { number })
        }
        onPrevious={() => showWeek(addDays(week.from, -7))}
        onNext={() => showWeek(addDays(week.from, 7))}
      />
    </View>
  );

  return (
    <Screen header={header} scrollViewRef={scrollView} {...refresh}>
      <LoadState status={status} onRetry={refresh.onRefresh}>
        {isEmpty ? (
          <EmptyState
            illustration="calendar"
            title={t('week.unplanned')}
            message={t('week.emptyMessage')}
          />
        ) : (
          days.map(day => (
            <DayRow
              key={day.date}
              day={day}
              isToday={day.date === today}
              hasPlan={shifts.length > 0}
              shifts={shifts.filter(shift => shift.date === day.date)}
              workedMinutesByShift={workedMinutesByShift}
              onLayout={day.date === today ? revealToday : undefined}
            />
          ))
        )}
      </LoadState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
