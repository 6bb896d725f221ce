import { once } from 'node:events';
import { ADMIN_ROLES } from '@tamis/domain';
import { allowRoles } from '@tamis/server/middlewares/allowRoles.js';
import { rejectUnknownRoute, sendError } from '@tamis/server/middlewares/handleErrors.js';
import { parseInput } from '@tamis/server/middlewares/parseInput.js';
import { createLogger } from '@tamis/server/utils/logger.js';
import * as accountSchemas from '@tamis/server/validations/accounts.schema.js';
import * as authSchemas from '@tamis/server/validations/auth.schema.js';
import { idParams } from '@tamis/server/validations/common.schema.js';
import express, { Router } from 'express';
import { createFakeAccountsStore } from './fakeAccountsStore.js';
import { createFakeMailer } from './fakeMailer.js';

function getBearerToken(request) {
  return request.headers.authorization?.replace(/^Bearer /i, '');
}

/** Validates the input with the real `schemas`, and sends the result of `getData` in the real envelope. */
function createHandlers(schemas, getData, status = 200) {
  function sendData(request, response) {
    const data = getData({ ...request.input, caller: request.account, token: getBearerToken(request) });
    response.status(status).json({ data: data ?? null });
  }
  return [parseInput(schemas), sendData];
}

function createPublicRouter(store) {
  return Router()
    .post(
      '/auth/login',
      createHandlers({ body: authSchemas.loginBody }, ({ body }) => store.signIn(body)),
    )
    .post(
      '/auth/invitation',
      createHandlers({ body: authSchemas.invitationBody }, ({ body }) => store.getInvitation(body)),
    )
    .post(
      '/auth/activate',
      createHandlers({ body: authSchemas.activateBody }, ({ body }) => store.activateAccount(body)),
    )
    .post(
      '/auth/forgot-password',
      createHandlers({ body: authSchemas.forgotPasswordBody }, ({ body }) =>
        store.requestPasswordReset(body),
      ),
    )
    .post(
      '/auth/reset-password',
      createHandlers({ body: authSchemas.resetPasswordBody }, ({ body }) => store.resetPassword(body)),
    );
}

function createOwnAccountRouter(store) {
  return Router()
    .post(
      '/auth/logout',
      createHandlers({}, ({ token }) => store.signOut(token)),
    )
    .get(
      '/me',
      createHandlers({}, ({ caller }) => caller),
    )
    .patch(
      '/me',
      createHandlers({ body: accountSchemas.updateOwnAccountBody }, ({ caller, body }) =>
        store.updateAccount(caller, body),
      ),
    )
    .post(
      '/me/password',
      createHandlers({ body: authSchemas.changePasswordBody }, ({ token, body }) =>
        store.changePassword(token, body),
      ),
    )
    .post(
      '/me/email-confirmation',
      createHandlers({ body: accountSchemas.confirmEmailBody }, ({ caller, body }) =>
        store.confirmEmail(caller, body),
      ),
    );
}

function createAdminRouter(store) {
  function createAccountHandlers(applyAction, schemas) {
    return createHandlers({ params: idParams, ...schemas }, ({ caller, params, body }) =>
      applyAction(store.getAccount(caller.org_id, params.id), body),
    );
  }

  const createAccount = ({ caller, body }) => store.createAccount(caller.organisation, body);
  return Router()
    .post('/', createHandlers({ body: accountSchemas.createAccountBody }, createAccount, 201))
    .get(
      '/:id',
      createAccountHandlers((account) => account),
    )
    .patch('/:id', createAccountHandlers(store.updateAccount, { body: accountSchemas.updateAccountBody }))
    .post('/:id/resend-activation', createAccountHandlers(store.resendActivation))
    .post('/:id/suspend', createAccountHandlers(store.suspendAccount))
    .post('/:id/reactivate', createAccountHandlers(store.reactivateAccount));
}

/**
 * Serves the sign-in routes and the routes of a single account from memory, on a free loopback port.
 * It has no lists, players or devices. Links arrive in the returned `mailer`.
 */
export async function startFakeAccountsApi() {
  const app = express();
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;
  const mailer = createFakeMailer();
  const store = createFakeAccountsStore({ mailer, publicUrl: url });

  app.locals.dependencies = { logger: createLogger('error', process.stderr) };
  app.use(express.json(), createPublicRouter(store));
  app.use((request, _response, next) => {
    request.account = store.authenticateToken(getBearerToken(request));
    next();
  });
  app.use(createOwnAccountRouter(store));
  app.use('/accounts', allowRoles(ADMIN_ROLES), createAdminRouter(store));
  app.use(rejectUnknownRoute, sendError);

  return {
    url,
    mailer,
    createOrganisation: store.createOrganisation,
    stop: () => once(httpServer.close(), 'close'),
  };
}
