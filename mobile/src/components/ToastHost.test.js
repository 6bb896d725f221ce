import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { hideToast, showToast } from './toast';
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
