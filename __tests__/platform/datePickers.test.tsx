import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from '@/platform/phone/AndroidDatePicker';
import { IosDatePicker } from '@/platform/phone/IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: pickerProps => <View testID="calendar" {...pickerProps} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

const props = {
  title: 'Birthday',
  initialDate: '1990-01-01',
  minimumDate: '1900-01-01',
  maximumDate: '2026-06-15',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};
const SELECTED_TIME = new Date(1955, 2, 1, 23, 30);

beforeEach(() => jest.clearAllMocks());

describe('AndroidDatePicker', () => {
  function openPicker() {
    render(<AndroidDatePicker {...props} />);
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  it('allows and confirms a date before 1970', () => {
    const dialog = openPicker();
    dialog.onValueChange({}, SELECTED_TIME);
    expect(dialog.minimumDate.getFullYear()).toBe(1900);
    expect(props.onConfirm).toHaveBeenCalledWith('1955-03-01');
  });

  it('calls the latest callback without reopening the dialog', () => {
    const dialog = openPicker();
    const onCancel = jest.fn();
    screen.rerender(<AndroidDatePicker {...props} onCancel={onCancel} />);
    dialog.onDismiss();
    expect(onCancel).toHaveBeenCalled();
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    openPicker();
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('IosDatePicker', () => {
  beforeEach(() => {
    render(<IosDatePicker {...props} />);
    fireEvent(screen.getByTestId('calendar'), 'valueChange', {}, SELECTED_TIME);
  });

  it('confirms the selection on Done', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(props.onConfirm.mock.calls).toEqual([['1955-03-01']]);
  });

  it('discards the selection on Cancel', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    expect(props.onCancel).toHaveBeenCalled();
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
