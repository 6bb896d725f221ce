import { createOwnerContext, runAsAccount } from '../database/context.js';

// A controller takes `(context, { params, query, body })` and returns `{ status?, data?, meta? }`.
function sendResult(response, { status = 200, data = null, meta } = {}) {
  response.status(status).json({ data, meta });
}

/** Runs `controller` under row-level security, in one transaction that commits before the response. */
export function respondAsAccount(controller) {
  return async (request, response) => {
    const ownerContext = createOwnerContext(request.app.locals.dependencies);
    const result = await runAsAccount(ownerContext, request.account, (context) =>
      controller(context, request.input),
    );
    sendResult(response, result);
  };
}

/**
 * Runs `controller` without row-level security or a transaction. Use it only for passwords and tokens,
 * which the request role cannot access.
 */
export function respondAsOwner(controller) {
  return async (request, response) => {
    const ownerContext = createOwnerContext(request.app.locals.dependencies);
    const context = { ...ownerContext, account: request.account, clientAddress: request.ip };
    sendResult(response, await controller(context, request.input));
  };
}
