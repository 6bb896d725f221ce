import { getData } from '@tamis/dev/testing/apiClient.js';
import { postUpload, sendFile, uploadPdf } from '@tamis/dev/testing/fileFixtures.js';
import { createImageSample, createPdfSample, readSample } from '@tamis/dev/testing/sampleFiles.js';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { attachFile, createUploader, setUpFileServer } from '../support/files.js';
import { queryAsOwner } from '../support/ownerQueries.js';

const server = setUpFileServer();

const LARGEST_VIDEO = { file_name: 'match.mp4', mime: 'video/mp4', size_bytes: 524_288_000 };
const SMALL_PDF = { file_name: 'plan.pdf', mime: 'application/pdf', size_bytes: 1000 };

async function sendSample(sample) {
  const { status, body } = await sendFile(await createUploader(server), sample);
  return { status, ...body };
}

function truncateSample(sample, removedByteCount) {
  return { ...sample, content: sample.content.subarray(0, -removedByteCount) };
}

function insertUploads(account, uploadCount) {
  return queryAsOwner(
    server,
    `INSERT INTO uploads (account_id, org_id, file_name, size_bytes, expires_at)
    SELECT $1, $2, 'plan.pdf', 1000, now() + interval '1 hour' FROM generate_series(1, $3)`,
    [account.id, account.org_id, uploadCount],
  );
}

describe('limits', () => {
  it.each([
    ['image/heic', 15_728_641, 'image', 15],
    ['application/pdf', 20_971_521, 'pdf', 20],
    ['video/quicktime', 524_288_001, 'video', 500],
    ['application/octet-stream', 5_000_000_000, 'video', 500],
  ])('refuse %s of %i bytes before any chunk', async (mime, size_bytes, kind, max_size_mb) => {
    const response = await postUpload(await createUploader(server), { file_name: 'file', mime, size_bytes });

    expect(response).toMatchObject({
      status: 413,
      body: {
        code: 'FILE_TOO_LARGE',
        message: expect.stringContaining(`${max_size_mb} MB`),
        details: { kind, max_size_mb },
      },
    });
  });

  it.each([
    ['image', 15, createImageSample],
    ['pdf', 20, createPdfSample],
    ['audio', 20, () => readSample('voice-gps.m4a')],
  ])(
    'follow the content when a file of kind %s is declared as a video',
    async (kind, max_size_mb, createSample) => {
      const sample = await createSample();
      const content = Buffer.concat([sample.content], max_size_mb * 1024 * 1024 + 1);

      expect(await sendSample({ file_name: 'clip.mp4', mime: 'video/mp4', content })).toMatchObject({
        status: 413,
        details: { kind, max_size_mb },
      });
    },
  );

  it.each([
    ['too-long.mp4', 'The file lasts 601 s; the limit for kind video is 600 s'],
    ['too-long.m4a', 'The file lasts 181 s; the limit for kind audio is 180 s'],
  ])('refuse %s', async (fileName, message) => {
    expect(await sendSample(readSample(fileName))).toMatchObject({
      status: 413,
      code: 'FILE_TOO_LONG',
      message,
    });
  });

  it('refuse a small file that declares 900 megapixels', async () => {
    const sample = await createImageSample();
    const frameHeaderIndex = sample.content.indexOf('ffc0', 'hex');
    sample.content.writeUInt16BE(30_000, frameHeaderIndex + 5);
    sample.content.writeUInt16BE(30_000, frameHeaderIndex + 7);

    expect(await sendSample(sample)).toMatchObject({ status: 413, code: 'IMAGE_RESOLUTION_TOO_HIGH' });
  });
});

describe('FILE_TYPE_UNSUPPORTED', () => {
  const UNSUPPORTED = { status: 422, code: 'FILE_TYPE_UNSUPPORTED' };

  it.each([
    ['HTML', 'certificat.pdf', 'application/pdf', '<!doctype html><p>%PDF-1.4 %%EOF</p>'],
    ['SVG', 'photo.png', 'image/png', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['one byte', 'clip.mp4', 'video/mp4', 'a'],
  ])('is the answer to %s named %s', async (_name, file_name, mime, text) => {
    expect(await sendSample({ file_name, mime, content: Buffer.from(text) })).toMatchObject(UNSUPPORTED);
  });

  it('is the answer to a video codec that iPhones do not play', async () => {
    expect(await sendSample(readSample('vp8.webm'))).toMatchObject(UNSUPPORTED);
  });
});

describe('FILE_DAMAGED', () => {
  const DAMAGED = { status: 422, code: 'FILE_DAMAGED' };

  it.each([
    ['landscape.mp4', 9000],
    ['landscape.mp4', 100],
    ['trimmed.mp4', 1],
    ['voice-gps.m4a', 1000],
    ['photo-gps.heic', 20],
  ])('is the answer to %s without its last %i bytes', async (fileName, removedByteCount) => {
    expect(await sendSample(truncateSample(readSample(fileName), removedByteCount))).toMatchObject(DAMAGED);
  });

  it.each(['jpeg', 'png', 'webp', 'avif', 'gif'])('is the answer to a truncated %s image', async (format) => {
    const noise = { type: 'gaussian', mean: 128, sigma: 30 };
    const image = sharp({ create: { width: 100, height: 100, channels: 3, noise } }).toFormat(format);
    const sample = { file_name: 'photo', mime: `image/${format}`, content: await image.toBuffer() };

    expect(await sendSample(truncateSample(sample, 500))).toMatchObject(DAMAGED);
  });

  it('is the answer to a truncated PDF', async () => {
    expect(await sendSample(truncateSample(await createPdfSample(), 300))).toMatchObject(DAMAGED);
  });

  it('is not the answer to a PDF with padding after its end', async () => {
    const sample = await createPdfSample();

    const response = await sendSample({ ...sample, content: Buffer.concat([sample.content], 8192) });

    expect(response).toMatchObject({ status: 200, data: { kind: 'pdf' } });
  });

  it("is not the answer to a video with a vendor's trailer", async () => {
    const sample = readSample('landscape.mp4');
    const content = Buffer.concat([sample.content, Buffer.from('Camera settings and a signature')]);

    expect(await sendSample({ ...sample, content })).toMatchObject({ status: 200, data: { kind: 'video' } });
  });
});

describe('the quota of unattached uploads', () => {
  it('refuses the 101st upload', async () => {
    const account = await createUploader(server);
    await insertUploads(account, 99);
    await uploadPdf(account);

    expect(await postUpload(account, SMALL_PDF)).toMatchObject({
      status: 409,
      body: { code: 'UPLOAD_QUOTA_EXCEEDED' },
    });
  });

  it('limits simultaneous declarations to 5,000 MB', async () => {
    const account = await createUploader(server);

    const responses = await Promise.all(Array.from({ length: 12 }, () => postUpload(account, LARGEST_VIDEO)));

    expect(responses.filter(({ status }) => status === 201)).toHaveLength(10);
  });

  it('leaves out attached files', async () => {
    const account = await createUploader(server);
    await insertUploads(account, 99);
    await attachFile(server, account, await uploadPdf(account));

    expect(await getData(postUpload(account, SMALL_PDF))).toMatchObject({ received_bytes: 0 });
  });
});
