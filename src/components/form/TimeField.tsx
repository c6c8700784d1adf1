import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { DateTimeField } from './DateTimeField';
import type { FieldProps } from './FormField';

const DEFAULT_PICKER_TIME = '08:00';

interface TimeFieldProps extends FieldProps {
  /** `HH:mm`, or an empty string while nothing is chosen. */
  value: string;
  onChange(value: string): void;
  disabled?: boolean;
}

export function TimeField({
  value,
  ...fieldProps
}: TimeFieldProps): ReactElement {
  return (
    <DateTimeField
      {...fieldProps}
      mode="time"
      icon={Clock}
      pickerValue={value || DEFAULT_PICKER_TIME}
      text={value || undefined}
    />
  );
}
