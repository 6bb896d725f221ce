import { createContext, useContext } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { typography, useTheme } from '../theme';
import { FittedText, needsFitting } from './FittedText';

const COLOR_NAMES = { default: 'text', secondary: 'textSecondary' };

// As in the platforms' own type scales, large styles grow less with the system text size.
const MAX_FONT_SCALES = { display: 1.2, title: 1.3, subtitle: 1.4, heading: 1.6, badge: 1.5, micro: 1.4 };
const DEFAULT_MAX_FONT_SCALE = 2;

/** Limits the font scale of every Text in an area that cannot scroll. */
export const MaxFontScaleContext = createContext(DEFAULT_MAX_FONT_SCALE);

/** Returns the largest font scale that a Text of `variant` takes here. */
function useMaxFontScale(variant) {
  const areaMaxFontScale = useContext(MaxFontScaleContext);
  return Math.min(MAX_FONT_SCALES[variant] ?? areaMaxFontScale, areaMaxFontScale);
}

// A phone scales the font but not lineHeight: a frame rounded just under it would get the minimum font size.
function omitLineHeight({ lineHeight, ...fontStyle }) {
  return fontStyle;
}

/**
 * `variant` is a key of `typography`. `tone` is `default`, `secondary` or the name of a theme colour
 * (`link`, `danger`, `onHero`…). `isTabular` gives digits equal widths, for times and scores.
 */
export function Text({ variant = 'body', tone = 'default', isTabular, isCentered, style, ...textProps }) {
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale(variant);
  const color = colors[COLOR_NAMES[tone] ?? tone];
  const isFitted = !textProps.adjustsFontSizeToFit && needsFitting(textProps.children);
  const Component = isFitted ? FittedText : NativeText;

  return (
    <Component
      maxFontSizeMultiplier={maxFontScale}
      style={[
        textProps.adjustsFontSizeToFit ? omitLineHeight(typography[variant]) : typography[variant],
        { color },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
