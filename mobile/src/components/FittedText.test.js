import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { StrongText } from './StrongText';
import { Text } from './Text';

const NAME = 'Léa Razafindrakotomanana';
const WRAPPED_HEIGHT = 100;

function renderText(element, fontScale = 1) {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale } });
  render(element);
}

function setLayout(width, height = WRAPPED_HEIGHT) {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width, height } } });
}

it.each([
  ['keeps its size where its longest word fits', 'subtitle', 288, 1, 22],
  ['shrinks to keep its longest word whole', 'subtitle', 204, 1, 17],
  ['allows for the system font scale', 'body', 190, 1.5, 10],
  ['allows for the font scale limit of its variant', 'subtitle', 288, 2, 17],
  ['keeps its size rather than shrink by more than a third', 'subtitle', 170, 1, 22],
  ['keeps its size rather than shrink under 11 points', 'caption', 125, 1, 13],
])('%s', (_description, variant, width, fontScale, expectedFontSize) => {
  renderText(<Text variant={variant}>{NAME}</Text>, fontScale);

  setLayout(width);

  expect(screen.root).toHaveStyle({ fontSize: expectedFontSize });
});

it('keeps the size of a paragraph', () => {
  renderText(<Text variant="subtitle">{`${'Well played today. '.repeat(7)}${NAME}`}</Text>);

  setLayout(204);

  expect(screen.root).toHaveStyle({ fontSize: 22 });
});

it('shrinks when a recycled row leaves it less width', () => {
  renderText(<Text variant="subtitle">{NAME}</Text>);
  setLayout(288);

  setLayout(204);

  expect(screen.root).toHaveStyle({ fontSize: 17, lineHeight: 22 });
});

it('keeps its size on a single line that is as wide as its content', () => {
  renderText(<Text>Perfectionnement</Text>);

  setLayout(124, 21);

  expect(screen.root).toHaveStyle({ fontSize: 15 });
});

it('does not shrink again when it becomes a single, narrower line', () => {
  renderText(<Text variant="subtitle">Razafindrakotomanana</Text>);
  setLayout(204);

  setLayout(190, 22);

  expect(screen.root).toHaveStyle({ fontSize: 17 });
});

it('regains its size when its single line widens', () => {
  renderText(<Text variant="subtitle">{NAME}</Text>);
  setLayout(204);

  setLayout(400, 22);

  expect(screen.root).toHaveStyle({ fontSize: 22 });
});

it('shrinks for a long word in a nested span', () => {
  renderText(
    <Text>
      <StrongText>{NAME}</StrongText> left
    </Text>,
  );

  setLayout(160);

  expect(screen.root).toHaveStyle({ fontSize: 13 });
});

it.each([
  ['a URL, which wraps at its slashes', 'https://example.org/echauffement'],
  ['an e-mail address, which wraps at its zero-width space', 'thomas.martin\u200B@example.org'],
])('keeps its size for %s', (_description, text) => {
  renderText(<Text>{text}</Text>);

  setLayout(220);

  expect(screen.root).toHaveStyle({ fontSize: 15 });
});

it('does not measure a text of short words', () => {
  renderText(<Text>Léa Martin</Text>);

  expect(screen.root).not.toHaveProp('onLayout');
});
