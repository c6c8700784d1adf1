import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import type { DateTimePickerProps } from '../../services/views/native-views';
import { AppPressable } from '../AppPressable';
import { Button } from '../Button';
import type { IconComponent } from '../Icon';
import { BottomSheet } from '../overlay/BottomSheet';
import { FormField, type FieldProps } from './FormField';
import { SelectBox } from './SelectBox';

interface DateTimeFieldProps
  extends
    FieldProps,
    Pick<
      DateTimePickerProps,
      'mode' | 'minimumDate' | 'maximumDate' | 'onChange'
    > {
  /** The value at which the picker opens. */
  pickerValue: string;
  /** The formatted value; `undefined` shows the placeholder. */
  text: string | undefined;
  icon: IconComponent;
  disabled?: boolean;
}

/** The shared part of `DateField` and `TimeField`. */
export function DateTimeField({
  mode,
  pickerValue,
  text,
  icon,
  minimumDate,
  maximumDate,
  onChange,
  disabled = false,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const language = useLanguage();
  const { DateTimePicker, dateTimePickerPresentation } = useServices().views;
  const [isOpen, setIsOpen] = useState(false);
  const { label, error } = fieldProps;
  const shownText = text ?? (mode === 'time' ? '––:––' : t('common.choose'));
  const pickerProps: DateTimePickerProps = {
    mode,
    value: pickerValue,
    minimumDate,
    maximumDate,
    language,
    colorScheme,
    accessibilityLabel: label,
    onChange,
    onClose: () => setIsOpen(false),
  };

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <FormField {...fieldProps}>
      <AppPressable
        aria-label={label}
        aria-valuetext={text ?? t('common.choose')}
        disabled={disabled}
        onPress={openPicker}
      >
        <SelectBox
          text={shownText}
          icon={icon}
          isMuted={disabled || !text}
          hasError={Boolean(error)}
          hasChevron={mode === 'date'}
        />
      </AppPressable>
      {dateTimePickerPresentation === 'dialog' ? (
        isOpen && <DateTimePicker {...pickerProps} />
      ) : (
        <BottomSheet
          visible={isOpen}
          title={label}
          onClose={pickerProps.onClose}
        >
          <InlinePicker {...pickerProps} />
        </BottomSheet>
      )}
    </FormField>
  );
}

/** Holds a draft until the user confirms, so that closing the sheet cancels as a dialog does. */
function InlinePicker(pickerProps: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices().views;
  const [draftValue, setDraftValue] = useState(pickerProps.value);

  function confirmDraft(): void {
    pickerProps.onChange(draftValue);
    pickerProps.onClose();
  }

  return (
    <>
      <View style={styles.picker}>
        <DateTimePicker
          {...pickerProps}
          value={draftValue}
          onChange={setDraftValue}
        />
      </View>
      <Button label={t('common.done')} onPress={confirmDraft} />
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
