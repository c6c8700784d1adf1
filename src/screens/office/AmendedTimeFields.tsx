import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../components/form/TextField';
import { TimeField } from '../../components/form/TimeField';
import type { DecisionFields } from '../../domain/decision-input';
import { isOvernight } from '../../domain/time/berlin-time';
import { spacing } from '../../themes/tokens';
import { translateDecisionError } from './decision-errors';

const MIN_TIME_FIELD_WIDTH = 130;

export function AmendedTimeFields({
  control,
}: {
  control: Control<DecisionFields>;
}): ReactNode {
  const { t } = useTranslation();
  // The three fields share their rules, so a change of one validates all of them again.
  const rules = { deps: 'times' } as const;
  const start = useController({ control, rules, name: 'times.start' });
  const end = useController({ control, rules, name: 'times.end' });
  const breakMinutes = useController({
    control,
    rules,
    name: 'times.breakMinutes',
  });
  const endsNextDay = isOvernight({
    start: start.field.value,
    end: end.field.value,
  });

  return (
    <>
      <View style={styles.row}>
        <TimeField
          label={t('timesheet.form.start')}
          value={start.field.value}
          onChange={start.field.onChange}
          style={styles.timeField}
        />
        <TimeField
          label={t('timesheet.form.end')}
          value={end.field.value}
          onChange={end.field.onChange}
          hint={endsNextDay ? t('timesheet.form.nextDay') : undefined}
          error={translateDecisionError(end.fieldState.error, t)}
          style={styles.timeField}
        />
      </View>
      <TextField
        label={t('timesheet.form.break')}
        inputMode="numeric"
        value={breakMinutes.field.value}
        onChangeText={breakMinutes.field.onChange}
        error={translateDecisionError(breakMinutes.fieldState.error, t)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  timeField: { flexGrow: 1, flexBasis: MIN_TIME_FIELD_WIDTH },
});
