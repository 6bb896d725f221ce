import { downloadFile } from '@tamis/dev/testing/fileFixtures.js';
import { createImageSample, readSample } from '@tamis/dev/testing/sampleFiles.js';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { setUpFileServer, uploadAndDownload } from '../support/files.js';

const server = setUpFileServer();

/** A phone's portrait photo: stored on its side with a location. Upright, its top half is white. */
async function createRotatedPhoto(format = 'jpeg') {
  const leftHalf = sharp({ create: { width: 60, height: 80, channels: 3, background: 'white' } });
  const content = await leftHalf
    .extend({ right: 60, background: 'black' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 50/1 49/1' } })
    .toFormat(format)
    .toBuffer();
  return { file_name: `IMG_0042.${format}`, mime: `image/${format}`, content };
}

async function createTransparentImage(format) {
  const image = sharp({ create: { width: 20, height: 10, channels: 4, background: '#00000000' } });
  return {
    file_name: `logo.${format}`,
    mime: `image/${format}`,
    content: await image.toFormat(format).toBuffer(),
  };
}

async function isTopRightPixelWhite(content) {
  const { data, info } = await sharp(content).greyscale().raw().toBuffer({ resolveWithObject: true });
  return data[info.width - 1] > 240;
}

describe.each(['url', 'thumbnail_url'])("the image at a photo's %s", (field) => {
  it('is upright', async () => {
    const file = await uploadAndDownload(server, await createRotatedPhoto());

    const { content } = await downloadFile(file[field]);

    expect(await sharp(content).metadata()).toMatchObject({ width: 80, height: 120 });
    expect(await isTopRightPixelWhite(content)).toBe(true);
  });

  it.each([
    ['JPEG', createRotatedPhoto],
    ['PNG', () => createRotatedPhoto('png')],
    ['HEIC', () => readSample('photo-gps.heic')],
  ])('has none of the EXIF data of a %s file', async (_format, createSample) => {
    const sample = await createSample();
    const file = await uploadAndDownload(server, sample);

    const { content } = await downloadFile(file[field]);

    expect(await sharp(sample.content).metadata()).toHaveProperty('exif');
    expect(await sharp(content).metadata()).not.toHaveProperty('exif');
  });
});

describe('an image', () => {
  it('is described by its upright size and its stored length', async () => {
    const file = await uploadAndDownload(server, await createRotatedPhoto());

    expect(file).toMatchObject({ kind: 'image', width: 80, height: 120, size_bytes: file.content.length });
  });

  it('has a thumbnail of at most 800 pixels a side', async () => {
    const file = await uploadAndDownload(server, await createImageSample({ width: 1200, height: 1600 }));

    const { content } = await downloadFile(file.thumbnail_url);

    expect(await sharp(content).metadata()).toMatchObject({ format: 'jpeg', width: 600, height: 800 });
  });

  it('is converted from HEIC to JPEG', async () => {
    const file = await uploadAndDownload(server, readSample('photo-gps.heic'));

    expect(file).toMatchObject({ mime: 'image/jpeg', file_name: 'photo-gps.jpg', width: 96, height: 64 });
    expect(await sharp(file.content).stats()).toMatchObject({ dominant: { r: 248, g: 8, b: 8 } });
  });

  it('keeps the colours of a Display P3 HEIC file', async () => {
    const file = await uploadAndDownload(server, readSample('display-p3.heic'));

    const [red] = await sharp(file.content).raw().toBuffer();

    // Within 5 levels. Without the profile, the value is 186.
    expect(red).toBeCloseTo(200, -1);
  });

  it.each([
    { width: 5000, height: 5000, expectedSize: { width: 4000, height: 4000 } },
    { width: 200, height: 9000, expectedSize: { width: 200, height: 9000 } },
  ])('of $width x $height pixels is stored with at most 16 megapixels', async ({ expectedSize, ...size }) => {
    const file = await uploadAndDownload(server, await createImageSample(size));

    expect(file).toMatchObject(expectedSize);
  });

  it.each(['webp', 'avif', 'gif'])('is converted from %s to JPEG, on white', async (format) => {
    const file = await uploadAndDownload(server, await createTransparentImage(format));

    expect(file).toMatchObject({ mime: 'image/jpeg', file_name: 'logo.jpg' });
    expect(await isTopRightPixelWhite(file.content)).toBe(true);
  });

  it('stays a PNG', async () => {
    const file = await uploadAndDownload(server, await createTransparentImage('png'));

    expect(await sharp(file.content).metadata()).toMatchObject({ format: 'png', hasAlpha: true });
  });

  it('is recognised under the name and type of a PDF', async () => {
    const sample = { ...(await createImageSample()), file_name: 'scan.pdf', mime: 'application/pdf' };

    expect(await uploadAndDownload(server, sample)).toMatchObject({ kind: 'image', file_name: 'scan.jpg' });
  });
});
