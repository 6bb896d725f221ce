import { COACHING_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/programme.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import { idParams } from '../validations/common.schema.js';
import * as schemas from '../validations/programme.schema.js';

export const programmeRouter = Router();

programmeRouter.get(
  '/programme',
  parseInput({ query: schemas.listEntriesQuery }),
  respondAsAccount(controller.listEntries),
);

programmeRouter.post(
  '/programme',
  allowRoles(COACHING_ROLES),
  parseInput({ body: schemas.addEntriesBody }),
  respondAsAccount(controller.addEntries),
);

programmeRouter.patch(
  '/programme/:id',
  allowRoles(COACHING_ROLES),
  parseInput({ params: idParams, body: schemas.updateEntryBody }),
  respondAsAccount(controller.updateEntry),
);

programmeRouter.delete(
  '/programme/:id',
  allowRoles(COACHING_ROLES),
  parseInput({ params: idParams }),
  respondAsAccount(controller.deleteEntry),
);
