import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  addDays,
  getMonth,
  getMonthRange,
  getWeekRange,
  listDates,
} from '../domain/time/calendar-date';
import { useFormats } from '../hooks/useFormats';
import { spacing } from '../themes/tokens';
import { regionFontScales } from '../themes/typography';
import { AppText } from './AppText';

export const MAX_GRID_FONT_SCALE = regionFontScales.monthGrid;

interface MonthGridProps {
  month: string;
  renderDay(date: string): ReactNode;
}

function listWeeks(month: string): string[][] {
  const { from, to } = getMonthRange(month);
  const weeks = [];
  for (
    let monday = getWeekRange(from).from;
    monday <= to;
    monday = addDays(monday, 7)
  ) {
    weeks.push(listDates(getWeekRange(monday)));
  }
  return weeks;
}

/** Lays the days of `month` out in weeks from Monday to Sunday. */
export function MonthGrid({ month, renderDay }: MonthGridProps): ReactElement {
  const { formatShortWeekday } = useFormats();
  const weeks = listWeeks(month);
  return (
    <View testID="month-grid" style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map(date => (
          <AppText
            key={date}
            variant="caption"
            weight="medium"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.cell}
          >
            {formatShortWeekday(date)}
          </AppText>
        ))}
      </View>
      {weeks.map(dates => (
        <View key={dates[0]} style={styles.week}>
          {dates.map(date => (
            <View key={date} style={styles.cell}>
              {getMonth(date) === month && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  week: { flexDirection: 'row', gap: 3 },
  cell: { flex: 1 },
});
