import { ASSESSMENT_AREAS, ASSESSMENT_LABELS, ASSESSMENT_LEVELS, getLevelFieldName } from '@tamis/domain';
import { formatDate } from '../i18n/index.js';
import { addBlock, addGap, addHeading, addText, drawRule, ensureSpace } from './layout.js';
import { drawLine } from './text.js';
import { COLORS, FRAME, TEXT_STYLES } from './theme.js';

const AREA_GAP = 11;
const AREA_HEADER_HEIGHT = 29;
const METER_STEP_WIDTH = 21;
const METER_STEP_GAP = 3;

function drawLevelMeter(canvas, level, y) {
  const left = FRAME.right - ASSESSMENT_LEVELS.length * METER_STEP_WIDTH + METER_STEP_GAP;
  for (const [index, stepLevel] of ASSESSMENT_LEVELS.entries()) {
    canvas.doc
      .roundedRect(left + index * METER_STEP_WIDTH, y + 4, METER_STEP_WIDTH - METER_STEP_GAP, 6, 3)
      .fill(stepLevel <= level ? COLORS.primary : COLORS.border);
  }
  const label = ASSESSMENT_LABELS[canvas.locale].levels[level];
  drawLine(canvas, label, { x: left - 9, y, align: 'right', style: TEXT_STYLES.label, color: COLORS.link });
}

function addArea(canvas, { title, text, level }) {
  addGap(canvas, AREA_GAP);
  ensureSpace(canvas, AREA_HEADER_HEIGHT + 2 * TEXT_STYLES.body.lineHeight);
  addBlock(canvas, AREA_HEADER_HEIGHT, (top) => {
    drawRule(canvas, top);
    drawLine(canvas, title, { x: FRAME.left, y: top + 10, style: TEXT_STYLES.bodyStrong });
    if (level) {
      drawLevelMeter(canvas, level, top + 12);
    }
  });
  addText(canvas, text);
}

function addSignature(canvas, { author_name, date }) {
  const { label, caption } = TEXT_STYLES;
  addGap(canvas, AREA_GAP);
  ensureSpace(canvas, label.lineHeight + caption.lineHeight);
  addText(canvas, author_name, label);
  addText(canvas, formatDate(date, 'd MMMM y', canvas.locale), caption);
}

/** Adds the coach's text. A section that was left blank is not printed. */
export function addAssessment(canvas, review) {
  const { content } = review;
  const labels = ASSESSMENT_LABELS[canvas.locale];

  addHeading(canvas, labels.summary);
  addText(canvas, content.summary);
  for (const area of ASSESSMENT_AREAS) {
    const level = content[getLevelFieldName(area)];
    if (level || content[area].trim()) {
      addArea(canvas, { title: labels[area], text: content[area], level });
    }
  }
  if (content.next_steps.trim()) {
    addHeading(canvas, labels.next_steps);
    addText(canvas, content.next_steps);
  }
  addSignature(canvas, review);
}
