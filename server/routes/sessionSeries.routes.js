import { COACHING_ROLES, MANAGER_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/sessionSeries.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import { idParams } from '../validations/common.schema.js';
import * as schemas from '../validations/sessionSeries.schema.js';

export const sessionSeriesRouter = Router();

sessionSeriesRouter.get(
  '/session-series',
  allowRoles(COACHING_ROLES),
  parseInput({ query: schemas.listSeriesQuery }),
  respondAsAccount(controller.listSeries),
);

sessionSeriesRouter.post(
  '/session-series',
  allowRoles(MANAGER_ROLES),
  parseInput({ body: schemas.createSeriesBody }),
  respondAsAccount(controller.createSeries),
);

sessionSeriesRouter.post(
  '/session-series/copies',
  allowRoles(MANAGER_ROLES),
  parseInput({ body: schemas.copySeriesBody }),
  respondAsAccount(controller.copySeries),
);

sessionSeriesRouter.get(
  '/session-series/:id',
  allowRoles(COACHING_ROLES),
  parseInput({ params: idParams }),
  respondAsAccount(controller.getSeries),
);

sessionSeriesRouter.patch(
  '/session-series/:id',
  allowRoles(MANAGER_ROLES),
  parseInput({ params: idParams, body: schemas.updateSeriesBody }),
  respondAsAccount(controller.updateSeries),
);

sessionSeriesRouter.post(
  '/session-series/:id/transfers',
  allowRoles(MANAGER_ROLES),
  parseInput({ params: idParams, body: schemas.transferPlayerBody }),
  respondAsAccount(controller.transferPlayer),
);

sessionSeriesRouter.delete(
  '/session-series/:id',
  allowRoles(MANAGER_ROLES),
  parseInput({ params: idParams, query: schemas.deleteSeriesQuery }),
  respondAsAccount(controller.deleteSeries),
);
