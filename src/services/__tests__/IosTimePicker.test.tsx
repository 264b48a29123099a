import { fireEvent, render, screen } from '@testing-library/react-native';

import { IosTimePicker } from '../IosTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const onChange = jest.fn();

beforeEach(() => {
  render(<IosTimePicker time="18:05" colorScheme="dark" onChange={onChange} onClose={jest.fn()} />);
});

test('renders a time spinner in the given color scheme', () => {
  expect(screen.root.props).toMatchObject({ mode: 'time', display: 'spinner', themeVariant: 'dark' });
});

test('selects the given time', () => {
  const { value } = screen.root.props;

  expect([value.getHours(), value.getMinutes()]).toEqual([18, 5]);
});

test('reports a changed time as "HH:mm"', () => {
  fireEvent(screen.root, 'valueChange', {}, new Date(2025, 0, 15, 0, 5));

  expect(onChange).toHaveBeenCalledWith('00:05');
});
