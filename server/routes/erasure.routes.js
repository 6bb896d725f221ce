import { ADMIN_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/erasure.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import { idParams } from '../validations/common.schema.js';

export const erasureRouter = Router();

erasureRouter.delete(
  '/players/:id',
  allowRoles(ADMIN_ROLES),
  parseInput({ params: idParams }),
  respondAsAccount(controller.erasePlayer),
);

erasureRouter.delete(
  '/accounts/:id',
  allowRoles(ADMIN_ROLES),
  parseInput({ params: idParams }),
  respondAsAccount(controller.eraseAccount),
);
