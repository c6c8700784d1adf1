import InlinePicker, {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import type { DateTimePickerProps } from './native-views';

type Mode = DateTimePickerProps['mode'];

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' } as const;
/** A date without a daylight-saving change, so that every time of day exists on it. */
const TIME_REFERENCE_DATE = '2001-01-15';
const MONDAY = 1;

/** Both conversions use the phone's time zone, as the picker does, so the zone cancels out. */
function parseValue(mode: Mode, value: string): Date {
  return moment(
    mode === 'date' ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`,
  ).toDate();
}

function formatValue(mode: Mode, date: Date): string {
  return moment(date).locale('en').format(VALUE_FORMATS[mode]);
}

function getSharedOptions({
  mode,
  value,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): Pick<
  AndroidNativeProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate'
> {
  return {
    mode,
    value: parseValue(mode, value),
    minimumDate: minimumDate ? parseValue('date', minimumDate) : undefined,
    maximumDate: maximumDate ? parseValue('date', maximumDate) : undefined,
  };
}

/** Uses the imperative API, because the library's component resets the open dialog on every render. */
export function DialogDateTimePicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const handleClose = useEffectEvent(() => props.onClose());
  const handleConfirm = useEffectEvent((date: Date) => {
    props.onChange(formatValue(mode, date));
    props.onClose();
  });
  const getOptions = useEffectEvent(() => getSharedOptions(props));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleClose(),
      onError: () => handleClose(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

export function InlineDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, language, colorScheme, accessibilityLabel, onChange } = props;
  return (
    <InlinePicker
      {...getSharedOptions(props)}
      display={mode === 'date' ? 'inline' : 'spinner'}
      // The region gives every language the 24-hour clock and weeks that start on Monday.
      locale={`${language}-DE`}
      themeVariant={colorScheme}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(formatValue(mode, date))}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
