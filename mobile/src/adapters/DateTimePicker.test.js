import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../i18n';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date(2027, 0, 13);
const PICKED_DATE = new Date(2027, 0, 20);

const nativePicker = Platform.select({
  android: {
    getProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
    confirmDate: (date) => nativePicker.getProps().onValueChange({}, date),
    cancelPicker: () => nativePicker.getProps().onDismiss(),
  },
  ios: {
    getProps: () => NativeDateTimePicker.mock.lastCall[0],
    confirmDate(date) {
      act(() => nativePicker.getProps().onValueChange({}, date));
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    },
    cancelPicker: () => fireEvent.press(screen.getByRole('button', { name: 'Close' })),
  },
});

it('opens the native picker on the value, with its bounds', () => {
  render(<DateTimePicker mode="date" value={INITIAL_DATE} maximumDate={PICKED_DATE} />);

  expect(nativePicker.getProps()).toMatchObject({
    mode: 'date',
    value: INITIAL_DATE,
    maximumDate: PICKED_DATE,
  });
});

it('confirms the picked date once', () => {
  const onConfirm = jest.fn();
  render(<DateTimePicker mode="date" value={INITIAL_DATE} onConfirm={onConfirm} />);

  nativePicker.confirmDate(PICKED_DATE);

  expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
});

it('reports a cancellation', () => {
  const onCancel = jest.fn();
  render(<DateTimePicker mode="time" value={INITIAL_DATE} onCancel={onCancel} />);

  nativePicker.cancelPicker();

  expect(onCancel).toHaveBeenCalledTimes(1);
});
