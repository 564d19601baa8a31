import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidPickerDialog } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const buildDialog = (onChange = jest.fn()) => (
  <AndroidPickerDialog mode="date" value="2027-01-10" onChange={onChange} onCancel={jest.fn()} />
);

beforeEach(() => jest.clearAllMocks());

test('a render of the form does not reopen the dialog', () => {
  render(buildDialog());

  screen.rerender(buildDialog());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('the picked date goes to the latest handler as wall-clock text', () => {
  const onChange = jest.fn();
  render(buildDialog());
  screen.rerender(buildDialog(onChange));

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2027, 1, 3));

  expect(onChange).toHaveBeenCalledWith('2027-02-03');
});
