import { buffer } from 'node:stream/consumers';
import { formatQuarter } from '@tamis/domain';
import PDFDocument from 'pdfkit';
import { getTranslator } from '../i18n/index.js';
import { addAssessment } from './assessment.js';
import { addAttendance } from './attendance.js';
import { createFontLoader } from './fonts.js';
import { addHero } from './hero.js';
import { addKeyFigures } from './keyFigures.js';
import { addObjectives } from './objectives.js';
import { addRankingChart } from './rankingChart.js';
import { addResults } from './results.js';
import { drawLine, drawLines, wrapText } from './text.js';
import { FRAME, TEXT_STYLES } from './theme.js';

const FOOTER_Y = FRAME.bottom + 18;
const PAGE_NUMBER_WIDTH = 90;

function drawFooters(canvas, { player_name, quarter }) {
  const { doc, t, locale } = canvas;
  const style = TEXT_STYLES.caption;
  const subject = `${player_name} · ${formatQuarter(quarter, locale)}`;
  const subjectLines = wrapText(canvas, subject, { style, width: FRAME.width - PAGE_NUMBER_WIDTH });
  const pageCount = doc.bufferedPageRange().count;

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const pageLabel = t('reviewPdf.page', { pageNumber: pageIndex + 1, pageCount });
    doc.switchToPage(pageIndex);
    drawLines(canvas, subjectLines, { x: FRAME.left, y: FOOTER_Y, style });
    drawLine(canvas, pageLabel, { x: FRAME.right, y: FOOTER_Y, align: 'right', style });
  }
}

/**
 * Resolves to the bytes of the PDF. `review` is a result of `getQuarterRecords`, with the `quarter`, the
 * assessment's `content`, the `locale`, the `date` of signature and the document's `title`.
 */
export default function renderReview(review) {
  const { title, author_name, locale } = review;
  const doc = new PDFDocument({
    size: 'A4',
    margin: 0,
    font: null,
    bufferPages: true,
    lang: locale,
    displayTitle: true,
    info: { Title: title, Author: author_name, Creator: 'Tamis' },
  });
  const canvas = { doc, loadFont: createFontLoader(), t: getTranslator(locale), locale };

  doc.y = FRAME.top;
  addHero(canvas, review);
  addKeyFigures(canvas, review);
  addAssessment(canvas, review);
  addObjectives(canvas, review);
  addAttendance(canvas, review);
  addRankingChart(canvas, review);
  addResults(canvas, review);
  drawFooters(canvas, review);
  doc.end();
  return buffer(doc);
}
