import { COACHING_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/assessments.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import * as schemas from '../validations/assessments.schema.js';
import { idParams } from '../validations/common.schema.js';

export const assessmentsRouter = Router();

assessmentsRouter.get(
  '/assessments',
  allowRoles(COACHING_ROLES),
  parseInput({ query: schemas.listAssessmentsQuery }),
  respondAsAccount(controller.listAssessments),
);

assessmentsRouter.post(
  '/assessments',
  allowRoles(COACHING_ROLES),
  parseInput({ body: schemas.saveAssessmentBody }),
  respondAsAccount(controller.saveAssessment),
);

assessmentsRouter.post(
  '/assessments/:id/preview',
  allowRoles(COACHING_ROLES),
  parseInput({ params: idParams, body: schemas.previewAssessmentBody }),
  respondAsAccount(controller.previewAssessment),
);

assessmentsRouter.post(
  '/assessments/:id/publish',
  allowRoles(COACHING_ROLES),
  parseInput({ params: idParams, body: schemas.publishAssessmentBody }),
  respondAsAccount(controller.publishAssessment),
);

assessmentsRouter.delete(
  '/assessments/:id',
  allowRoles(COACHING_ROLES),
  parseInput({ params: idParams, query: schemas.deleteAssessmentQuery }),
  respondAsAccount(controller.deleteAssessment),
);
