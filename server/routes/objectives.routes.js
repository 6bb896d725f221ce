import { COACHING_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/objectives.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import { idParams } from '../validations/common.schema.js';
import * as schemas from '../validations/objectives.schema.js';

export const objectivesRouter = Router();

objectivesRouter.get(
  '/objectives',
  parseInput({ query: schemas.listObjectivesQuery }),
  respondAsAccount(controller.listObjectives),
);

objectivesRouter.post(
  '/objectives',
  allowRoles(COACHING_ROLES),
  parseInput({ body: schemas.saveObjectiveBody }),
  respondAsAccount(controller.saveObjective),
);

objectivesRouter.post(
  '/objectives/:id/achievement',
  allowRoles(COACHING_ROLES),
  parseInput({ params: idParams, body: schemas.markItemBody }),
  respondAsAccount(controller.markItem),
);

objectivesRouter.delete(
  '/objectives/:id',
  allowRoles(COACHING_ROLES),
  parseInput({ params: idParams, query: schemas.deleteObjectiveQuery }),
  respondAsAccount(controller.deleteObjective),
);
