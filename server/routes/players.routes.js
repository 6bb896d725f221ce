import { ADMIN_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/players.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import { idParams } from '../validations/common.schema.js';
import * as schemas from '../validations/players.schema.js';

export const playersRouter = Router();

playersRouter.get(
  '/players',
  parseInput({ query: schemas.listPlayersQuery }),
  respondAsAccount(controller.listPlayers),
);

playersRouter.post(
  '/players',
  allowRoles(ADMIN_ROLES),
  parseInput({ body: schemas.createPlayerBody }),
  respondAsAccount(controller.createPlayer),
);

playersRouter.get('/players/:id', parseInput({ params: idParams }), respondAsAccount(controller.getPlayer));

playersRouter.patch(
  '/players/:id',
  allowRoles(ADMIN_ROLES),
  parseInput({ params: idParams, body: schemas.updatePlayerBody }),
  respondAsAccount(controller.updatePlayer),
);

playersRouter.post(
  '/players/:id/archive',
  allowRoles(ADMIN_ROLES),
  parseInput({ params: idParams }),
  respondAsAccount(controller.archivePlayer),
);

playersRouter.post(
  '/players/:id/restore',
  allowRoles(ADMIN_ROLES),
  parseInput({ params: idParams }),
  respondAsAccount(controller.restorePlayer),
);

// Any role can be a guardian, so the service checks the family link.
playersRouter.patch(
  '/players/:id/profile',
  parseInput({ params: idParams, body: schemas.updateProfileBody }),
  respondAsAccount(controller.updateProfile),
);

playersRouter.post(
  '/players/:id/consent',
  parseInput({ params: idParams, body: schemas.answerConsentBody }),
  respondAsAccount(controller.answerConsent),
);

playersRouter.post(
  '/players/:id/family-links',
  allowRoles(ADMIN_ROLES),
  parseInput({ params: idParams, body: schemas.createFamilyLinkBody }),
  respondAsAccount(controller.createFamilyLink),
);

playersRouter.delete(
  '/players/:id/family-links/:account_id',
  allowRoles(ADMIN_ROLES),
  parseInput({ params: schemas.familyLinkParams }),
  respondAsAccount(controller.deleteFamilyLink),
);
