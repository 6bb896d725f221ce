import { addBlock, addEmptySection, addHeading, drawRule } from './layout.js';
import { drawLine, drawLines, wrapText } from './text.js';
import { COLORS, FRAME, TEXT_STYLES } from './theme.js';

const MARK_RADIUS = 7.5;
const TEXT_INDENT = 25;
const STATUS_WIDTH = 85;
const ROW_PADDING = 7;

function drawMark(doc, centerY, isAchieved) {
  doc.save().translate(FRAME.left + MARK_RADIUS, centerY);
  if (isAchieved) {
    doc.circle(0, 0, MARK_RADIUS).fill(COLORS.success);
    doc.lineWidth(1.6).lineCap('round').lineJoin('round');
    doc.path('M-3.2 0.2L-1 2.4L3.3 -2.2').stroke(COLORS.surface);
  } else {
    doc.lineWidth(1.2);
    doc.circle(0, 0, MARK_RADIUS - 0.6).stroke(COLORS.borderStrong);
  }
  doc.restore();
}

function drawRow(canvas, { lines, isAchieved }, y) {
  drawMark(canvas.doc, y + TEXT_STYLES.body.lineHeight / 2, isAchieved);
  drawLines(canvas, lines, { x: FRAME.left + TEXT_INDENT, y, style: TEXT_STYLES.body });
  drawLine(
    canvas,
    canvas.t(isAchieved ? 'reviewPdf.objectives.achieved' : 'reviewPdf.objectives.unfinished'),
    {
      x: FRAME.right,
      y: y + 1.5,
      align: 'right',
      style: TEXT_STYLES.label,
      color: isAchieved ? COLORS.success : COLORS.textSecondary,
    },
  );
}

export function addObjectives(canvas, { objective }) {
  const title = canvas.t('reviewPdf.objectives.title');
  if (!objective) {
    addEmptySection(canvas, title, canvas.t('reviewPdf.objectives.empty'));
    return;
  }
  const rows = objective.items.map((item) => {
    const lines = wrapText(canvas, item, {
      style: TEXT_STYLES.body,
      width: FRAME.width - TEXT_INDENT - STATUS_WIDTH,
    });
    const height = lines.length * TEXT_STYLES.body.lineHeight + 2 * ROW_PADDING;
    return { lines, height, isAchieved: objective.achieved_items.includes(item) };
  });

  addHeading(
    canvas,
    title,
    rows.reduce((sum, row) => sum + row.height, 0),
  );
  for (const row of rows) {
    addBlock(canvas, row.height, (top) => {
      drawRule(canvas, top);
      drawRow(canvas, row, top + ROW_PADDING);
    });
  }
}
