import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

// A sample is `{ file_name, mime, content }`, which `uploadFile` and the server's `storeFile` both take.

const MEDIA_TYPES = {
  '.heic': 'image/heic',
  '.m4a': 'audio/mp4',
  '.mov': 'video/quicktime',
  '.mp4': 'video/mp4',
  '.webm': 'video/webm',
};

const INDEX_BIT_COUNT = 6;
const INDEX_ROW_RATIO = 0.25;

/** Loads one of the files that media/README.md describes. */
export function readSample(fileName) {
  return {
    file_name: fileName,
    mime: MEDIA_TYPES[path.extname(fileName)],
    content: readFileSync(path.join(import.meta.dirname, 'media', fileName)),
  };
}

/** Decodes the row of black and white cells in `picture`, a whole upright frame of an `indexed-` clip. */
export async function readFrameIndex(picture) {
  const { data, info } = await sharp(picture).greyscale().raw().toBuffer({ resolveWithObject: true });
  const rowOffset = Math.round(info.height * INDEX_ROW_RATIO) * info.width;
  let frameIndex = 0;
  for (let bitIndex = 0; bitIndex < INDEX_BIT_COUNT; bitIndex += 1) {
    const luminance = data[rowOffset + Math.round((info.width * (bitIndex + 0.5)) / INDEX_BIT_COUNT)];
    frameIndex += luminance > 127 ? 2 ** bitIndex : 0;
  }
  return frameIndex;
}

export async function createImageSample({ width = 120, height = 80, background = '#2563EB' } = {}) {
  const image = sharp({ create: { width, height, background, channels: 3 } });
  return { file_name: 'photo.jpg', mime: 'image/jpeg', content: await image.jpeg().toBuffer() };
}

/** `options` are those of pdfkit, such as `userPassword`. */
export async function createPdfSample(text = 'Certificat médical', options) {
  const pdf = new PDFDocument({ size: 'A4', ...options });
  pdf.fontSize(24).text(text).end();
  return { file_name: 'document.pdf', mime: 'application/pdf', content: await buffer(pdf) };
}
