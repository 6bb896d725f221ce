import { formatDisplayScore, formatRanking, formatRound } from '@tamis/domain';
import { formatDate } from '../i18n/index.js';
import { addBlock, addEmptySection, addHeading, drawRule } from './layout.js';
import { drawLine, drawLines, measureWidth, wrapText } from './text.js';
import { COLORS, FRAME, TEXT_STYLES } from './theme.js';

const BADGE_SIZE = 22;
const TEXT_LEFT = FRAME.left + BADGE_SIZE + 11;
const ROW_PADDING = 5;
const SCORE_GAP = 16;

function layOutRow(canvas, { date, event_name, round, opponent_ranking, score, won }) {
  const { t, locale } = canvas;
  const { label, caption, bodyStrong } = TEXT_STYLES;
  const scoreText = formatDisplayScore(score, locale);
  const titleLines = wrapText(canvas, event_name ?? t('reviewPdf.results.unnamedEvent'), {
    style: label,
    width: FRAME.right - TEXT_LEFT - measureWidth(canvas, scoreText, bodyStrong) - SCORE_GAP,
  });
  const details = [
    formatDate(date, 'd MMMM', locale),
    round && formatRound(round, locale),
    opponent_ranking && t('reviewPdf.results.opponent', { ranking: formatRanking(opponent_ranking, locale) }),
  ];
  const height = titleLines.length * label.lineHeight + caption.lineHeight + 2 * ROW_PADDING;
  return { won, scoreText, titleLines, subtitle: details.filter(Boolean).join(' · '), height };
}

function drawOutcome(canvas, won, y) {
  const background = won ? COLORS.successBackground : COLORS.dangerBackground;
  canvas.doc.roundedRect(FRAME.left, y, BADGE_SIZE, BADGE_SIZE, 7).fill(background);
  drawLine(canvas, canvas.t(won ? 'reviewPdf.results.win' : 'reviewPdf.results.loss'), {
    x: FRAME.left + BADGE_SIZE / 2,
    y,
    align: 'center',
    style: { ...TEXT_STYLES.label, lineHeight: BADGE_SIZE },
    color: won ? COLORS.success : COLORS.danger,
  });
}

function drawRow(canvas, { won, scoreText, titleLines, subtitle, height }, top) {
  const { label, caption, bodyStrong } = TEXT_STYLES;
  const subtitleY = top + height - ROW_PADDING - caption.lineHeight;
  const scoreStyle = { ...bodyStrong, lineHeight: height };
  drawRule(canvas, top);
  drawOutcome(canvas, won, top + (height - BADGE_SIZE) / 2);
  drawLines(canvas, titleLines, { x: TEXT_LEFT, y: top + ROW_PADDING, style: label });
  drawLine(canvas, subtitle, { x: TEXT_LEFT, y: subtitleY, style: caption });
  drawLine(canvas, scoreText, { x: FRAME.right, y: top, align: 'right', style: scoreStyle });
}

export function addResults(canvas, { results }) {
  const title = canvas.t('reviewPdf.results.title');
  if (results.length === 0) {
    addEmptySection(canvas, title, canvas.t('reviewPdf.results.empty'));
    return;
  }
  const rows = results.map((result) => layOutRow(canvas, result));
  addHeading(canvas, title, rows[0].height);
  for (const row of rows) {
    addBlock(canvas, row.height, (top) => drawRow(canvas, row, top));
  }
}
