import { COACHING_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/callUps.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import * as schemas from '../validations/callUps.schema.js';
import { idParams, pageByDate } from '../validations/common.schema.js';

export const callUpsRouter = Router();

callUpsRouter.get(
  '/callups',
  parseInput({ query: schemas.listCallUpsQuery }),
  respondAsAccount(controller.listCallUps),
);

callUpsRouter.get(
  '/callups/summaries',
  allowRoles(COACHING_ROLES),
  parseInput({ query: pageByDate }),
  respondAsAccount(controller.listSummaries),
);

callUpsRouter.post(
  '/callups',
  allowRoles(COACHING_ROLES),
  parseInput({ body: schemas.issueCallUpsBody }),
  respondAsAccount(controller.issueCallUps),
);

callUpsRouter.patch(
  '/callups',
  allowRoles(COACHING_ROLES),
  parseInput({ body: schemas.updateCallUpsBody }),
  respondAsAccount(controller.updateCallUps),
);

callUpsRouter.post(
  '/callups/withdraw',
  allowRoles(COACHING_ROLES),
  parseInput({ body: schemas.callUpSelectionBody }),
  respondAsAccount(controller.withdrawCallUps),
);

// Any role can be a guardian, so the service checks the caller.
callUpsRouter.post(
  '/callups/:id/answer',
  parseInput({ params: idParams, body: schemas.answerCallUpBody }),
  respondAsAccount(controller.answerCallUp),
);
