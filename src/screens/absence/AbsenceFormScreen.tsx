import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { DateField } from '../../components/form/DateField';
import { DiscardSheet } from '../../components/form/DiscardSheet';
import { PickerField } from '../../components/form/PickerField';
import { TextField } from '../../components/form/TextField';
import { PhotoField } from '../../components/media/PhotoField';
import { Screen } from '../../components/Screen';
import {
  absenceErrorSchema,
  type AbsenceValues,
  getDefaultRange,
} from '../../domain/calendar/absence-form';
import {
  findRangeError,
  MAX_SICK_NOTE_BACKDATING_DAYS,
} from '../../domain/calendar/absence-request';
import { getUserPhotoKey } from '../../domain/media-keys';
import {
  type AbsenceType,
  absenceTypeSchema,
} from '../../domain/schemas/absence';
import { MAX_NOTE_LENGTH } from '../../domain/schemas/primitives';
import type { DateRange } from '../../domain/time/calendar-date';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEmployee } from '../../hooks/useEmployee';
import { usePhotoDraft } from '../../hooks/usePhotoDraft';
import { useScrollToError } from '../../hooks/useScrollToError';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../themes/tokens';
import type { StackScreenProps } from '../routes';
import { ABSENCE_APPEARANCES } from './absence-appearance';
import { AbsenceSummary } from './AbsenceSummary';
import { DurationChips } from './DurationChips';
import { RangeCalendar } from './RangeCalendar';
import { useAbsenceRequest } from './useAbsenceRequest';

export function AbsenceFormScreen({
  navigation,
  route: { params },
}: StackScreenProps<'AbsenceForm'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const today = useToday();
  const employee = useEmployee(params.userId);
  const { isOwn } = employee;
  const { absenceId, form, saveAbsence } = useAbsenceRequest(
    employee,
    params.type,
  );
  const { errors, isDirty, isSubmitted, isSubmitting } = form.formState;
  const { type, from, to, note } = form.watch();
  const photoDraft = usePhotoDraft({
    sources: ['camera', 'gallery'],
    maxCount: 1,
    isStamped: false,
    createKey: fileName => getUserPhotoKey(employee, fileName),
  });
  const discardGuard = useDiscardGuard(isDirty || photoDraft.isFull);
  const { scrollViewRef, trackFields, scrollToError } =
    useScrollToError<keyof AbsenceValues>();
  const isSick = type === 'sick';
  const isOwnSickNote = isOwn && isSick;
  const listType = isSick ? 'sick' : 'vacation';
  const typeOptions = absenceTypeSchema.options
    .filter(value => !isOwn || value !== 'holiday')
    .map(value => ({ value, label: t(`absence.types.${value}`) }));

  function getDateError(field: 'from' | 'to'): string | undefined {
    const code = errors[field]?.message;
    return (
      code &&
      t(`absence.errors.${absenceErrorSchema.parse(code)}`, {
        maxBackdatingDays: MAX_SICK_NOTE_BACKDATING_DAYS,
      })
    );
  }

  // The rules span several fields, so a change validates all of them again.
  function changeField(field: keyof AbsenceValues, value: string): void {
    form.setValue(field, value, { shouldDirty: true });
    if (isSubmitted) {
      void form.trigger();
    }
  }

  function changeRange(range: DateRange): void {
    changeField('from', range.from);
    changeField('to', range.to);
  }

  function changeType(nextType: AbsenceType): void {
    const defaultRange = getDefaultRange(type, today);
    if (from === defaultRange.from && to === defaultRange.to) {
      changeRange(getDefaultRange(nextType, today));
    }
    changeField('type', nextType);
  }

  async function submitAbsence(values: AbsenceValues): Promise<void> {
    const photoKey = isOwnSickNote ? photoDraft.photoKeys[0] : undefined;
    if (!(await saveAbsence(values, photoKey))) {
      return;
    }
    discardGuard.allowLeaving();
    if (isOwn) {
      // The list shows whether the request is sent. It replaces this screen if it is not below it.
      navigation.popTo('Absences', { type: listType });
    } else {
      showToast(t('timesheet.form.saved'));
      navigation.replace('AbsenceShifts', { absenceId });
    }
  }

  return (
    <Screen
      title={t(isOwn ? `absence.create.${listType}` : 'absence.record')}
      subtitle={employee.otherName}
      headerAction={
        isOwnSickNote && (
          <Button
            size="medium"
            label={t('absence.history')}
            variant="surface"
            onPress={() => navigation.popTo('Absences', { type: 'sick' })}
          />
        )
      }
      scrollViewRef={scrollViewRef}
      contentStyle={styles.content}
      footer={
        <>
          {!findRangeError({ from, to }) && (
            <AbsenceSummary employee={employee} {...{ type, from, to }} />
          )}
          <Button
            label={t(isOwn ? 'timesheet.form.send' : 'common.save')}
            loading={isSubmitting}
            disabled={photoDraft.isBusy}
            onPress={form.handleSubmit(submitAbsence, scrollToError)}
          />
        </>
      }
    >
      <PickerField
        label={t('absence.form.type')}
        icon={ABSENCE_APPEARANCES[type].icon}
        options={typeOptions}
        value={type}
        onChange={changeType}
      />
      {!isSick && (
        <RangeCalendar
          employee={employee}
          range={{ from, to }}
          minimumDate={isOwn ? today : undefined}
          onChange={changeRange}
        />
      )}
      <View onLayout={trackFields('from')}>
        <DateField
          label={t('absence.form.from')}
          value={from}
          error={getDateError('from')}
          onChange={date =>
            changeRange({ from: date, to: date > to ? date : to })
          }
        />
      </View>
      <View onLayout={trackFields('to')} style={styles.lastDay}>
        <DateField
          label={t('absence.form.to')}
          value={to}
          error={getDateError('to')}
          onChange={date => changeField('to', date)}
        />
        {isSick && (
          <DurationChips range={{ from, to }} onChange={changeRange} />
        )}
      </View>
      <View onLayout={trackFields('note')}>
        <TextField
          label={t('absence.form.note')}
          icon={MessageSquareText}
          value={note}
          hint={isSick ? t('absence.form.noDiagnosis') : undefined}
          error={
            errors.note &&
            t('timesheet.errors.text_too_long', { maxLength: MAX_NOTE_LENGTH })
          }
          returnKeyType="done"
          onChangeText={text => changeField('note', text)}
        />
      </View>
      {isOwnSickNote && (
        <PhotoField draft={photoDraft} label={t('absence.form.certificate')} />
      )}
      <DiscardSheet guard={discardGuard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  lastDay: { gap: spacing.sm },
});
