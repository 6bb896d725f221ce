import { ADMIN_ROLES, COACHING_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/organisations.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import * as schemas from '../validations/organisations.schema.js';

export const organisationsRouter = Router();

organisationsRouter.get(
  '/clubs',
  allowRoles(COACHING_ROLES),
  parseInput({ query: schemas.listClubsQuery }),
  respondAsAccount(controller.listClubs),
);

organisationsRouter.get(
  '/organisation/setup',
  allowRoles(ADMIN_ROLES),
  respondAsAccount(controller.getSetupProgress),
);
