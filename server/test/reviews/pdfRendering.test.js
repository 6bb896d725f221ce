import { readPdfPages } from '@tamis/dev/testing/pdfText.js';
import { EMPTY_ASSESSMENT_CONTENT } from '@tamis/domain';
import { describe, expect, it } from 'vitest';
import { renderReviewPdf } from '../../pdf/index.js';

const REVIEW = {
  title: 'Quarterly review',
  player_name: 'Léa Martin',
  organisation_name: 'TC des Tilleuls',
  author_name: 'Julien Roche',
  locale: 'en',
  quarter: '2025-Q4',
  date: '2026-01-08',
  content: { ...EMPTY_ASSESSMENT_CONTENT, summary: 'Good.' },
  objective: null,
  attendance_counts: { present: 0, late: 0, absent: 0, excused: 0 },
  ranking_entries: [],
  results: [],
};

async function readFirstPage(player_name) {
  const [pageText] = await readPdfPages(await renderReviewPdf({ ...REVIEW, player_name }));
  return pageText;
}

describe('renderReviewPdf', () => {
  it.each(['Мария Иванова', 'נועה כהן', 'Անի Պետրոսյան', '王小明', 'さくら', '김민준'])(
    'prints the name %s',
    async (name) => {
      expect(await readFirstPage(name)).toContain(name);
    },
  );

  it('prints an Arabic name from right to left', async () => {
    expect(await readFirstPage('محمد بن يوسف')).toContain('محمد بن يوسف');
  });

  it('prints a box for a character that no font has', async () => {
    expect(await readFirstPage('Léa 𓀀')).toContain('Léa □');
  });

  it('answers 503 while one PDF is rendering and four are queued', async () => {
    const outcomes = await Promise.allSettled(Array.from({ length: 6 }, () => renderReviewPdf(REVIEW)));

    expect(outcomes.map(({ reason }) => reason?.status ?? 200)).toEqual([200, 200, 200, 200, 200, 503]);
  });
});
