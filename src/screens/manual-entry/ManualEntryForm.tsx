import Building2 from 'lucide-react-native/icons/building-2';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { DateField } from '../../components/form/DateField';
import { DiscardSheet } from '../../components/form/DiscardSheet';
import { PickerField } from '../../components/form/PickerField';
import { TimeField } from '../../components/form/TimeField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { MAX_NOTE_LENGTH } from '../../domain/schemas/primitives';
import { isOvernight } from '../../domain/time/berlin-time';
import { MAX_MANUAL_ENTRY_AGE_DAYS } from '../../domain/working-time/manual-entry';
import {
  manualEntryErrorSchema,
  type ManualEntryValues,
} from '../../domain/working-time/manual-entry-form';
import { MAX_ENTRY_MINUTES } from '../../domain/working-time/net-time';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEmployee } from '../../hooks/useEmployee';
import { useFormats } from '../../hooks/useFormats';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useScrollToError } from '../../hooks/useScrollToError';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../themes/tokens';
import { formatEntryTimes } from '../timesheet/timesheet-texts';
import { BreakField } from './BreakField';
import { NetTimeSummary } from './NetTimeSummary';
import { ReasonField } from './ReasonField';
import type { InitialValues, ManualEntryParams } from './useInitialValues';
import { useManualEntry } from './useManualEntry';
import { useShiftChoice } from './useShiftChoice';

const ERROR_PARAMETERS = {
  maxAgeDays: MAX_MANUAL_ENTRY_AGE_DAYS,
  maxHours: MAX_ENTRY_MINUTES / 60,
  maxLength: MAX_NOTE_LENGTH,
};

type FieldName = keyof ManualEntryValues;

interface ManualEntryFormProps {
  title: string;
  params: ManualEntryParams;
  initialValues: InitialValues;
  onSaved(date: string): void;
}

export function ManualEntryForm({
  title,
  params,
  initialValues: { values: defaultValues, sourceEntry },
  onSaved,
}: ManualEntryFormProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const showToast = useToast();
  const today = useToday();
  const isTextLarge = useIsTextLarge();
  const employee = useEmployee(params.userId);
  const { form, saveEntry } = useManualEntry(employee, params, defaultValues);
  const { errors, isDirty, isSubmitted, isSubmitting } = form.formState;
  const values = form.watch();
  const shiftChoice = useShiftChoice(employee, values, sourceEntry);
  const discardGuard = useDiscardGuard(isDirty);
  const { scrollViewRef, trackFields, scrollToError } =
    useScrollToError<FieldName>();

  function getError(field: FieldName): string | undefined {
    const code = errors[field]?.message;
    return (
      code &&
      t(
        `timesheet.errors.${manualEntryErrorSchema.parse(code)}`,
        ERROR_PARAMETERS,
      )
    );
  }

  // The rules span several fields, so a change validates all of them again.
  function changeField(field: FieldName, value: string | null): void {
    form.setValue(field, value, { shouldDirty: true });
    if (isSubmitted) {
      void form.trigger();
    }
  }

  function changeDate(date: string): void {
    if (date !== values.date) {
      changeField('shiftChoice', null);
      changeField('date', date);
    }
  }

  function selectShift(choice: string): void {
    changeField('shiftChoice', choice);
    const shift = shiftChoice.shifts.find(({ id }) => id === choice);
    if (shift) {
      changeField('start', values.start || shift.start);
      changeField('end', values.end || shift.end);
    }
  }

  async function submitEntry(validValues: ManualEntryValues): Promise<void> {
    if (await saveEntry(validValues, shiftChoice.reference)) {
      showToast(t('timesheet.form.saved'));
      discardGuard.allowLeaving();
      onSaved(validValues.date);
    }
  }

  const timeStyle = isTextLarge ? styles.fullWidthTime : styles.time;
  const endsNextDay = values.end !== '' && isOvernight(values);
  return (
    <Screen
      title={title}
      subtitle={employee.otherName}
      scrollViewRef={scrollViewRef}
      contentStyle={styles.content}
      footer={
        <>
          <NetTimeSummary values={values} needsApproval={employee.isOwn} />
          <Button
            label={t(employee.isOwn ? 'timesheet.form.send' : 'common.save')}
            loading={isSubmitting}
            onPress={form.handleSubmit(submitEntry, scrollToError)}
          />
        </>
      }
    >
      {sourceEntry && (
        <Notice
          icon={Pencil}
          message={t('timesheet.form.replaces', {
            times: formatEntryTimes(sourceEntry, formats, t),
          })}
        />
      )}
      <DateField
        label={t('timesheet.form.date')}
        value={values.date}
        maximumDate={today}
        error={getError('date')}
        onChange={changeDate}
      />
      <PickerField
        label={t('timesheet.form.shift')}
        icon={Building2}
        options={shiftChoice.options}
        value={shiftChoice.selectedValue}
        onChange={selectShift}
      />
      <View style={styles.times} onLayout={trackFields('start', 'end')}>
        <TimeField
          label={t('timesheet.form.start')}
          value={values.start}
          error={getError('start')}
          onChange={value => changeField('start', value)}
          style={timeStyle}
        />
        <TimeField
          label={t('timesheet.form.end')}
          value={values.end}
          error={getError('end')}
          hint={endsNextDay ? t('timesheet.form.nextDay') : undefined}
          onChange={value => changeField('end', value)}
          style={timeStyle}
        />
      </View>
      <View onLayout={trackFields('breakMinutes')}>
        <BreakField
          value={values.breakMinutes}
          error={getError('breakMinutes')}
          onChange={value => changeField('breakMinutes', value)}
        />
      </View>
      <View onLayout={trackFields('reason')}>
        <ReasonField
          value={values.reason}
          error={getError('reason')}
          onChange={value => changeField('reason', value)}
        />
      </View>
      <DiscardSheet guard={discardGuard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  time: { flexGrow: 1, flexBasis: 130 },
  fullWidthTime: { width: '100%' },
});
