import type { ReactElement } from 'react';
import type { DateTimePickerProps } from '../../../src/services/views/native-views';

export function BrowserDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <input
      className="date-time-picker"
      data-testid="date-time-picker"
      aria-label={accessibilityLabel}
      style={{ colorScheme }}
      type={mode}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      required
      // A phone's picker never reports an incomplete value, or one out of range.
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
}
