import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useFormats } from '../../hooks/useFormats';
import { DateTimeField } from './DateTimeField';
import type { FieldProps } from './FormField';

interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD` */
  value: string;
  onChange(value: string): void;
  minimumDate?: string;
  maximumDate?: string;
  disabled?: boolean;
}

export function DateField({
  value,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { formatLongDate } = useFormats();
  return (
    <DateTimeField
      {...fieldProps}
      mode="date"
      icon={CalendarDays}
      pickerValue={value}
      text={formatLongDate(value)}
    />
  );
}
