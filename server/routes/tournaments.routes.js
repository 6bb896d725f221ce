import { MANAGER_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/tournaments.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import { idParams } from '../validations/common.schema.js';
import * as schemas from '../validations/tournaments.schema.js';

export const tournamentsRouter = Router();

tournamentsRouter.get(
  '/tournaments',
  parseInput({ query: schemas.listTournamentsQuery }),
  respondAsAccount(controller.listTournaments),
);

tournamentsRouter.get('/tournaments/classifications', respondAsAccount(controller.getClassifications));

tournamentsRouter.post(
  '/tournaments',
  allowRoles(MANAGER_ROLES),
  parseInput({ body: schemas.createTournamentBody }),
  respondAsAccount(controller.createTournament),
);

tournamentsRouter.get(
  '/tournaments/:id',
  parseInput({ params: idParams }),
  respondAsAccount(controller.getTournament),
);

tournamentsRouter.patch(
  '/tournaments/:id',
  allowRoles(MANAGER_ROLES),
  parseInput({ params: idParams, body: schemas.updateTournamentBody }),
  respondAsAccount(controller.updateTournament),
);

tournamentsRouter.delete(
  '/tournaments/:id',
  allowRoles(MANAGER_ROLES),
  parseInput({ params: idParams }),
  respondAsAccount(controller.removeTournament),
);
