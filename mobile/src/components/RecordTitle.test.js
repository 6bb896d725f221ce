import { render, screen } from '@testing-library/react-native';
import { RecordTitle } from './RecordTitle';

it.each([
  ['Léa Martin', 22],
  ['Marie-Charlotte de La Rochefoucauld', 18],
])('writes %s at %d points', (name, expectedFontSize) => {
  render(<RecordTitle>{name}</RecordTitle>);

  expect(screen.getByText(name)).toHaveStyle({ fontSize: expectedFontSize });
});
