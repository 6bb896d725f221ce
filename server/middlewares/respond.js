import { createOwnerContext, runAsAccount } from '../database/context.js';

// A controller takes `(context, { params, query, body })` and returns `{ status?, data?, meta? }`.
function sendResult(response, { status = 200, data = null, meta } = {}) {
  response.status(status).json({ data, meta });
}

function createRequestContext(request) {
  const { dependencies } = request.app.locals;
  return { ...createOwnerContext(dependencies), baseUrl: dependencies.getBaseUrl?.(request) };
}

/** Runs `controller` under row-level security, in one transaction that commits before the response. */
export function respondAsAccount(controller) {
  return async (request, response) => {
    const result = await runAsAccount(createRequestContext(request), request.account, (context) =>
      controller(context, request.input),
    );
    sendResult(response, result);
  };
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
