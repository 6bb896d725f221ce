import { readFile, writeFile } from 'node:fs/promises';
import { assertWithinFileLimits, createDamagedFileError } from './refusals.js';

export async function copyPdf({ sourcePath, sourceSizeBytes, contentPath }) {
  assertWithinFileLimits({ kind: 'pdf', size_bytes: sourceSizeBytes });
  const content = await readFile(sourcePath);
  // A linearised or edited PDF has several markers, and some scanners pad the last one.
  if (content.lastIndexOf('%%EOF') <= content.lastIndexOf('endobj')) {
    throw createDamagedFileError('no %%EOF marker follows the last object');
  }
  await writeFile(contentPath, content);
  return { kind: 'pdf', mime: 'application/pdf' };
}
