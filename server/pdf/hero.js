import { formatQuarter } from '@tamis/domain';
import { addBlock } from './layout.js';
import { drawLine, drawLines, measureWidth, wrapText } from './text.js';
import { COLORS, FRAME, TEXT_STYLES } from './theme.js';

const PADDING = 22;
const BADGE_HEIGHT = 20;
const TEXT_WIDTH = FRAME.width - 2 * PADDING;
const SUBTITLE_STYLE = { ...TEXT_STYLES.bodyStrong, size: 13, lineHeight: 24, color: COLORS.surface };

// A court of 78 × 36 feet seen from above, and the strings of the logo in a 64 × 64 box.
const COURT_PATH = 'M0 0H78V36H0Z M0 4.5H78 M0 31.5H78 M18 4.5V31.5 M60 4.5V31.5 M18 18H60 M39 0V36';
const STRINGS_PATH = 'M-10 -24V24 M0 -27V27 M10 -24V24 M-17 -15H17 M-20 -5H20 M-20 5H20 M-17 15H17';

function drawBackground(doc, top, height) {
  const gradient = doc.linearGradient(FRAME.left, top, FRAME.right, top + height);
  gradient.stop(0, COLORS.heroStart).stop(1, COLORS.primary);
  doc.save().roundedRect(FRAME.left, top, FRAME.width, height, 18).clip();
  doc.rect(FRAME.left, top, FRAME.width, height).fill(gradient);
  doc
    .translate(FRAME.right - 140, top + height + 25)
    .scale(3.4)
    .rotate(-66);
  doc.path(COURT_PATH).lineWidth(0.5).strokeOpacity(0.16).stroke(COLORS.surface);
  doc.restore();
}

function drawLogo(doc, x, y, size) {
  doc
    .save()
    .translate(x, y)
    .scale(size / 64);
  doc.circle(49, 49, 10.5).fill(COLORS.accent);
  doc.rect(0, 0, 64, 64).circle(49, 49, 13).clip('even-odd');
  doc.translate(29, 31).rotate(32);
  doc.path(STRINGS_PATH).lineWidth(1.5).stroke(COLORS.surface);
  doc.ellipse(0, 0, 21, 27).lineWidth(4).stroke(COLORS.surface);
  doc.restore();
}

function drawTopRow(canvas, y) {
  const { doc, t } = canvas;
  const label = t('reviewPdf.title');
  const badgeStyle = { ...TEXT_STYLES.label, lineHeight: BADGE_HEIGHT, color: COLORS.onAccent };
  const left = FRAME.left + PADDING;
  const badgeWidth = measureWidth(canvas, label, badgeStyle) + BADGE_HEIGHT;
  doc.roundedRect(left, y, badgeWidth, BADGE_HEIGHT, BADGE_HEIGHT / 2).fill(COLORS.accent);
  drawLine(canvas, label, { x: left + BADGE_HEIGHT / 2, y, style: badgeStyle });

  const brandStyle = { ...TEXT_STYLES.heading, color: COLORS.surface };
  const brandX = FRAME.right - PADDING - measureWidth(canvas, 'Tamis', brandStyle);
  drawLogo(doc, brandX - 29, y - 2, 24);
  drawLine(canvas, 'Tamis', { x: brandX, y, style: brandStyle });
}

export function addHero(canvas, { player_name, organisation_name, quarter }) {
  const paragraphs = [
    [player_name, { ...TEXT_STYLES.title, color: COLORS.surface }],
    [formatQuarter(quarter, canvas.locale), SUBTITLE_STYLE],
    [organisation_name, { ...TEXT_STYLES.body, color: COLORS.tint }],
  ].map(([text, style]) => {
    const lines = wrapText(canvas, text, { style, width: TEXT_WIDTH });
    return { lines, style, height: lines.length * style.lineHeight };
  });
  const textOffset = PADDING + BADGE_HEIGHT + 14;
  const heroHeight = paragraphs.reduce((sum, { height }) => sum + height, textOffset + PADDING - 3);

  addBlock(canvas, heroHeight, (top) => {
    drawBackground(canvas.doc, top, heroHeight);
    drawTopRow(canvas, top + PADDING);
    let y = top + textOffset;
    for (const { lines, style, height } of paragraphs) {
      drawLines(canvas, lines, { x: FRAME.left + PADDING, y, style });
      y += height;
    }
  });
}
