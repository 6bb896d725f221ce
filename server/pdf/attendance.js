import { MARK_STATUSES } from '@tamis/domain';
import { addBlock, addEmptySection, addHeading } from './layout.js';
import { drawLine, measureWidth } from './text.js';
import { COLORS, FRAME, TEXT_STYLES } from './theme.js';

const BLOCK_HEIGHT = 32;
const BAR_HEIGHT = 9;
const SEGMENT_GAP = 2;
const LEGEND_STYLE = { ...TEXT_STYLES.label, font: 'regular' };

const STATUS_COLORS = {
  present: COLORS.success,
  late: COLORS.warning,
  absent: COLORS.danger,
  excused: COLORS.primary,
};

function drawBar({ doc }, segments, y) {
  const totalCount = segments.reduce((sum, { count }) => sum + count, 0);
  doc.save();
  doc.roundedRect(FRAME.left, y, FRAME.width, BAR_HEIGHT, BAR_HEIGHT / 2).clip();
  let x = FRAME.left;
  for (const { status, count } of segments) {
    const width = (count / totalCount) * (FRAME.width + SEGMENT_GAP);
    doc.rect(x, y, width - SEGMENT_GAP, BAR_HEIGHT).fill(STATUS_COLORS[status]);
    x += width;
  }
  doc.restore();
}

function drawLegend(canvas, segments, y) {
  let x = FRAME.left;
  for (const { status, count } of segments) {
    const label = canvas.t(`reviewPdf.attendance.${status}`, { count });
    canvas.doc.circle(x + 3.5, y + LEGEND_STYLE.lineHeight / 2, 3.5).fill(STATUS_COLORS[status]);
    drawLine(canvas, label, { x: x + 12, y, style: LEGEND_STYLE });
    x += measureWidth(canvas, label, LEGEND_STYLE) + 30;
  }
}

export function addAttendance(canvas, { attendance_counts }) {
  const title = canvas.t('reviewPdf.attendance.title');
  const statuses = MARK_STATUSES.filter((status) => attendance_counts[status]);
  if (statuses.length === 0) {
    addEmptySection(canvas, title, canvas.t('reviewPdf.attendance.empty'));
    return;
  }
  const segments = statuses.map((status) => ({ status, count: attendance_counts[status] }));
  addHeading(canvas, title, BLOCK_HEIGHT);
  addBlock(canvas, BLOCK_HEIGHT, (top) => {
    drawBar(canvas, segments, top + 1);
    drawLegend(canvas, segments, top + BLOCK_HEIGHT - LEGEND_STYLE.lineHeight);
  });
}
