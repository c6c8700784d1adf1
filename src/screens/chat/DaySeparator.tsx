import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { getYear } from '../../domain/time/calendar-date';
import { useFormats } from '../../hooks/useFormats';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../themes/tokens';

export function DaySeparator({
  date,
  today,
}: {
  date: string;
  today: string;
}): ReactElement {
  const { colors } = useTheme();
  const { formatDateWithYear, formatRelativeDay } = useFormats();
  return (
    <View style={[styles.pill, { backgroundColor: colors.surfaceMuted }]}>
      <AppText role="heading" variant="badge" color="textMuted">
        {getYear(date) === getYear(today)
          ? formatRelativeDay(date, today)
          : formatDateWithYear(date)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    marginTop: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
});
