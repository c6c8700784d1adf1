import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { addDays, type DateRange } from '../../domain/time/calendar-date';
import { spacing } from '../../themes/tokens';

const COMMON_DAY_COUNTS = [1, 2, 3, 7];

interface DurationChipsProps {
  range: DateRange;
  onChange(range: DateRange): void;
}

/** Sets the last day, counted in calendar days from the first. */
export function DurationChips({
  range,
  onChange,
}: DurationChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup layout="fill" role="radiogroup">
      {COMMON_DAY_COUNTS.map(count => {
        const to = addDays(range.from, count - 1);
        return (
          <Chip
            key={count}
            label={t('absence.dayCount', { count })}
            selected={to === range.to}
            onPress={() => onChange({ from: range.from, to })}
            style={styles.chip}
          />
        );
      })}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: spacing.xs },
});
