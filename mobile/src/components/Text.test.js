import { render, screen } from '@testing-library/react-native';
import { MaxFontScaleContext, Text } from './Text';

it('has the line height of its variant', () => {
  render(<Text variant="caption">Present</Text>);

  expect(screen.getByText('Present')).toHaveStyle({ fontSize: 13, lineHeight: 18 });
});

it.each([
  ['body', 1.3],
  ['display', 1.2],
])('limits the font scale of %s text to %d in an area whose limit is 1.3', (variant, expectedScale) => {
  render(
    <MaxFontScaleContext value={1.3}>
      <Text variant={variant}>Present</Text>
    </MaxFontScaleContext>,
  );

  expect(screen.getByText('Present')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});

it('has no line height when its font size adjusts to fit', () => {
  render(
    <Text variant="caption" adjustsFontSizeToFit>
      Present
    </Text>,
  );

  expect(screen.getByText('Present')).toHaveStyle({ fontSize: 13, lineHeight: undefined });
});
