import { buffer } from 'node:stream/consumers';
import { DateTime } from 'luxon';
import PDFDocument from 'pdfkit';

const MARGIN = 72;
const INK_COLOR = '#111827';
const ACCENT_COLOR = '#14307F';

function formatFrenchDate(date) {
  return DateTime.fromISO(date, { locale: 'fr' }).toLocaleString(DateTime.DATE_FULL);
}

function drawSignature(pdf) {
  pdf.save().translate(400, pdf.y + 40);
  pdf.path('M0 10 C20 -40 35 -30 15 15 S45 -25 50 0 S65 -15 72 0 S100 -5 122 -12').stroke(ACCENT_COLOR);
  pdf.restore();
}

/** Resolves to a one-page, signed letter in French, as a PDF buffer. */
export function renderMedicalPaper({ author, profession, title, paragraphs, date }) {
  const pdf = new PDFDocument({ size: 'A4', margin: MARGIN });
  pdf.font('Helvetica-Bold').fontSize(18).fillColor(ACCENT_COLOR).text(author);
  pdf.font('Helvetica').fontSize(13).text(profession).moveDown();
  pdf
    .moveTo(MARGIN, pdf.y)
    .lineTo(pdf.page.width - MARGIN, pdf.y)
    .stroke(ACCENT_COLOR);
  pdf.moveDown(4).font('Helvetica-Bold').fontSize(24).fillColor(INK_COLOR).text(title, { align: 'center' });
  pdf.font('Helvetica').fontSize(15).moveDown(2.5);
  pdf.text(paragraphs.join('\n\n'), { lineGap: 6 });
  pdf.moveDown(3).text(`Fait le ${formatFrenchDate(date)}`, { align: 'right' });
  drawSignature(pdf);
  pdf.end();
  return buffer(pdf);
}
