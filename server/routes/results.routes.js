import { Router } from 'express';
import * as controller from '../controllers/results.controller.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import { idParams } from '../validations/common.schema.js';
import * as schemas from '../validations/results.schema.js';

// Any role can be a guardian, so the service checks the writer.
export const resultsRouter = Router();

resultsRouter.get(
  '/results',
  parseInput({ query: schemas.listResultsQuery }),
  respondAsAccount(controller.listResults),
);

resultsRouter.get(
  '/results/statistics',
  parseInput({ query: schemas.statisticsQuery }),
  respondAsAccount(controller.getStatistics),
);

resultsRouter.post(
  '/results',
  parseInput({ body: schemas.createResultBody }),
  respondAsAccount(controller.createResult),
);

resultsRouter.get('/results/:id', parseInput({ params: idParams }), respondAsAccount(controller.getResult));

resultsRouter.patch(
  '/results/:id',
  parseInput({ params: idParams, body: schemas.updateResultBody }),
  respondAsAccount(controller.updateResult),
);

resultsRouter.delete(
  '/results/:id',
  parseInput({ params: idParams }),
  respondAsAccount(controller.deleteResult),
);
