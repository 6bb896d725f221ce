import { readFile, writeFile } from 'node:fs/promises';
import { MAX_IMAGE_PIXEL_COUNT } from '@tamis/domain';
import sharp from 'sharp';
import { HttpError } from '../utils/errors.js';
import { assertCompleteBoxes } from './mp4Boxes.js';
import { assertWithinFileLimits } from './refusals.js';

const THUMBNAIL_SIZE_PX = 800;
const THUMBNAIL_QUALITY = 75;
const PHOTO_QUALITY = 85;

// No image is converted twice, so the cache would only hold memory.
sharp.cache(false);

function readSource({ sourcePath, sourceSizeBytes }) {
  assertWithinFileLimits({ kind: 'image', size_bytes: sourceSizeBytes });
  return readFile(sourcePath);
}

function assertWithinPixelLimit({ width, height }) {
  if (width * height > MAX_IMAGE_PIXEL_COUNT) {
    throw new HttpError(
      413,
      'IMAGE_RESOLUTION_TOO_HIGH',
      `The image has ${width} x ${height} pixels; the limit is ${MAX_IMAGE_PIXEL_COUNT}`,
    );
  }
}

function encodeJpeg(image, quality) {
  return image.flatten({ background: 'white' }).jpeg({ quality });
}

// sharp writes no metadata unless it is asked to.
async function writeVariants(image, format, { contentPath, thumbnailPath }) {
  const encoder = format === 'png' ? image.png() : encodeJpeg(image, PHOTO_QUALITY);
  const { data: content, info } = await encoder.toBuffer({ resolveWithObject: true });
  const resizedImage = sharp(content).resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX, {
    fit: 'inside',
    withoutEnlargement: true,
  });
  // sharp's own toFile would report a full disk without its error code.
  await writeFile(contentPath, content);
  await writeFile(thumbnailPath, await encodeJpeg(resizedImage, THUMBNAIL_QUALITY).toBuffer());
  const { width, height } = info;
  return { kind: 'image', mime: `image/${format}`, width, height, has_thumbnail: true };
}

export async function convertImage(conversion) {
  // The default failOn also refuses the harmless warnings that some phones' JPEG files cause.
  const image = sharp(await readSource(conversion), { failOn: 'error', limitInputPixels: false });
  const metadata = await image.metadata();
  assertWithinPixelLimit(metadata);
  return writeVariants(image.autoOrient(), metadata.format === 'png' ? 'png' : 'jpeg', conversion);
}

/** sharp's prebuilt binaries have no HEVC decoder. libheif applies the rotation while it decodes. */
export async function convertHeicImage(conversion) {
  await assertCompleteBoxes(conversion);
  // Loaded on demand: it compiles WebAssembly, and the app converts most photos before it sends them.
  const { default: decodeHeic } = await import('heic-decode');
  const images = await decodeHeic.all({ buffer: await readSource(conversion) });
  try {
    assertWithinPixelLimit(images[0]);
    const { data, width, height } = await images[0].decode();
    return await writeVariants(sharp(data, { raw: { width, height, channels: 4 } }), 'jpeg', conversion);
  } finally {
    images.dispose();
  }
}
