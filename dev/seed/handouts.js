import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

const MARGIN = 56;

/** Returns a PDF with one page per entry of `pages`, which maps a heading to its numbered steps. */
export function createHandout(title, pages) {
  const pdf = new PDFDocument({ size: 'A4', margin: MARGIN, autoFirstPage: false });
  for (const [heading, steps] of Object.entries(pages)) {
    pdf.addPage().rect(0, 0, pdf.page.width, 150).fill('#14307F');
    pdf.circle(pdf.page.width - 80, 75, 26).fill('#DFF24B');
    pdf.font('Helvetica-Bold').fontSize(30).fillColor('white').text(title, MARGIN, 62);
    pdf.fontSize(24).fillColor('#14307F').text(heading, MARGIN, 200).moveDown();
    pdf.font('Helvetica').fontSize(19).fillColor('#111827');
    steps.forEach((step, index) => pdf.text(`${index + 1}.  ${step}`).moveDown());
  }
  pdf.end();
  return buffer(pdf);
}

/** Returns a PNG of a clay court with the targets and ball paths of a cross-court drill. */
export function createDrillDiagram() {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="900" height="1350" viewBox="0 0 60 90">
      <rect width="60" height="90" fill="#B9592E"/>
      <path d="M12 6h36v78H12zM16.5 6v78M43.5 6v78M16.5 24h27M16.5 66h27M30 24v42"
        fill="none" stroke="#FBEFE6" stroke-width="0.4"/>
      <path d="M9 45h42" stroke="#1F2937" stroke-width="0.9" stroke-linecap="round"/>
      <g fill="#FFFFFF" fill-opacity="0.3"><circle cx="21" cy="12" r="4"/><circle cx="39" cy="12" r="4"/></g>
      <g fill="none" stroke="#DFF24B" stroke-width="0.7" stroke-linecap="round">
        <path d="M40 81Q27 48 21 12"/><path d="M40 81Q42 48 39 12" stroke-dasharray="1.2 1.8"/>
      </g>
      <g fill="#DFF24B"><circle cx="21" cy="12" r="1.3"/><circle cx="39" cy="12" r="1.3"/></g>
      <circle cx="40" cy="81" r="2.4" fill="#2563EB" stroke="#FFFFFF" stroke-width="0.6"/>
    </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
