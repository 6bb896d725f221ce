import { ADMIN_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/deletionRequests.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import { idParams, pageByTime } from '../validations/common.schema.js';
import { createRequestBody } from '../validations/deletionRequests.schema.js';

export const deletionRequestsRouter = Router();

deletionRequestsRouter.get(
  '/deletion-requests',
  parseInput({ query: pageByTime }),
  respondAsAccount(controller.listRequests),
);

deletionRequestsRouter.post(
  '/deletion-requests',
  parseInput({ body: createRequestBody }),
  respondAsAccount(controller.createRequest),
);

deletionRequestsRouter.delete(
  '/deletion-requests/:id',
  parseInput({ params: idParams }),
  respondAsAccount(controller.withdrawRequest),
);

deletionRequestsRouter.post(
  '/deletion-requests/:id/decline',
  allowRoles(ADMIN_ROLES),
  parseInput({ params: idParams }),
  respondAsAccount(controller.declineRequest),
);
