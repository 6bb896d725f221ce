import { fetch } from 'expo/fetch';
import { apiMock } from './apiMock';

const UPLOAD_PATH_PATTERN = /\/media\/uploads\/(.+)$/;

/** An implementation of `onChunk` that never answers. */
export function waitForAbort(_upload, signal) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

/**
 * Answers the upload routes. The file named NAME gets the `file_key` `key:NAME`. The result has `uploads`,
 * by id; `chunks`, each as `NAME FIRST-LAST`; and `onChunk`, a mock called once a chunk is stored, which
 * may wait, throw (a lost response) or return `[status, body]`.
 */
export function mockUploadRoutes() {
  const server = { uploads: new Map(), chunks: [], onChunk: jest.fn() };
  let uploadCount = 0;

  function findUpload(url) {
    return server.uploads.get(UPLOAD_PATH_PATTERN.exec(url)[1]);
  }

  function createReply(upload) {
    return upload ? [200, { data: { ...upload } }] : [404, { code: 'NOT_FOUND' }];
  }

  async function receiveChunk(upload, { body, headers, signal }) {
    const [, range] = /bytes (.+)\//.exec(headers['Content-Range']);
    server.chunks.push(`${upload.file_name} ${range}`);
    upload.received_bytes = Number.parseInt(range, 10) + body.length;
    upload.file_key = upload.received_bytes === upload.size_bytes ? `key:${upload.file_name}` : null;
    return (await server.onChunk(upload, signal)) ?? createReply(upload);
  }

  apiMock.onPost('/media/uploads').reply(({ data }) => {
    uploadCount += 1;
    const upload = { ...JSON.parse(data), id: `upload-${uploadCount}`, received_bytes: 0, file_key: null };
    server.uploads.set(upload.id, upload);
    return createReply(upload);
  });
  apiMock.onGet(UPLOAD_PATH_PATTERN).reply(({ url }) => createReply(findUpload(url)));
  apiMock.onDelete(UPLOAD_PATH_PATTERN).reply(200, { data: null });
  fetch.mockImplementation(async (url, request) => {
    const upload = findUpload(url);
    const [status, body] = upload ? await receiveChunk(upload, request) : createReply(undefined);
    return { status, headers: {}, text: async () => JSON.stringify(body) };
  });
  return server;
}
