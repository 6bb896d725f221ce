import { COACHING_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/rankings.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import { idParams } from '../validations/common.schema.js';
import * as schemas from '../validations/rankings.schema.js';

export const rankingsRouter = Router();

rankingsRouter.get(
  '/rankings',
  parseInput({ query: schemas.listRankingEntriesQuery }),
  respondAsAccount(controller.listRankingEntries),
);

rankingsRouter.post(
  '/rankings',
  allowRoles(COACHING_ROLES),
  parseInput({ body: schemas.createRankingEntryBody }),
  respondAsAccount(controller.createRankingEntry),
);

rankingsRouter.get(
  '/rankings/:id',
  parseInput({ params: idParams }),
  respondAsAccount(controller.getRankingEntry),
);

rankingsRouter.patch(
  '/rankings/:id',
  allowRoles(COACHING_ROLES),
  parseInput({ params: idParams, body: schemas.updateRankingEntryBody }),
  respondAsAccount(controller.updateRankingEntry),
);

rankingsRouter.delete(
  '/rankings/:id',
  allowRoles(COACHING_ROLES),
  parseInput({ params: idParams }),
  respondAsAccount(controller.deleteRankingEntry),
);
