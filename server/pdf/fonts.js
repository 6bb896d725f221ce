import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as createFont } from 'fontkit';

const require = createRequire(import.meta.url);

const EMOJI_FONT = '@expo-google-fonts/noto-emoji/500Medium/NotoEmoji_500Medium.ttf';

// DejaVu has Arabic, Hebrew, Armenian and Georgian; Noto Sans SC has Chinese and Japanese.
const REGULAR_FALLBACK_FONTS = [
  EMOJI_FONT,
  'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
  '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
  '@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf',
];
const BOLD_FALLBACK_FONTS = [
  EMOJI_FONT,
  'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf',
  '@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf',
  '@expo-google-fonts/noto-sans-kr/700Bold/NotoSansKR_700Bold.ttf',
];

const FONT_STACKS = {
  regular: ['@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf', ...REGULAR_FALLBACK_FONTS],
  semiBold: ['@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf', ...BOLD_FALLBACK_FONTS],
  extraBold: ['@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf', ...BOLD_FALLBACK_FONTS],
};

const MISSING_GLYPH = '□';
// Variation selectors and direction marks have no glyph. U+200D stays, because it joins emoji.
const INVISIBLE_CHARACTER_PATTERN = /(?!\u200d)\p{Default_Ignorable_Code_Point}/gu;
const RIGHT_TO_LEFT_WORD = String.raw`[\p{scx=Arabic}\p{scx=Hebrew}]+`;
const RIGHT_TO_LEFT_PHRASE_PATTERN = new RegExp(`(${RIGHT_TO_LEFT_WORD}(?:[ -]${RIGHT_TO_LEFT_WORD})*)`, 'u');

const segmenter = new Intl.Segmenter();

/**
 * Returns the `loadFont(specifier)` of one document. Fonts cannot be shared: fontkit caches the parts of an
 * accented glyph without their code points, which would corrupt the text that the next document exposes.
 */
export function createFontLoader() {
  const fontsBySpecifier = {};
  return function loadFont(specifier) {
    fontsBySpecifier[specifier] ??= createFont(readFileSync(require.resolve(specifier)));
    return fontsBySpecifier[specifier];
  };
}

export function splitGraphemes(text) {
  return Array.from(segmenter.segment(text), ({ segment }) => segment);
}

/** Splits `text` into graphemes, except that a right-to-left phrase stays whole, to be reversed as one. */
function splitClusters(text) {
  return text
    .split(RIGHT_TO_LEFT_PHRASE_PATTERN)
    .flatMap((part) => (isRightToLeft(part) ? part : splitGraphemes(part)));
}

export function isRightToLeft(text) {
  return RIGHT_TO_LEFT_PHRASE_PATTERN.test(text);
}

function canDraw(font, text) {
  return [...text].every((character) => font.hasGlyphForCodePoint(character.codePointAt(0)));
}

/** Splits `text` into `{ font, text }` runs, each in the first font of the stack that has its glyphs. */
export function splitRuns(text, stackName, loadFont) {
  const specifiers = FONT_STACKS[stackName];
  const runs = [];
  for (const cluster of splitClusters(text.replace(INVISIBLE_CHARACTER_PATTERN, ''))) {
    const specifier = specifiers.find((candidate) => canDraw(loadFont(candidate), cluster));
    const run = specifier
      ? { font: loadFont(specifier), text: cluster }
      : { font: loadFont(specifiers[0]), text: MISSING_GLYPH };
    if (runs.at(-1)?.font === run.font) {
      runs.at(-1).text += run.text;
    } else {
      runs.push(run);
    }
  }
  return runs;
}
