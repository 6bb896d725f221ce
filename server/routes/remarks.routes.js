import { COACHING_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/remarks.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import { idParams } from '../validations/common.schema.js';
import * as schemas from '../validations/remarks.schema.js';

export const remarksRouter = Router();

remarksRouter.get(
  '/remarks',
  parseInput({ query: schemas.listRemarksQuery }),
  respondAsAccount(controller.listRemarks),
);

remarksRouter.post(
  '/remarks',
  allowRoles(COACHING_ROLES),
  parseInput({ body: schemas.createRemarksBody }),
  respondAsAccount(controller.createRemarks),
);

remarksRouter.patch(
  '/remarks/:id',
  allowRoles(COACHING_ROLES),
  parseInput({ params: idParams, body: schemas.updateRemarkBody }),
  respondAsAccount(controller.updateRemark),
);

remarksRouter.delete(
  '/remarks/:id',
  allowRoles(COACHING_ROLES),
  parseInput({ params: idParams, query: schemas.deleteRemarkQuery }),
  respondAsAccount(controller.deleteRemark),
);
