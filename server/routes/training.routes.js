import { STAFF_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/training.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import { idParams } from '../validations/common.schema.js';
import * as schemas from '../validations/training.schema.js';

export const trainingRouter = Router();

trainingRouter.get(
  '/training/programmes',
  parseInput({ query: schemas.listProgrammesQuery }),
  respondAsAccount(controller.listProgrammes),
);

trainingRouter.post(
  '/training/programmes',
  allowRoles(STAFF_ROLES),
  parseInput({ body: schemas.createProgrammeBody }),
  respondAsAccount(controller.createProgramme),
);

trainingRouter.patch(
  '/training/programmes/:id',
  allowRoles(STAFF_ROLES),
  parseInput({ params: idParams, body: schemas.updateProgrammeBody }),
  respondAsAccount(controller.updateProgramme),
);

trainingRouter.delete(
  '/training/programmes/:id',
  allowRoles(STAFF_ROLES),
  parseInput({ params: idParams, query: schemas.deleteProgrammeQuery }),
  respondAsAccount(controller.deleteProgramme),
);

trainingRouter.get(
  '/training/logs',
  parseInput({ query: schemas.listLogsQuery }),
  respondAsAccount(controller.listLogs),
);

// Any role can be a guardian, so the service checks the writer of a log.
trainingRouter.post(
  '/training/logs',
  parseInput({ body: schemas.createLogBody }),
  respondAsAccount(controller.createLog),
);

trainingRouter.patch(
  '/training/logs/:id',
  parseInput({ params: idParams, body: schemas.updateLogBody }),
  respondAsAccount(controller.updateLog),
);

trainingRouter.delete(
  '/training/logs/:id',
  parseInput({ params: idParams }),
  respondAsAccount(controller.deleteLog),
);
