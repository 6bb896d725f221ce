import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as createFont } from 'fontkit';

const require = createRequire(import.meta.url);

const FONT_FILES = Object.entries({
  regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  semiBold: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  extraBold: '@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf',
  emoji: '@expo-google-fonts/noto-emoji/500Medium/NotoEmoji_500Medium.ttf',
}).map(([name, specifier]) => [name, readFileSync(require.resolve(specifier))]);

const MISSING_GLYPH = '□';
// Variation selectors and direction marks have no glyph. U+200D stays, because it joins emoji.
const INVISIBLE_CHARACTER_PATTERN = /(?!\u200d)\p{Default_Ignorable_Code_Point}/gu;

const segmenter = new Intl.Segmenter();

/**
 * Returns the fonts of one document, by name. They cannot be shared: fontkit caches the parts of an
 * accented glyph without their code points, which would corrupt the text that the next document exposes.
 */
export function loadFonts() {
  return Object.fromEntries(FONT_FILES.map(([name, bytes]) => [name, createFont(bytes)]));
}

export function splitGraphemes(text) {
  return Array.from(segmenter.segment(text), ({ segment }) => segment);
}

function canDraw(font, grapheme) {
  return [...grapheme].every((character) => font.hasGlyphForCodePoint(character.codePointAt(0)));
}

/** Splits `text` into `{ font, text }` runs, each in the first of `fonts` that has its glyphs. */
export function splitRuns(text, fonts) {
  const runs = [];
  for (const grapheme of splitGraphemes(text.replace(INVISIBLE_CHARACTER_PATTERN, ''))) {
    const matchingFont = fonts.find((font) => canDraw(font, grapheme));
    const run = matchingFont
      ? { font: matchingFont, text: grapheme }
      : { font: fonts[0], text: MISSING_GLYPH };
    if (runs.at(-1)?.font === run.font) {
      runs.at(-1).text += run.text;
    } else {
      runs.push(run);
    }
  }
  return runs;
}
