import { Platform } from 'react-native';
import type { NativeViews } from './native-views';
import {
  DialogDateTimePicker,
  InlineDateTimePicker,
} from './phone-date-time-picker';
import { PhonePdfView } from './phone-pdf-view';

export function createPhoneNativeViews(): NativeViews {
  const isAndroid = Platform.OS === 'android';
  return {
    DateTimePicker: isAndroid ? DialogDateTimePicker : InlineDateTimePicker,
    dateTimePickerPresentation: isAndroid ? 'dialog' : 'inline',
    PdfView: PhonePdfView,
  };
}
