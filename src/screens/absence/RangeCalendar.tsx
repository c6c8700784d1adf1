import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { MAX_GRID_FONT_SCALE, MonthGrid } from '../../components/MonthGrid';
import { PeriodSwitcher } from '../../components/PeriodSwitcher';
import {
  type CalendarDay,
  listCalendarDays,
} from '../../domain/calendar/absence-days';
import { findOverlappingAbsence } from '../../domain/calendar/absence-request';
import {
  addMonths,
  type DateRange,
  getMonth,
  getMonthRange,
  getYear,
  isDateInRange,
} from '../../domain/time/calendar-date';
import { useFormats } from '../../hooks/useFormats';
import { useQuery } from '../../hooks/useQuery';
import { useTheme } from '../../hooks/useTheme';
import { useWorkCalendar } from '../../hooks/useWorkCalendar';
import { getHolidayName } from '../../i18n/holiday-name';
import {
  type Employee,
  getAbsencesQuery,
} from '../../redux/cache/employee-queries';
import type { ColorName } from '../../themes/colors';
import {
  DISABLED_OPACITY,
  iconSize,
  radius,
  spacing,
  TOUCH_TARGET,
} from '../../themes/tokens';
import { ABSENCE_APPEARANCES } from './absence-appearance';

interface RangeCalendarProps {
  employee: Employee;
  range: DateRange;
  minimumDate?: string;
  onChange(range: DateRange): void;
}

/** Sets apart the days that use no vacation. */
function getDayColor(day: CalendarDay | undefined): ColorName {
  if (day?.holiday) {
    return 'special';
  }
  return day?.isWorkWeekday === false ? 'textMuted' : 'text';
}

/** The first tap selects one day, and a tap on a later day extends the range to it. */
export function RangeCalendar({
  employee,
  range,
  minimumDate,
  onChange,
}: RangeCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatLongDate, formatMonthTitle } = useFormats();
  const [month, setMonth] = useState(getMonth(range.from));
  const [isSelectingEnd, setIsSelectingEnd] = useState(false);
  const { calendar } = useWorkCalendar(employee.userId);
  const { documents: absences } = useQuery(
    getAbsencesQuery(employee, getYear(month)),
  );
  const days = calendar
    ? listCalendarDays(calendar, [], getMonthRange(month))
    : [];

  // The date field below the calendar can move `range.from` to another month.
  useEffect(() => setMonth(getMonth(range.from)), [range.from]);

  function selectDate(date: string): void {
    const isEnd = isSelectingEnd && date >= range.from;
    onChange({ from: isEnd ? range.from : date, to: date });
    setIsSelectingEnd(!isEnd);
  }

  function renderDay(date: string): ReactElement {
    const day = days.find(candidate => candidate.date === date);
    const holidayName = day?.holiday && getHolidayName(day.holiday, t);
    const hasVacation =
      findOverlappingAbsence(
        { type: 'vacation', from: date, to: date },
        absences,
      ) !== undefined;
    const label = [
      formatLongDate(date),
      holidayName,
      hasVacation && t('absence.types.vacation'),
    ];
    const isSelected = isDateInRange(date, range);
    const isBoundary = date === range.from || date === range.to;
    const isDisabled = minimumDate !== undefined && date < minimumDate;
    return (
      <AppPressable
        aria-label={label.filter(Boolean).join(', ')}
        aria-selected={isSelected}
        disabled={isDisabled}
        onPress={() => selectDate(date)}
        style={[
          styles.day,
          hasVacation && { backgroundColor: colors.infoContainer },
          isSelected && { backgroundColor: colors.primaryContainer },
          day?.holiday && { backgroundColor: colors.specialContainer },
          isBoundary && { backgroundColor: colors.primary },
          isDisabled && styles.disabledDay,
        ]}
      >
        <AppText
          weight={isSelected ? 'bold' : 'medium'}
          color={isBoundary ? 'onPrimary' : getDayColor(day)}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {Number(date.slice(-2))}
        </AppText>
        {hasVacation && (
          <Icon
            icon={ABSENCE_APPEARANCES.vacation.icon}
            color={isBoundary ? 'onPrimary' : 'info'}
            size={iconSize.small}
          />
        )}
      </AppPressable>
    );
  }

  return (
    <Card style={styles.card}>
      <PeriodSwitcher
        period="month"
        title={formatMonthTitle(month)}
        hasPrevious={minimumDate === undefined || month > getMonth(minimumDate)}
        onPrevious={() => setMonth(addMonths(month, -1))}
        onNext={() => setMonth(addMonths(month, 1))}
      />
      <MonthGrid month={month} renderDay={renderDay} />
      <AppText variant="secondary" color="textMuted" align="center">
        {t('absence.form.calendarHint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.md },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    borderRadius: radius.tile,
  },
  disabledDay: { opacity: DISABLED_OPACITY },
});
