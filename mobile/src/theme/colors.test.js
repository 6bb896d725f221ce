import { RANKINGS_BY_SERIES } from '@tamis/domain';
import { DARK_COLORS, LIGHT_COLORS } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const BACKGROUND_NAMES_BY_TEXT_NAME = {
  text: ['background', 'surface', 'surfaceRaised', 'muted', 'tint'],
  textSecondary: ['background', 'surface', 'muted', 'tint'],
  link: ['background', 'surface', 'muted'],
  success: ['background', 'surface'],
  warning: ['background', 'surface'],
  danger: ['background', 'surface'],
  accent: ['inverse'],
  heroStart: ['onHero'],
  onInverse: ['inverse'],
  onPrimary: ['primary', 'successFill', 'warningFill', 'dangerFill'],
  onHero: ['heroStart', 'heroEnd'],
  onHeroSecondary: ['heroStart', 'heroEnd'],
};

/** Returns the WCAG relative luminance of `hexColor`. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast({ foreground, background }) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < MIN_CONTRAST_RATIO;
}

it('defines the same colours in both schemes', () => {
  expect(Object.keys(DARK_COLORS)).toEqual(Object.keys(LIGHT_COLORS));
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s scheme has a contrast of at least 4.5:1', (_scheme, colors) => {
  it('for text on each of its backgrounds', () => {
    const pairs = Object.entries(BACKGROUND_NAMES_BY_TEXT_NAME).flatMap(([textName, backgroundNames]) =>
      backgroundNames.map((name) => ({ foreground: colors[textName], background: colors[name] })),
    );

    expect(pairs.filter(hasLowContrast)).toEqual([]);
  });

  it('for every tone', () => {
    expect(Object.values(colors.tones).filter(hasLowContrast)).toEqual([]);
  });

  it('for the label of every shape', () => {
    const pairs = Object.values(colors.shapes).map((background) => ({
      foreground: colors.backdrop,
      background,
    }));

    expect(pairs.filter(hasLowContrast)).toEqual([]);
  });

  it('for every avatar', () => {
    expect(colors.avatars.filter(hasLowContrast)).toEqual([]);
  });
});

it('has a colour for each colour level', () => {
  expect(Object.keys(LIGHT_COLORS.levels)).toEqual(RANKINGS_BY_SERIES.colours);
});
