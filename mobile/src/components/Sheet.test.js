import { render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import '../i18n';
import { Sheet } from './Sheet';
import { showToast, useToastStore } from './toast';

afterEach(() => jest.restoreAllMocks());

it('appears when isOpen becomes true', () => {
  render(<Sheet isOpen={false} title="Match play" />);

  screen.rerender(<Sheet isOpen title="Match play" />);

  expect(screen.getByRole('heading', { name: 'Match play' })).toBeOnTheScreen();
});

it('disappears when isOpen becomes false', () => {
  render(<Sheet isOpen title="Match play" />);

  screen.rerender(<Sheet isOpen={false} title="Match play" />);

  expect(screen.queryByText('Match play')).toBeNull();
});

it.each([
  ['passes touches to its controls while it is open', true, false],
  ['captures touches while it is closing', false, true],
])('%s', (_title, isOpen, expectedCapture) => {
  render(<Sheet isOpen title="Match play" />);
  const { onStartShouldSetResponderCapture } = screen.getByTestId('sheet').props;

  screen.rerender(<Sheet isOpen={isOpen} title="Match play" />);

  expect(onStartShouldSetResponderCapture()).toBe(expectedCapture);
});

it('consumes the Android back button to close', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(<Sheet isOpen title="Match play" onClose={onClose} />);
  const [, handleBackPress] = addListenerSpy.mock.lastCall;

  const isConsumed = handleBackPress();

  expect(isConsumed).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('hides an earlier toast when it opens', () => {
  showToast({ message: 'Absence reported' });

  render(<Sheet isOpen title="Match play" />);

  expect(useToastStore.getState().toast).toBeNull();
});
