import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { hideToast, setToastOffsets, showToast } from './toast';
import { ToastHost } from './ToastHost';

beforeEach(() => {
  hideToast();
  render(<ToastHost />);
});

it('hides a toast after 4 seconds', () => {
  act(() => showToast({ message: 'Saved' }));

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByText('Saved')).toBeNull();
});

it('gives a replacing toast its full duration', () => {
  act(() => showToast({ message: 'Saved' }));
  act(() => jest.advanceTimersByTime(3000));

  act(() => showToast({ message: 'Sent' }));
  act(() => jest.advanceTimersByTime(3000));

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

it('runs the action of a toast', () => {
  const onAction = jest.fn();
  act(() => showToast({ message: 'Absence reported', actionLabel: 'Undo', onAction }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onAction).toHaveBeenCalledTimes(1);
});

it.each([
  ['a footer, which rises with it', { footerHeight: 80 }, 80],
  ['a tab bar, which it covers', { tabBarHeight: 54, footerHeight: 0 }, 0],
])('stays above the keyboard on a screen with %s', (_title, offsets, expectedDistance) => {
  act(() => setToastOffsets(offsets));

  const { style, offset } = screen.getByTestId('toast-host').props;

  expect(StyleSheet.flatten(style).bottom - offset.opened).toBe(expectedDistance);
});
