import { COACHING_ROLES, MANAGER_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/sessions.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import { idParams } from '../validations/common.schema.js';
import * as schemas from '../validations/sessions.schema.js';

export const sessionsRouter = Router();

sessionsRouter.get(
  '/sessions',
  parseInput({ query: schemas.listSessionsQuery }),
  respondAsAccount(controller.listSessions),
);

sessionsRouter.post(
  '/sessions',
  allowRoles(MANAGER_ROLES),
  parseInput({ body: schemas.createSessionBody }),
  respondAsAccount(controller.createSession),
);

sessionsRouter.get(
  '/sessions/:id',
  parseInput({ params: idParams }),
  respondAsAccount(controller.getSession),
);

sessionsRouter.patch(
  '/sessions/:id',
  allowRoles(COACHING_ROLES),
  parseInput({ params: idParams, body: schemas.updateSessionBody }),
  respondAsAccount(controller.updateSession),
);

sessionsRouter.post(
  '/sessions/:id/cancel',
  allowRoles(COACHING_ROLES),
  parseInput({ params: idParams }),
  respondAsAccount(controller.cancelSession),
);

sessionsRouter.post(
  '/sessions/:id/restore',
  allowRoles(COACHING_ROLES),
  parseInput({ params: idParams }),
  respondAsAccount(controller.restoreSession),
);

sessionsRouter.delete(
  '/sessions/:id',
  allowRoles(MANAGER_ROLES),
  parseInput({ params: idParams }),
  respondAsAccount(controller.deleteSession),
);
