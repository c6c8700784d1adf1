import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useFormats } from '../../hooks/useFormats';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../themes/tokens';

const COLUMN_WIDTH = 44;
const CIRCLE_SIZE = 36;
/** The column keeps its width, which leaves the rest to the shifts. */
const MAX_LABEL_FONT_SCALE = 1.3;

export function DayLabel({
  date,
  isToday,
}: {
  date: string;
  isToday: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatLongDate, formatShortWeekday } = useFormats();
  const longDate = formatLongDate(date);

  return (
    <View
      accessible
      role="heading"
      aria-label={isToday ? `${t('common.today')}, ${longDate}` : longDate}
      style={styles.column}
    >
      <AppText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {formatShortWeekday(date)}
      </AppText>
      <View
        style={[styles.circle, isToday && { backgroundColor: colors.primary }]}
      >
        <AppText
          variant="buttonLarge"
          color={isToday ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {Number(date.slice(-2))}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: COLUMN_WIDTH, alignItems: 'center', paddingTop: spacing.xs },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
