import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { fontFamilies } from '../../themes/typography';
import { AppPressable } from '../AppPressable';
import { Button } from '../Button';
import type { IconComponent } from '../Icon';
import { BottomSheet } from '../overlay/BottomSheet';
import { FormField, type FieldProps } from './FormField';
import { SelectBox } from './SelectBox';

const PLACEHOLDER_VALUE = '';

export interface PickerOption<Value> {
  value: Value;
  label: string;
}

interface PickerFieldProps<Value> extends FieldProps {
  options: readonly PickerOption<Value>[];
  /** A value that no option has shows the placeholder. */
  value: Value | null | undefined;
  onChange(value: Value): void;
  icon?: IconComponent;
  placeholder?: string;
  disabled?: boolean;
}

export function PickerField<Value extends string | number>({
  options,
  value,
  onChange,
  icon,
  placeholder,
  disabled = false,
  ...fieldProps
}: PickerFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { label, error } = fieldProps;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  const text = selectedOption?.label ?? placeholder ?? t('common.choose');
  const selectBox = (
    <SelectBox
      text={text}
      icon={icon}
      isMuted={disabled || !selectedOption}
      hasError={Boolean(error)}
    />
  );

  function selectValue(pickerValue: Value | string): void {
    const nextOption = options.find(
      option => String(option.value) === String(pickerValue),
    );
    if (nextOption) {
      onChange(nextOption.value);
    }
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  if (Platform.OS === 'ios') {
    return (
      <FormField {...fieldProps}>
        <AppPressable
          aria-label={label}
          aria-valuetext={text}
          disabled={disabled || options.length === 0}
          onPress={openSheet}
        >
          {selectBox}
        </AppPressable>
        <BottomSheet
          visible={isSheetOpen}
          title={label}
          onClose={() => setIsSheetOpen(false)}
        >
          <PickerWheel
            label={label}
            options={options}
            initialValue={
              (selectedOption ?? options[0])?.value ?? PLACEHOLDER_VALUE
            }
            onConfirm={wheelValue => {
              setIsSheetOpen(false);
              selectValue(wheelValue);
            }}
          />
        </BottomSheet>
      </FormField>
    );
  }

  // The native control cannot be styled, so it lies invisibly on the box and receives the taps.
  return (
    <FormField {...fieldProps}>
      <View>
        <View aria-hidden>{selectBox}</View>
        <Picker<Value | string>
          accessibilityLabel={label}
          mode="dialog"
          prompt={label}
          enabled={!disabled}
          selectedValue={selectedOption?.value ?? PLACEHOLDER_VALUE}
          onValueChange={selectValue}
          style={styles.invisiblePicker}
        >
          {!selectedOption && (
            <Picker.Item
              label={text}
              value={PLACEHOLDER_VALUE}
              enabled={false}
            />
          )}
          {options.map(option => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </View>
    </FormField>
  );
}

interface PickerWheelProps<Value> {
  label: string;
  options: readonly PickerOption<Value>[];
  initialValue: Value | string;
  onConfirm(value: Value | string): void;
}

function PickerWheel<Value extends string | number>({
  label,
  options,
  initialValue,
  onConfirm,
}: PickerWheelProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [draftValue, setDraftValue] = useState(initialValue);
  return (
    <>
      <Picker<Value | string>
        accessibilityLabel={label}
        selectedValue={draftValue}
        onValueChange={setDraftValue}
        itemStyle={[styles.wheelItem, { color: colors.text }]}
      >
        {options.map(option => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
      <Button label={t('common.done')} onPress={() => onConfirm(draftValue)} />
    </>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is exactly 0.
  invisiblePicker: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.01,
  },
  wheelItem: { fontFamily: fontFamilies.regular },
});
