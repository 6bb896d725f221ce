import { addQuarters, formatRanking, getQuarterRange, getRankingChartScale } from '@tamis/domain';
import { formatDate } from '../i18n/index.js';
import { addBlock, addEmptySection, addHeading, drawRule } from './layout.js';
import { drawLine } from './text.js';
import { COLORS, FRAME, TEXT_STYLES } from './theme.js';

const CHARTED_QUARTER_COUNT = 4;
const CHART_HEIGHT = 140;
const PLOT = { left: FRAME.left + 42, width: FRAME.width - 56, top: 8, height: 108 };
const TICK_TEMPLATES = { day: 'd MMM', month: 'MMM', year: 'y' };

/**
 * Returns the entries of the year that ends with `quarter`, after the one held when that year began. The
 * last ranking extends to the end of the quarter, or to the `date` of signature if that is earlier.
 */
function listChartedEntries({ ranking_entries: entries, quarter, date }) {
  const { start_date } = getQuarterRange(addQuarters(quarter, 1 - CHARTED_QUARTER_COUNT));
  const [endDate] = [getQuarterRange(quarter).end_date, date].sort();
  const heldIndex = entries.findLastIndex((entry) => entry.date <= start_date);
  const yearEntries = entries.slice(Math.max(heldIndex, 0));
  const lastEntry = entries.at(-1);
  return lastEntry.date < endDate ? [...yearEntries, { ...lastEntry, date: endDate }] : yearEntries;
}

function drawCurve(doc, positions, plotBottom) {
  const [firstX] = positions[0];
  const [lastX, lastY] = positions.at(-1);
  doc.save();
  doc.polygon([firstX, plotBottom], ...positions, [lastX, plotBottom]);
  doc.fillOpacity(0.09).fill(COLORS.primary).fillOpacity(1);
  doc.lineWidth(2).lineCap('round').lineJoin('round');
  doc.path(`M${positions.join('L')}`).stroke(COLORS.link);
  doc.circle(lastX, lastY, 4.2).fillAndStroke(COLORS.accent, COLORS.link);
  doc.restore();
}

function drawChart(canvas, { points, rankingTicks, dateTicks }, top) {
  const { doc, locale } = canvas;
  const style = TEXT_STYLES.caption;
  const toPageX = (x) => PLOT.left + x * PLOT.width;
  const toPageY = (y) => top + PLOT.top + (1 - y) * PLOT.height;

  for (const { ranking, y } of rankingTicks) {
    drawRule(canvas, toPageY(y), PLOT.left);
    drawLine(canvas, formatRanking(ranking, locale), {
      x: FRAME.left,
      y: toPageY(y) - style.lineHeight / 2,
      style,
    });
  }
  for (const { date, unit, x } of dateTicks) {
    const label = formatDate(date, TICK_TEMPLATES[unit], locale);
    drawLine(canvas, label, { x: toPageX(x), y: toPageY(0) + 9, align: 'center', style });
  }
  const positions = points.map(({ x, y }) => [toPageX(x), toPageY(y)]);
  drawCurve(doc, positions, toPageY(0));
}

export function addRankingChart(canvas, review) {
  const title = canvas.t('reviewPdf.ranking.title');
  if (review.ranking_entries.length === 0) {
    addEmptySection(canvas, title, canvas.t('reviewPdf.ranking.empty'));
    return;
  }
  const scale = getRankingChartScale(listChartedEntries(review), { maxDateTickCount: 13 });
  addHeading(canvas, title, CHART_HEIGHT);
  addBlock(canvas, CHART_HEIGHT, (top) => drawChart(canvas, scale, top));
}
