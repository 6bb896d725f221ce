import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { typography } from '../theme';
import { Text, useMaxFontScale } from './Text';

const MIN_FONT_SIZE_RATIO = 0.75;

// About ten letters. A narrower word fits any title, which then needs no measuring.
const MIN_LONG_WORD_WIDTH_EM = 6;

/** Approximates the advance widths of Inter's bold weights. */
function getCharacterWidthEm(character) {
  if (/[fijlrtI'’.,]/.test(character)) return 0.35;
  if (/[mwMW]/.test(character)) return 0.92;
  return character === character.toLowerCase() ? 0.61 : 0.73;
}

function getWordWidthEm(word) {
  return [...word].reduce((widthEm, character) => widthEm + getCharacterWidthEm(character), 0);
}

/**
 * A Text whose font shrinks if that keeps its longest word on one line. `adjustsFontSizeToFit` cannot do this:
 * it considers that a text with a broken word fits. Its width must come from its parent, not from its content.
 */
export function FittedText({ variant, style, children, ...textProps }) {
  const { fontScale } = useWindowDimensions();
  const maxFontScale = useMaxFontScale(variant);
  const [lineWidth, setLineWidth] = useState(0);
  const words = typeof children === 'string' ? children.split(/[ \n-]/) : [];
  const wordWidthEm = Math.max(0, ...words.map(getWordWidthEm));
  const hasLongWord = wordWidthEm >= MIN_LONG_WORD_WIDTH_EM;
  const fontSize = Math.floor(lineWidth / wordWidthEm / Math.min(fontScale, maxFontScale));
  const fontSizeRatio = fontSize / typography[variant].fontSize;
  const lineHeight = Math.ceil(typography[variant].lineHeight * fontSizeRatio);
  const isShrunk = hasLongWord && fontSizeRatio < 1 && fontSizeRatio >= MIN_FONT_SIZE_RATIO;

  function handleLayout({ nativeEvent: { layout } }) {
    setLineWidth(layout.width);
  }

  return (
    <Text
      // A mounted Text that gains onLayout reports nothing until its layout changes.
      key={String(hasLongWord)}
      variant={variant}
      style={[style, isShrunk && { fontSize, lineHeight }]}
      onLayout={hasLongWord ? handleLayout : undefined}
      {...textProps}
    >
      {children}
    </Text>
  );
}
