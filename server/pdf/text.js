// pdfkit wraps text in one font only. Emoji and some scripts need others, so lines are measured and wrapped here.
// A `canvas` is `{ doc, loadFont, t, locale }`, and a `style` is a member of TEXT_STYLES.

import { LineBreaker } from 'linebreak';
import { isRightToLeft, splitGraphemes, splitRuns } from './fonts.js';

// Half of Inter's capital height, as a share of the font size.
const BASELINE_OFFSET_RATIO = 0.364;
const ALIGNMENT_RATIOS = { left: 0, center: 0.5, right: 1 };
// No line holds a longer word, and segmenting one takes quadratic time.
const WORD_CHUNK_PATTERN = /.{1,200}/gsu;

function listMeasuredRuns({ doc, loadFont }, text, style) {
  return splitRuns(text, style.font, loadFont).map((run) => ({
    ...run,
    width: doc.font(run.font, style.size).widthOfString(run.text),
  }));
}

export function measureWidth(canvas, text, style) {
  return listMeasuredRuns(canvas, text, style).reduce((sum, run) => sum + run.width, 0);
}

/** Splits `paragraph` wherever a line may end. */
function splitWords(paragraph) {
  const breaker = new LineBreaker(paragraph);
  const words = [];
  let startIndex = 0;
  for (let lineBreak = breaker.nextBreak(); lineBreak; lineBreak = breaker.nextBreak()) {
    words.push(paragraph.slice(startIndex, lineBreak.position));
    startIndex = lineBreak.position;
  }
  return words.flatMap((word) => word.match(WORD_CHUNK_PATTERN) ?? []);
}

function wrapParagraph(canvas, paragraph, { style, width }) {
  const measureText = (text) => measureWidth(canvas, text, style);
  const words = splitWords(paragraph).flatMap((word) =>
    measureText(word) > width ? splitGraphemes(word) : word,
  );
  const lines = [''];
  let lineWidth = 0;
  for (const word of words) {
    const wordWidth = measureText(word);
    if (lineWidth + wordWidth > width) {
      lines.push('');
      lineWidth = 0;
    }
    lines[lines.length - 1] += word;
    lineWidth += wordWidth;
  }
  return lines.map((line) => line.trimEnd());
}

/** Returns the lines of `text` for a column of `width`. Consecutive blank lines count as one. */
export function wrapText(canvas, text, options) {
  const paragraphs = text
    .normalize()
    .trim()
    .split(/\r\n?|[\n\u2028\u2029]/)
    .map((paragraph) => paragraph.replaceAll('\t', ' ').trimEnd());
  return paragraphs
    .filter((paragraph, index) => paragraph || paragraphs[index - 1])
    .flatMap((paragraph) => wrapParagraph(canvas, paragraph, options));
}

/** Draws one line whose top is at `y`. `align` says which of its points is at `x`. */
export function drawLine(canvas, text, { x, y, style, color = style.color, align = 'left' }) {
  const baselineY = y + style.lineHeight / 2 + style.size * BASELINE_OFFSET_RATIO;
  let runX = x - measureWidth(canvas, text, style) * ALIGNMENT_RATIOS[align];
  for (const run of listMeasuredRuns(canvas, text, style)) {
    // Without `features`, pdfkit lays out each word alone, and orders the words from left to right.
    const features = isRightToLeft(run.text) ? [] : undefined;
    canvas.doc
      .font(run.font, style.size)
      .fillColor(color)
      .text(run.text, runX, baselineY, { baseline: 'alphabetic', lineBreak: false, features });
    runX += run.width;
  }
}

export function drawLines(canvas, lines, { y, ...options }) {
  for (const [index, line] of lines.entries()) {
    drawLine(canvas, line, { ...options, y: y + index * options.style.lineHeight });
  }
}
