import { MAX_FILE_NAME_LENGTH } from '@tamis/domain';
import { fetch } from 'expo/fetch';
import { apiClient } from './apiClient';

const CHUNK_TIMEOUT_MS = 60_000;

// Once it has every byte, the server converts the file before it answers.
const CONVERSION_TIMEOUT_MS = 180_000;

// React Native's XMLHttpRequest and Request copy a binary body, the first as base64. expo/fetch does not.
export const BINARY_TRANSPORT = {
  adapter: 'fetch',
  env: { fetch, Request: null, Response: null },
  // The default transform sends the whole buffer behind a typed array.
  transformRequest: [],
  isLongRunning: true,
};

export async function createUpload({ file_name, mime, size_bytes }, posterKey) {
  const response = await apiClient.post('/media/uploads', {
    file_name: file_name.slice(-MAX_FILE_NAME_LENGTH),
    mime,
    size_bytes,
    poster_key: posterKey,
  });
  return response.data.data;
}

export async function fetchUpload(uploadId, signal) {
  const response = await apiClient.get(`/media/uploads/${uploadId}`, {
    isLongRunning: true,
    timeout: CHUNK_TIMEOUT_MS,
    signal,
  });
  return response.data.data;
}

/** Sends `bytes` as the part at `offset` of a file of `sizeBytes`. */
export async function sendChunk(uploadId, { bytes, offset, sizeBytes }, signal) {
  const endOffset = offset + bytes.length;
  const response = await apiClient.put(`/media/uploads/${uploadId}`, bytes, {
    ...BINARY_TRANSPORT,
    headers: {
      'Content-Type': 'application/octet-stream',
      'Content-Range': `bytes ${offset}-${endOffset - 1}/${sizeBytes}`,
    },
    timeout: endOffset === sizeBytes ? CONVERSION_TIMEOUT_MS : CHUNK_TIMEOUT_MS,
    signal,
  });
  return response.data.data;
}

export async function deleteUpload(uploadId) {
  await apiClient.delete(`/media/uploads/${uploadId}`);
}

/** Resolves to the file with newly signed URLs. */
export async function fetchFile(fileKey) {
  const response = await apiClient.get(`/files/${fileKey}`);
  return response.data.data;
}
