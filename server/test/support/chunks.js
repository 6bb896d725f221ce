import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { stat } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { postUpload } from '@tamis/dev/testing/fileFixtures.js';
import { expect } from 'vitest';
import { createUploader } from './files.js';

/** Returns a PDF of exactly `sizeBytes` in which any misplaced byte shows. The server stores it unchanged. */
export function createRandomPdf(sizeBytes) {
  const content = randomBytes(sizeBytes);
  content.write('%PDF-1.4\n');
  content.write('%%EOF', sizeBytes - '%%EOF'.length);
  return { file_name: 'document.pdf', mime: 'application/pdf', content };
}

/** Declares an upload as a new account, and returns `{ account, id, content }`. */
export async function startUpload(server, sample = createRandomPdf(1000)) {
  const account = await createUploader(server);
  const { id } = await getData(postUpload(account, sample));
  return { account, id, content: sample.content };
}

/**
 * Starts a chunk request without Content-Length, whose body the test writes to `request`.
 * `responsePromise` resolves to `{ status, body }`, or to null if the connection is lost.
 */
export function openChunkRequest(server, { account, id, content }, start, end) {
  const request = createRequest(`${server.url}/media/uploads/${id}`, {
    method: 'PUT',
    agent: false,
    headers: {
      Authorization: `Bearer ${account.token}`,
      'Content-Range': `bytes ${start}-${end - 1}/${content.length}`,
    },
  });
  const responsePromise = once(request, 'response').then(
    async ([response]) => ({ status: response.statusCode, body: await json(response) }),
    () => null,
  );
  return { request, responsePromise };
}

export async function waitForWrittenBytes({ STORAGE_DIRECTORY }, uploadId, byteCount) {
  const uploadPath = path.join(STORAGE_DIRECTORY, 'uploads', uploadId);
  await expect.poll(() => stat(uploadPath), { interval: 5 }).toMatchObject({ size: byteCount });
}
