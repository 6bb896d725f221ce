import { Router } from 'express';
import * as controller from '../controllers/threads.controller.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import { idParams } from '../validations/common.schema.js';
import * as schemas from '../validations/threads.schema.js';

export const threadsRouter = Router();

threadsRouter.get(
  '/threads',
  parseInput({ query: schemas.listThreadsQuery }),
  respondAsAccount(controller.listThreads),
);

threadsRouter.post(
  '/threads',
  parseInput({ body: schemas.openThreadBody }),
  respondAsAccount(controller.openThread),
);

threadsRouter.get('/threads/unread-count', respondAsAccount(controller.countUnreadMessages));

threadsRouter.get(
  '/threads/recipients',
  parseInput({ query: schemas.listRecipientsQuery }),
  respondAsAccount(controller.listRecipients),
);

threadsRouter.get('/threads/:id', parseInput({ params: idParams }), respondAsAccount(controller.getThread));
