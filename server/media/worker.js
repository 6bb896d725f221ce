import { Console } from 'node:console';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { fileTypeFromFile } from 'file-type';
import { HttpError } from '../utils/errors.js';
import { convertHeicImage, convertImage } from './images.js';
import { copyPdf } from './pdf.js';
import { remuxMp4, remuxWebm } from './recordings.js';
import { createDamagedFileError, createUnsupportedFileError } from './refusals.js';

// libheif prints its errors with console.log, and stdout must hold only the server's JSON log.
globalThis.console = new Console(process.stderr);

// Keyed by the extension that file-type derives from the content.
const CONVERTERS = {
  jpg: convertImage,
  png: convertImage,
  apng: convertImage,
  webp: convertImage,
  avif: convertImage,
  gif: convertImage,
  heic: convertHeicImage,
  mp4: remuxMp4,
  mov: remuxMp4,
  m4v: remuxMp4,
  m4a: remuxMp4,
  '3gp': remuxMp4,
  webm: remuxWebm,
  pdf: copyPdf,
};

async function convertByContent(sourcePath, outputDirectory) {
  const fileType = await fileTypeFromFile(sourcePath);
  const convert = CONVERTERS[fileType?.ext];
  if (!convert) {
    throw createUnsupportedFileError(`its type is ${fileType?.mime ?? 'unknown'}`);
  }
  const contentPath = path.join(outputDirectory, 'content');
  const properties = await convert({
    sourcePath,
    sourceSizeBytes: (await stat(sourcePath)).size,
    contentPath,
    thumbnailPath: path.join(outputDirectory, 'thumbnail'),
  });
  return { has_thumbnail: false, ...properties, size_bytes: (await stat(contentPath)).size };
}

/** Returns a failure instead of throwing it, because an Error loses its properties between threads. */
export default async function runConversion({ sourcePath, outputDirectory }) {
  try {
    return { properties: await convertByContent(sourcePath, outputDirectory) };
  } catch (error) {
    // A failed system call is the server's fault. The decoders' own errors are about the content.
    const failure =
      error instanceof HttpError || error.syscall ? error : createDamagedFileError(error.message);
    return { failure: { ...failure, message: failure.message } };
  }
}
