import { HttpError } from '../utils/errors.js';

export function allowRoles(roles) {
  function checkRole(request, _response, next) {
    if (!roles.includes(request.account.role)) {
      throw new HttpError(403, 'FORBIDDEN', `Role ${request.account.role} is not one of ${roles.join(', ')}`);
    }
    next();
  }
  // The OpenAPI document reads `roles`.
  return Object.assign(checkRole, { roles });
}
