import type { ComponentType } from 'react';

/** Values are `YYYY-MM-DD` or `HH:mm`, so that the phone's time zone cannot shift them. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  language: string;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  onChange(value: string): void;
  /** Called by a dialog picker when it closes, after `onChange` if the user confirmed. */
  onClose(): void;
}

export interface PdfViewProps {
  uri: string;
  onLoad(pageCount: number): void;
  onPageChange(pageNumber: number): void;
  onError(error: unknown): void;
}

export interface NativeViews {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** A `dialog` picker opens when mounted (Android); an `inline` one belongs in a sheet (iOS). */
  dateTimePickerPresentation: 'dialog' | 'inline';
  PdfView: ComponentType<PdfViewProps>;
}
