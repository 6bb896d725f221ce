import { ADMIN_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/imports.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { parseInput } from '../middlewares/parseInput.js';
import { parsePlayerFile } from '../middlewares/parsePlayerFile.js';
import { respondAsAccount, respondWithDownload } from '../middlewares/respond.js';
import * as schemas from '../validations/imports.schema.js';

export const importsRouter = Router();

importsRouter.post(
  '/imports/players',
  allowRoles(ADMIN_ROLES),
  parseInput({ query: schemas.importPlayersQuery }),
  parsePlayerFile,
  respondAsAccount(controller.importPlayers),
);

importsRouter.get(
  '/imports/players/template',
  allowRoles(ADMIN_ROLES),
  respondWithDownload(controller.downloadTemplate),
);
