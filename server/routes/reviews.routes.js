import { COACHING_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/reviews.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import { idParams } from '../validations/common.schema.js';
import * as schemas from '../validations/reviews.schema.js';

export const reviewsRouter = Router();

reviewsRouter.get(
  '/reviews',
  parseInput({ query: schemas.listReviewsQuery }),
  respondAsAccount(controller.listReviews),
);

reviewsRouter.post(
  '/reviews',
  allowRoles(COACHING_ROLES),
  parseInput({ body: schemas.createReviewBody }),
  respondAsAccount(controller.createReview),
);

reviewsRouter.get(
  '/reviews/worklist',
  allowRoles(COACHING_ROLES),
  parseInput({ query: schemas.listWorklistQuery }),
  respondAsAccount(controller.listWorklist),
);

reviewsRouter.get(
  '/reviews/worklist/counts',
  allowRoles(COACHING_ROLES),
  parseInput({ query: schemas.countWorklistQuery }),
  respondAsAccount(controller.countWorklist),
);

reviewsRouter.get('/reviews/:id', parseInput({ params: idParams }), respondAsAccount(controller.getReview));

reviewsRouter.patch(
  '/reviews/:id',
  allowRoles(COACHING_ROLES),
  parseInput({ params: idParams, body: schemas.replacePdfBody }),
  respondAsAccount(controller.replacePdf),
);

reviewsRouter.delete(
  '/reviews/:id',
  allowRoles(COACHING_ROLES),
  parseInput({ params: idParams }),
  respondAsAccount(controller.deleteReview),
);
