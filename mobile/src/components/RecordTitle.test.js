import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { RecordTitle } from './RecordTitle';

it.each([
  ['Léa Martin', 22],
  ['Marie-Charlotte de La Rochefoucauld', 18],
])('writes %s at %d points', (name, expectedFontSize) => {
  render(<RecordTitle>{name}</RecordTitle>);

  expect(screen.getByText(name)).toHaveStyle({ fontSize: expectedFontSize });
});

describe('with a long word', () => {
  const NAME = 'Léa Razafindrakotomanana';

  function setTitleWidth(width) {
    fireEvent(screen.getByText(NAME), 'layout', { nativeEvent: { layout: { width } } });
  }

  it.each([
    ['keeps its size where the word fits', 288, 1, 22],
    ['shrinks to keep the word whole', 204, 1, 17],
    ['allows for the system font scale', 288, 1.2, 20],
    ['keeps its size where the word would need a much smaller one', 150, 1, 22],
  ])('%s', (_description, width, fontScale, expectedFontSize) => {
    Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale } });
    render(<RecordTitle>{NAME}</RecordTitle>);

    setTitleWidth(width);

    expect(screen.getByText(NAME)).toHaveStyle({ fontSize: expectedFontSize });
  });

  it('shrinks when a recycled row leaves it less room', () => {
    Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale: 1 } });
    render(<RecordTitle>{NAME}</RecordTitle>);
    setTitleWidth(288);

    setTitleWidth(204);

    expect(screen.getByText(NAME)).toHaveStyle({ fontSize: 17, lineHeight: 22 });
  });
});
