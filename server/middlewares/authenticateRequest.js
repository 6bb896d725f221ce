import { createOwnerContext } from '../database/context.js';
import { authenticateAccessToken } from '../services/accessTokens.service.js';

export async function authenticateRequest(request, _response, next) {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const context = createOwnerContext(request.app.locals.dependencies);
  request.account = await authenticateAccessToken(context, token);
  next();
}
