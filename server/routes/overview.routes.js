import { MANAGER_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/overview.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount, respondWithDownload } from '../middlewares/respond.js';
import * as schemas from '../validations/overview.schema.js';

export const overviewRouter = Router();

overviewRouter.get(
  '/overview',
  allowRoles(MANAGER_ROLES),
  parseInput({ query: schemas.periodQuery }),
  respondAsAccount(controller.getOverview),
);

overviewRouter.get(
  '/overview/players',
  allowRoles(MANAGER_ROLES),
  parseInput({ query: schemas.listPlayersQuery }),
  respondAsAccount(controller.listPlayerAttendance),
);

overviewRouter.get(
  '/overview/unmarked-sessions',
  allowRoles(MANAGER_ROLES),
  parseInput({ query: schemas.listSessionsQuery }),
  respondAsAccount(controller.listUnmarkedSessions),
);

overviewRouter.get(
  '/overview/certificates',
  allowRoles(MANAGER_ROLES),
  parseInput({ query: schemas.listCertificatesQuery }),
  respondAsAccount(controller.listDueCertificates),
);

overviewRouter.get(
  '/attendance/export',
  allowRoles(MANAGER_ROLES),
  parseInput({ query: schemas.exportQuery }),
  respondWithDownload(controller.exportAttendance),
);
