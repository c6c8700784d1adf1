import { useEffect, useRef, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import type {
  DateTimePickerProps,
  NativeViews,
  PdfViewProps,
} from '../../src/services/views/native-views';

export interface FakeViews extends NativeViews {
  /** What the next `PdfView` reports. With an `error`, it fails to load. */
  pdf: { pageCount: number; error: Error | null; openedUris: string[] };
}

/** Pick a value with `fireEvent.changeText(app.getByTestId('date-time-picker'), '07:30')`. */
function FakeDateTimePicker({
  value,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <TextInput
      testID="date-time-picker"
      accessibilityLabel={accessibilityLabel}
      value={value}
      onChangeText={onChange}
    />
  );
}

export function createFakeViews(): FakeViews {
  const pdf: FakeViews['pdf'] = { pageCount: 1, error: null, openedUris: [] };

  function FakePdfView(props: PdfViewProps): ReactElement {
    const latestProps = useRef(props);
    latestProps.current = props;
    useEffect(() => {
      pdf.openedUris.push(props.uri);
      if (pdf.error) {
        latestProps.current.onError(pdf.error);
      } else {
        latestProps.current.onLoad(pdf.pageCount);
      }
    }, [props.uri]);
    return <View testID="pdf-view" />;
  }

  return {
    pdf,
    DateTimePicker: FakeDateTimePicker,
    dateTimePickerPresentation: 'inline',
    PdfView: FakePdfView,
  };
}
