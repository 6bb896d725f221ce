import { create as createContentDisposition } from 'content-disposition';
import { createOwnerContext } from '../database/context.js';
import { HttpError } from '../utils/errors.js';
import { toStoredFileName } from '../utils/fileNames.js';
import { describeRawContent, documentHandler } from '../utils/openApi.js';

const MEDIA_TYPES = ['application/pdf', 'audio/*', 'image/*', 'video/*'];

const FILE_OPERATION = {
  parameters: [{ name: 'Range', in: 'header', schema: { type: 'string' }, example: 'bytes=0-1023' }],
  responses: {
    200: describeRawContent('The file', MEDIA_TYPES),
    206: describeRawContent('The requested range of the file', MEDIA_TYPES),
  },
};

function createFileHeaders(file, variant) {
  const mime = variant === 'thumbnail' ? 'image/jpeg' : file.mime;
  return {
    'Content-Type': mime,
    'Content-Disposition': createContentDisposition(toStoredFileName(file.file_name, mime), {
      type: 'inline',
    }),
    'Content-Security-Policy': "default-src 'none'; media-src 'self'",
    // The signature is the only credential, so the origin of the page that loads the URL does not matter.
    'Cross-Origin-Resource-Policy': 'cross-origin',
  };
}

function toDownloadError(error, file) {
  if (error.status === 416) {
    return new HttpError(416, 'RANGE_NOT_SATISFIABLE', `The Range header is outside file ${file.key}`);
  }
  // The row exists, so missing bytes are a storage fault for the operator to see.
  return error.status === 404 ? new Error(`The bytes of file ${file.key} are missing`) : error;
}

/** Sends the `{ file, variant? }` that `controller` returns, after it has released its connections. */
export function respondWithFile(controller) {
  return documentHandler(FILE_OPERATION, async (request, response) => {
    const context = createOwnerContext(request.app.locals.dependencies);
    const { file, variant = 'content' } = await controller(context, request.input);
    const filePath = context.fileStorage.getFilePath(file.key, variant);
    // STORAGE_DIRECTORY may be inside a directory whose name starts with a dot.
    const options = { headers: createFileHeaders(file, variant), dotfiles: 'allow' };

    const error = await new Promise((resolve) => response.sendFile(filePath, options, resolve));
    // Players close the connection at every seek.
    if (!error || request.socket.destroyed || error.code === 'ECONNABORTED') {
      return;
    }
    if (!response.headersSent) {
      response.removeHeader('Content-Type');
      response.removeHeader('Content-Disposition');
    }
    throw toDownloadError(error, file);
  });
}
