import { getData } from '@tamis/dev/testing/apiClient.js';
import { putChunk } from '@tamis/dev/testing/fileFixtures.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createRandomPdf, openChunkRequest, startUpload, waitForWrittenBytes } from '../support/chunks.js';
import { attachAndDownload, createUploader, setUpFileServer } from '../support/files.js';

const server = setUpFileServer();

/** Sends the bytes that the server still lacks, and returns the downloaded content. */
async function finishUpload({ account, id, content }) {
  let upload = await getData(account.client.get(`/media/uploads/${id}`));
  if (!upload.file_key) {
    upload = await getData(putChunk(account, id, content, upload.received_bytes));
  }
  const file = await attachAndDownload(server, account, upload.file_key);
  return file.content;
}

describe('an upload', () => {
  it('counts the bytes of each chunk', async () => {
    const { account, id, content } = await startUpload(server);

    const upload = await getData(putChunk(account, id, content, 0, 400));

    expect(upload).toEqual({ id, size_bytes: 1000, received_bytes: 400, file_key: null, kind: null });
  });

  it('gives a file_key and a kind after the last chunk', async () => {
    const { account, id, content } = await startUpload(server);
    await putChunk(account, id, content, 0, 400);

    const upload = await getData(putChunk(account, id, content, 400));

    expect(upload).toMatchObject({ received_bytes: 1000, file_key: expect.any(String), kind: 'pdf' });
  });

  it('answers 404 to another account', async () => {
    const { id, content } = await startUpload(server);
    const otherAccount = await createUploader(server);

    const responses = [
      await otherAccount.client.get(`/media/uploads/${id}`),
      await putChunk(otherAccount, id, content),
      await otherAccount.client.delete(`/media/uploads/${id}`),
    ];

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  });

  it('holds no database connection while a chunk streams', async () => {
    const upload = await startUpload(server);
    const { request } = openChunkRequest(server, upload, 0, 1000);
    const { owner, request: restricted } = server.database;

    request.write(upload.content.subarray(0, 300));
    await waitForWrittenBytes(server.config, upload.id, 300);

    await expect
      .poll(() => owner.connectionManager.pool.using + restricted.connectionManager.pool.using)
      .toBe(0);
    request.destroy();
  });
});

describe('a chunk', () => {
  it('is refused if it leaves a gap, with the position to resume from', async () => {
    const { account, id, content } = await startUpload(server);
    await putChunk(account, id, content, 0, 400);

    expect(await putChunk(account, id, content, 401)).toMatchObject({
      status: 409,
      body: { code: 'UPLOAD_OFFSET_MISMATCH', details: { received_bytes: 400 } },
    });
  });

  it('does not change the received bytes that it overlaps', async () => {
    const upload = await startUpload(server);
    const { account, id, content } = upload;
    await putChunk(account, id, content, 0, 400);

    await putChunk(account, id, Buffer.from(content).fill(0, 0, 400), 200, 700);

    expect(await finishUpload(upload)).toEqual(content);
  });

  it('does not count if its connection is cut', async () => {
    const upload = await startUpload(server);
    const { request, responsePromise } = openChunkRequest(server, upload, 0, 1000);
    request.write(Buffer.alloc(300));
    await waitForWrittenBytes(server.config, upload.id, 300);

    request.destroy();
    await responsePromise;

    expect(await finishUpload(upload)).toEqual(upload.content);
  });

  it('does not lower the count if it ends after later chunks', async () => {
    const upload = await startUpload(server);
    const { account, id, content } = upload;
    const { request, responsePromise } = openChunkRequest(server, upload, 0, 400);
    request.write(content.subarray(0, 100));
    await waitForWrittenBytes(server.config, id, 100);
    await putChunk(account, id, content, 0, 800);

    request.end(content.subarray(100, 400));

    expect(await getData(responsePromise)).toMatchObject({ received_bytes: 800 });
  });

  it.each([399, 401])('is refused if it streams %i bytes for a range of 400', async (byteCount) => {
    const { request, responsePromise } = openChunkRequest(server, await startUpload(server), 0, 400);

    request.write(Buffer.alloc(byteCount));
    request.end();

    expect(await responsePromise).toMatchObject({ status: 422, body: { code: 'VALIDATION_FAILED' } });
  });

  it.each(['', 'bytes */1000', 'bytes 9-0/1000', 'bytes 0-9/9', 'bytes 0-9/2000', 'bytes 0-19/1000'])(
    'of 10 bytes is refused with Content-Range "%s"',
    async (contentRange) => {
      const { account, id } = await startUpload(server);
      const headers = { 'Content-Range': contentRange };

      const response = await account.client.sendBytes(
        'PUT',
        `/media/uploads/${id}`,
        Buffer.alloc(10),
        headers,
      );

      expect(response).toMatchObject({ status: 422, body: { code: 'VALIDATION_FAILED' } });
    },
  );

  it.each([
    [8_388_608, 200],
    [8_388_609, 413],
  ])('of %i bytes answers %i', async (byteCount, status) => {
    const { account, id, content } = await startUpload(server, createRandomPdf(9_000_000));

    expect(await putChunk(account, id, content, 0, byteCount)).toMatchObject({ status });
  });
});

describe('repeated, overlapping, out-of-order and concurrent chunks', () => {
  const rangeArbitrary = fc.record({
    start: fc.constantFrom(0, 1, 200, 450, 700),
    size: fc.integer({ min: 1, max: 600 }),
  });
  const batchesArbitrary = fc.array(fc.array(rangeArbitrary, { minLength: 1, maxLength: 4 }), {
    minLength: 3,
    maxLength: 6,
  });

  it('never corrupt the file', async () => {
    await fc.assert(
      fc.asyncProperty(batchesArbitrary, async (batches) => {
        const upload = await startUpload(server);
        const { account, id, content } = upload;
        for (const ranges of batches) {
          const responses = await Promise.all(
            ranges.map(({ start, size }) =>
              putChunk(account, id, content, start, Math.min(start + size, 1000)),
            ),
          );
          expect(responses.filter(({ status }) => status !== 200 && status !== 409)).toEqual([]);
        }

        expect(await finishUpload(upload)).toEqual(content);
      }),
      { seed: 1, numRuns: 12 },
    );
  });
});
