import { Router } from 'express';
import * as controller from '../controllers/comments.controller.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import { commentBody } from '../validations/comments.schema.js';
import { idParams, pageByTime } from '../validations/common.schema.js';

export const commentsRouter = Router();

commentsRouter.get(
  '/media/posts/:id/comments',
  parseInput({ params: idParams, query: pageByTime }),
  respondAsAccount(controller.listComments),
);

commentsRouter.post(
  '/media/posts/:id/comments',
  parseInput({ params: idParams, body: commentBody }),
  respondAsAccount(controller.createComment),
);

commentsRouter.patch(
  '/media/comments/:id',
  parseInput({ params: idParams, body: commentBody }),
  respondAsAccount(controller.updateComment),
);

commentsRouter.delete(
  '/media/comments/:id',
  parseInput({ params: idParams }),
  respondAsAccount(controller.deleteComment),
);
