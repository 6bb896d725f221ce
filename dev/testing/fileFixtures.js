import { MAX_CHUNK_SIZE_BYTES } from '@tamis/domain';
import { getData } from './apiClient.js';
import { createImageSample, createPdfSample, readSample } from './sampleFiles.js';

/** Declares the upload of `sample`, and resolves to the response. Other fields of the body can be added. */
export function postUpload(account, { content, ...fields }) {
  return account.client.post('/media/uploads', { size_bytes: content?.length, ...fields });
}

/** Sends the bytes of `content` from `start` up to `end`, exclusive, and resolves to the response. */
export function putChunk(account, uploadId, content, start = 0, end = content.length) {
  return account.client.sendBytes('PUT', `/media/uploads/${uploadId}`, content.subarray(start, end), {
    'Content-Range': `bytes ${start}-${end - 1}/${content.length}`,
  });
}

/** Uploads `sample`, and resolves to the response to its last chunk. */
export async function sendFile(account, sample) {
  const { content } = sample;
  const { id } = await getData(postUpload(account, sample));
  let start = 0;
  while (content.length - start > MAX_CHUNK_SIZE_BYTES) {
    await getData(putChunk(account, id, content, start, start + MAX_CHUNK_SIZE_BYTES));
    start += MAX_CHUNK_SIZE_BYTES;
  }
  return putChunk(account, id, content, start);
}

/** Uploads `sample` and returns its `file_key`. */
export async function uploadFile(account, sample) {
  const upload = await getData(sendFile(account, sample));
  return upload.file_key;
}

export async function uploadImage(account, options) {
  return uploadFile(account, await createImageSample(options));
}

export async function uploadPdf(account, text) {
  return uploadFile(account, await createPdfSample(text));
}

/** Uploads a 2-second, 160 x 90 clip of 60 frames, with a poster. */
export async function uploadVideo(account) {
  const poster_key = await uploadImage(account, { width: 160, height: 90 });
  return uploadFile(account, { ...readSample('landscape.mp4'), poster_key });
}

/** Uploads a 1-second voice note. */
export function uploadAudio(account) {
  return uploadFile(account, readSample('voice-gps.m4a'));
}

/** Fetches a signed URL without a token, and resolves to `{ status, headers, content }`. */
export async function downloadFile(url, headers) {
  const response = await fetch(url, { headers });
  return {
    status: response.status,
    headers: response.headers,
    content: Buffer.from(await response.arrayBuffer()),
  };
}
