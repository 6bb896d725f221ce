import { ADMIN_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/organisations.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { respondAsAccount } from '../middlewares/respond.js';

export const organisationsRouter = Router();

organisationsRouter.get(
  '/organisation/setup',
  allowRoles(ADMIN_ROLES),
  respondAsAccount(controller.getSetupProgress),
);
