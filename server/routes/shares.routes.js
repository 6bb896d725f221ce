import { MANAGER_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/shares.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import { idParams } from '../validations/common.schema.js';
import * as schemas from '../validations/shares.schema.js';

export const sharesRouter = Router();

sharesRouter.get(
  '/players/:id/shares',
  parseInput({ params: idParams }),
  respondAsAccount(controller.listShares),
);

sharesRouter.post(
  '/players/:id/shares',
  allowRoles(MANAGER_ROLES),
  parseInput({ params: idParams, body: schemas.createShareBody }),
  respondAsAccount(controller.createShare),
);

sharesRouter.delete(
  '/players/:id/shares/:target_org_id',
  allowRoles(MANAGER_ROLES),
  parseInput({ params: schemas.shareParams }),
  respondAsAccount(controller.revokeShare),
);
