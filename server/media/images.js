import { readFile, writeFile } from 'node:fs/promises';
import { MAX_IMAGE_PIXEL_COUNT } from '@tamis/domain';
import sharp from 'sharp';
import { HttpError } from '../utils/errors.js';
import { embedIccProfile } from './iccProfile.js';
import { assertCompleteBoxes } from './mp4Boxes.js';
import { assertWithinFileLimits } from './refusals.js';

const THUMBNAIL_SIZE_PX = 800;
const THUMBNAIL_QUALITY = 75;
const PHOTO_QUALITY = 85;
const INTERMEDIATE_QUALITY = 98;

// Bounds the memory of the conversion, and of the phones that display the photo. A limit per side would
// make a long scan illegible.
const MAX_STORED_PIXEL_COUNT = 16_000_000;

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

function limitResolution(image, { width, height }) {
  const scale = Math.sqrt(MAX_STORED_PIXEL_COUNT / (width * height));
  return scale < 1 ? image.resize({ width: Math.ceil(width * scale) }) : image;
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

async function convertEncodedImage(content, conversion) {
  // The default failOn also refuses the harmless warnings that some phones' JPEG files cause.
  const image = sharp(content, { failOn: 'error', limitInputPixels: false });
  const metadata = await image.metadata();
  assertWithinPixelLimit(metadata);
  const uprightImage = limitResolution(image.autoOrient(), metadata.autoOrient);
  return writeVariants(uprightImage, metadata.format === 'png' ? 'png' : 'jpeg', conversion);
}

export async function convertImage(conversion) {
  return convertEncodedImage(await readSource(conversion), conversion);
}

/** sharp's prebuilt binaries have no HEVC decoder. libheif applies the rotation while it decodes. */
async function transcodeHeicToJpeg(content) {
  // Loaded on demand: it compiles WebAssembly, and the app converts most photos before it sends them.
  const { default: decodeHeic } = await import('heic-decode');
  const images = await decodeHeic.all({ buffer: content });
  try {
    assertWithinPixelLimit(images[0]);
    const { data, width, height } = await images[0].decode();
    const image = limitResolution(sharp(data, { raw: { width, height, channels: 4 } }), { width, height });
    return await encodeJpeg(image, INTERMEDIATE_QUALITY).toBuffer();
  } finally {
    images.dispose();
  }
}

export async function convertHeicImage(conversion) {
  await assertCompleteBoxes(conversion);
  const content = await readSource(conversion);
  const jpeg = await transcodeHeicToJpeg(content);
  // libheif ignores the profile. Read as sRGB, the Display P3 colours of an iPhone's photo are desaturated.
  const { icc } = await sharp(content).metadata();
  return convertEncodedImage(icc ? embedIccProfile(jpeg, icc) : jpeg, conversion);
}
