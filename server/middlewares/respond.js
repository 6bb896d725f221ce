import { create as createContentDisposition } from 'content-disposition';
import { createOwnerContext, runAsAccount } from '../database/context.js';
import { describeRawContent, documentHandler } from '../utils/openApi.js';

const DOWNLOAD_OPERATION = { responses: { 200: describeRawContent('A spreadsheet', ['text/csv']) } };
const CALENDAR_OPERATION = { responses: { 200: describeRawContent('An iCalendar feed', ['text/calendar']) } };

// A controller takes `(context, { params, query, body })` and returns `{ status?, data?, meta? }`.
function sendResult(response, { status = 200, data = null, meta } = {}) {
  response.status(status).json({ data, meta });
}

function createRequestContext(request) {
  const { dependencies } = request.app.locals;
  return { ...createOwnerContext(dependencies), baseUrl: dependencies.getBaseUrl?.(request) };
}

function runController(controller, request) {
  return runAsAccount(createRequestContext(request), request.account, (context) =>
    controller(context, request.input),
  );
}

/** Runs `controller` under row-level security, in one transaction that commits before the response. */
export function respondAsAccount(controller) {
  return async (request, response) => {
    sendResult(response, await runController(controller, request));
  };
}

/** Does the same for a `controller` that returns `{ file_name, mime, content }`, and sends that file. */
export function respondWithDownload(controller) {
  return documentHandler(DOWNLOAD_OPERATION, async (request, response) => {
    const { file_name, mime, content } = await runController(controller, request);
    response.type(mime).set('Content-Disposition', createContentDisposition(file_name)).send(content);
  });
}

/**
 * Runs `controller` without row-level security or a transaction. Use it only for passwords, tokens
 * and uploads, which the request role cannot access.
 */
export function respondAsOwner(controller) {
  return async (request, response) => {
    const context = { ...createRequestContext(request), account: request.account, clientAddress: request.ip };
    sendResult(response, await controller(context, request.input));
  };
}

/** Sends the iCalendar text that `controller` returns. It gets the owner's context, to look up a token. */
export function respondWithCalendar(controller) {
  return documentHandler(CALENDAR_OPERATION, async (request, response) => {
    const text = await controller(createRequestContext(request), request.input);
    response.type('text/calendar').send(text);
  });
}
