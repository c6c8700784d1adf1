import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { DialogDateTimePicker } from './phone-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function openDialog(mode, value) {
  const props = { mode, value, onChange: jest.fn(), onClose: jest.fn() };
  const view = render(<DialogDateTimePicker {...props} />);
  return { props, view, dialog: DateTimePickerAndroid.open.mock.lastCall[0] };
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['date', '2027-03-28'],
  ['time', '02:30'],
  ['time', '00:00'],
])('returns the unchanged %s %s', (mode, value) => {
  const { props, dialog } = openDialog(mode, value);

  dialog.onValueChange({}, dialog.value);

  expect(props.onChange).toHaveBeenCalledWith(value);
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

it.each(['onDismiss', 'onError'])('closes without a value after %s', name => {
  const { props, dialog } = openDialog('date', '2027-01-13');

  dialog[name]();

  expect(props.onChange).not.toHaveBeenCalled();
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

it('does not reopen the dialog when its parent renders', () => {
  const { props, view } = openDialog('date', '2027-01-13');

  view.rerender(<DialogDateTimePicker {...props} onChange={() => {}} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
