import { render, screen } from '@testing-library/react-native';
import { Text } from './Text';

it('has the line height of its variant', () => {
  render(<Text variant="caption">Present</Text>);

  expect(screen.getByText('Present')).toHaveStyle({ fontSize: 13, lineHeight: 18 });
});

it('has no line height when its font size adjusts to fit', () => {
  render(
    <Text variant="caption" adjustsFontSizeToFit>
      Present
    </Text>,
  );

  expect(screen.getByText('Present')).toHaveStyle({ fontSize: 13, lineHeight: undefined });
});
