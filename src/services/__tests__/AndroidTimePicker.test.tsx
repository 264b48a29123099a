import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidTimePicker } from '../AndroidTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = { time: '18:05', colorScheme: 'dark', onChange: jest.fn(), onClose: jest.fn() } as const;

function openDialog() {
  render(<AndroidTimePicker {...props} />);
  const [dialog] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
  return dialog;
}

test('opens a time dialog at the given time', () => {
  const { mode, value } = openDialog();

  expect([mode, value.getHours(), value.getMinutes()]).toEqual(['time', 18, 5]);
});

test('confirming reports the time and closes', () => {
  const date = new Date(2025, 0, 15, 7, 30);

  openDialog().onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date);

  expect(props.onChange).toHaveBeenCalledWith('07:30');
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

test('dismissing closes without reporting a time', () => {
  openDialog().onDismiss?.();

  expect(props.onChange).not.toHaveBeenCalled();
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

test('a prop change does not reopen the dialog', () => {
  openDialog();

  screen.rerender(<AndroidTimePicker {...props} time="07:30" onChange={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('unmounting dismisses the dialog', () => {
  openDialog();

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
