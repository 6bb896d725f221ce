import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Resolves to the text of each page of the PDF `content`, with single spaces between words. */
export async function readPdfPages(content) {
  const pdf = await getDocument({ data: new Uint8Array(content), verbosity: VerbosityLevel.ERRORS }).promise;
  const pageTexts = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    const text = items.map((item) => item.str).join(' ');
    pageTexts.push(text.replace(/\s+/g, ' '));
  }
  await pdf.destroy();
  return pageTexts;
}
