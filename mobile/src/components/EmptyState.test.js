import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import { EmptyState } from './EmptyState';

function TestIcon() {
  return <View testID="icon" />;
}

it.each([
  ['has its illustration at the top of a small screen', 640, 1, 0, 1],
  ['omits its illustration under a tall header on a small screen', 640, 1, 280, 0],
  ['has its illustration under a tall header on a large screen', 844, 1, 280, 1],
  ['omits its illustration under a tall header with large text', 844, 1.5, 280, 0],
])('%s', (_description, height, fontScale, y, expectedIconCount) => {
  Dimensions.set({ window: { width: 360, height, scale: 2, fontScale } });
  render(<EmptyState icon={TestIcon} title="No sessions today" actionLabel="Plan" onAction={jest.fn()} />);

  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { y } } });

  expect(screen.queryAllByTestId('icon', { includeHiddenElements: true })).toHaveLength(expectedIconCount);
});

it('uses the height of a missing action for its illustration', () => {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale: 1 } });
  render(<EmptyState icon={TestIcon} title="No sessions today" />);

  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { y: 160 } } });

  expect(screen.getByTestId('icon', { includeHiddenElements: true })).toBeOnTheScreen();
});
