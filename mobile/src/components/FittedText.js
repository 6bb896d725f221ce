import { Children, isValidElement, useState } from 'react';
import { Text as NativeText, StyleSheet, useWindowDimensions } from 'react-native';

const MIN_FONT_SIZE_RATIO = 2 / 3;
const MIN_SCALED_FONT_SIZE = 11;

// About ten letters. A narrower word fits any line, which then needs no measuring.
const MIN_LONG_WORD_WIDTH_EM = 6;

// A paragraph, such as a message with a URL, keeps its size.
const MAX_WORD_COUNT = 20;

// U+200B is the zero-width space that `formatEmail` inserts.
const LINE_BREAK_PATTERN = /[ \n\u200B/-]/;

/** Approximates the advance widths of Inter's bold weights. The regular weight is 5% narrower. */
function getCharacterWidthEm(character) {
  if (/[fijlrtI'’.,]/.test(character)) return 0.35;
  if (/[mwMW]/.test(character)) return 0.92;
  return character === character.toLowerCase() ? 0.61 : 0.73;
}

function getWordWidthEm(word) {
  return [...word].reduce((widthEm, character) => widthEm + getCharacterWidthEm(character), 0);
}

function listWords(children) {
  return Children.toArray(children).flatMap((child) =>
    isValidElement(child) ? listWords(child.props.children) : String(child).split(LINE_BREAK_PATTERN),
  );
}

function isLongWord(word) {
  // No character is wider than 1 em, so the length rules out most words without measuring them.
  return word.length > MIN_LONG_WORD_WIDTH_EM && getWordWidthEm(word) >= MIN_LONG_WORD_WIDTH_EM;
}

export function needsFitting(children) {
  const words = listWords(children);
  return words.length <= MAX_WORD_COUNT && words.some(isLongWord);
}

/**
 * Renders a Text that has a long word, in a smaller font if that keeps the word on one line.
 * `adjustsFontSizeToFit` cannot do this: it considers that a text with a broken word fits.
 */
export function FittedText({ style, ...textProps }) {
  const fontScale = Math.min(useWindowDimensions().fontScale, textProps.maxFontSizeMultiplier);
  const [lineWidth, setLineWidth] = useState(Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const wordWidthEm = Math.max(...listWords(textProps.children).map(getWordWidthEm));
  const fittedFontSize = Math.floor(lineWidth / wordWidthEm / fontScale);
  const minFontSize = Math.max(fontSize * MIN_FONT_SIZE_RATIO, MIN_SCALED_FONT_SIZE / fontScale);
  const isShrunk = fittedFontSize >= minFontSize && fittedFontSize < fontSize;
  const shrunkStyle = isShrunk && {
    fontSize: fittedFontSize,
    lineHeight: Math.ceil((lineHeight * fittedFontSize) / fontSize),
  };

  // A wrapped text takes all the available width. A single line may be only as wide as its content, so it
  // gives no limit: a text that took its own shrunk width for one would shrink again.
  function handleLayout({ nativeEvent: { layout } }) {
    if (isShrunk) {
      setLineWidth(Math.max(lineWidth, layout.width));
      return;
    }
    const lineCount = Math.round(layout.height / (lineHeight * fontScale));
    setLineWidth(lineCount > 1 ? layout.width : Infinity);
  }

  return <NativeText style={[style, shrunkStyle]} onLayout={handleLayout} {...textProps} />;
}
