import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { getYear } from '../../domain/time/calendar-date';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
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
  const { formatDateWithYear, formatLongDate } = useFormats();
  const isCurrentYear = getYear(value) === getYear(useToday());
  return (
    <DateTimeField
      {...fieldProps}
      mode="date"
      icon={CalendarDays}
      pickerValue={value}
      text={isCurrentYear ? formatLongDate(value) : formatDateWithYear(value)}
    />
  );
}
