import { COACHING_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/annotations.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import * as schemas from '../validations/annotations.schema.js';
import { idParams } from '../validations/common.schema.js';

export const annotationsRouter = Router();

annotationsRouter.get(
  '/media/posts/:id/annotations',
  parseInput({ params: idParams, query: schemas.listAnnotationsQuery }),
  respondAsAccount(controller.listAnnotations),
);

annotationsRouter.post(
  '/media/posts/:id/annotations',
  allowRoles(COACHING_ROLES),
  parseInput({ params: idParams, body: schemas.saveAnnotationBody }),
  respondAsAccount(controller.saveAnnotation),
);

annotationsRouter.delete(
  '/media/annotations/:id',
  allowRoles(COACHING_ROLES),
  parseInput({ params: idParams }),
  respondAsAccount(controller.deleteAnnotation),
);
