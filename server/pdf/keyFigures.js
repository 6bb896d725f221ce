import {
  formatRanking,
  getAttendanceRate,
  getQuarterRange,
  getRankingIndex,
  getWinRate,
} from '@tamis/domain';
import { addBlock, addGap } from './layout.js';
import { drawLine } from './text.js';
import { COLORS, FRAME, TEXT_STYLES } from './theme.js';

const TILE_GAP = 9;
const TILE_HEIGHT = 74;
const TILE_PADDING = 11;

// Each function returns a tile's `value` and `note`, or null without records.

function describeRanking({ t, locale }, { ranking_entries, quarter }) {
  const lastEntry = ranking_entries.at(-1);
  if (!lastEntry) {
    return null;
  }
  const { start_date } = getQuarterRange(quarter);
  const initialEntry = ranking_entries.findLast(({ date }) => date < start_date) ?? ranking_entries[0];
  const stepCount = getRankingIndex(lastEntry.ranking) - getRankingIndex(initialEntry.ranking);
  const noteKey = stepCount > 0 ? 'reviewPdf.ranking.up' : 'reviewPdf.ranking.down';
  return {
    value: formatRanking(lastEntry.ranking, locale),
    note: stepCount === 0 ? t('reviewPdf.ranking.steady') : t(noteKey, { count: Math.abs(stepCount) }),
  };
}

function describeAttendance({ t }, { attendance_counts }) {
  const rate = getAttendanceRate(attendance_counts);
  if (rate === null) {
    return null;
  }
  const { present, late, absent, excused } = attendance_counts;
  return {
    value: t('reviewPdf.percentage', { rate }),
    note: t('reviewPdf.attendance.note', { count: present + late, total: present + late + absent + excused }),
  };
}

function describeResults({ t }, { results }) {
  if (results.length === 0) {
    return null;
  }
  const wins = results.filter((result) => result.won).length;
  return {
    value: t('reviewPdf.percentage', { rate: getWinRate({ wins, losses: results.length - wins }) }),
    note: t('reviewPdf.results.note', { count: wins, total: results.length }),
  };
}

function describeObjectives({ t }, { objective }) {
  if (!objective) {
    return null;
  }
  const count = objective.achieved_items.length;
  return {
    value: t('reviewPdf.objectives.value', { count, total: objective.items.length }),
    note: t('reviewPdf.objectives.note', { count }),
  };
}

export function addKeyFigures(canvas, review) {
  const { doc, t } = canvas;
  const tiles = [
    { label: t('reviewPdf.ranking.title'), ...describeRanking(canvas, review) },
    { label: t('reviewPdf.results.winRate'), ...describeResults(canvas, review) },
    { label: t('reviewPdf.attendance.title'), ...describeAttendance(canvas, review) },
    { label: t('reviewPdf.objectives.title'), ...describeObjectives(canvas, review) },
  ];
  const tileWidth = (FRAME.width + TILE_GAP) / tiles.length - TILE_GAP;

  addGap(canvas, TILE_GAP);
  addBlock(canvas, TILE_HEIGHT, (top) => {
    for (const [index, { label, value, note = t('reviewPdf.noFigure') }] of tiles.entries()) {
      const left = FRAME.left + index * (tileWidth + TILE_GAP);
      const x = left + TILE_PADDING;
      const valueColor = value ? COLORS.text : COLORS.borderStrong;
      doc.roundedRect(left, top, tileWidth, TILE_HEIGHT, 13).fill(COLORS.background);
      drawLine(canvas, label, { x, y: top + 10, style: TEXT_STYLES.label, color: COLORS.link });
      drawLine(canvas, value ?? '—', { x, y: top + 24, style: TEXT_STYLES.figure, color: valueColor });
      drawLine(canvas, note, { x, y: top + 51, style: TEXT_STYLES.caption });
    }
  });
}
