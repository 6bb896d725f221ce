import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

/** Adds pdf.js to the preview's static files. It is built for browsers, and slow for Metro to transform. */
export function copyPdfLibrary() {
  for (const fileName of ['pdf.min.mjs', 'pdf.worker.min.mjs']) {
    cpSync(
      require.resolve(`pdfjs-dist/legacy/build/${fileName}`),
      path.join(import.meta.dirname, 'preview/public', fileName),
    );
  }
}
