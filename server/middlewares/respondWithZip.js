import { create as createContentDisposition } from 'content-disposition';
import { createOwnerContext } from '../database/context.js';
import { writeZip } from '../exports/writeZip.js';
import { describeRawContent, documentHandler } from '../utils/openApi.js';

const ZIP_OPERATION = { responses: { 200: describeRawContent('A ZIP archive', ['application/zip']) } };

const DISCONNECTION_CODES = ['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'];

/** Streams the `{ file_name, entries }` that `controller` returns, after it has released its connections. */
export function respondWithZip(controller) {
  return documentHandler(ZIP_OPERATION, async (request, response) => {
    const context = createOwnerContext(request.app.locals.dependencies);
    const { file_name, entries } = await controller(context, request.input);
    response.type('zip').set('Content-Disposition', createContentDisposition(file_name));
    if (request.method === 'HEAD') {
      response.end();
      return;
    }
    try {
      await writeZip(entries, response);
    } catch (error) {
      if (!DISCONNECTION_CODES.includes(error.code)) {
        throw error;
      }
    }
  });
}
