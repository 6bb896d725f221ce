import { Router } from 'express';
import * as controller from '../controllers/messages.controller.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import { idParams } from '../validations/common.schema.js';
import * as schemas from '../validations/messages.schema.js';

export const messagesRouter = Router();

messagesRouter.get(
  '/threads/:id/messages',
  parseInput({ params: idParams, query: schemas.listMessagesQuery }),
  respondAsAccount(controller.listMessages),
);

messagesRouter.post(
  '/threads/:id/messages',
  parseInput({ params: idParams, body: schemas.sendMessageBody }),
  respondAsAccount(controller.sendMessage),
);

messagesRouter.delete(
  '/threads/:id/messages/:message_id',
  parseInput({ params: schemas.messageParams }),
  respondAsAccount(controller.deleteMessage),
);

messagesRouter.post(
  '/threads/:id/read',
  parseInput({ params: idParams, body: schemas.markReadBody }),
  respondAsAccount(controller.markMessagesRead),
);
